import type { Dependencies } from '../dependencies.js';
import { parseJsonFields } from '../http/jsonFields.js';
import { createValidationError, listFieldErrors, ProblemError } from '../http/problem.js';
import { uuidSchema } from '../http/schemas.js';
import { sendMessage } from '../modules/chat/service.js';
import { clientFrameSchema, type OutgoingFrame, partnerClientFrameSchema } from './frameSchemas.js';

async function processFrame(
  dependencies: Dependencies,
  userId: string | undefined,
  fields: Record<string, unknown>,
): Promise<OutgoingFrame> {
  const schema = userId ? clientFrameSchema : partnerClientFrameSchema;
  const { data: frame, error } = schema.safeParse(fields);
  if (error) {
    throw createValidationError(listFieldErrors(error, 'frame'));
  }
  if (userId && frame.type === 'chat.send') {
    const { tripId, clientId } = frame;
    const message = await sendMessage(dependencies, { role: 'explorer', userId }, tripId, frame);
    return { type: 'chat.ack', tripId, clientId, message };
  }
  return { type: 'pong', tripId: null };
}

/**
 * Returns the reply to a frame from the explorer `userId`, or from the partner without one.
 * A refusal is an `error` frame. The promise rejects only for a failure that a retry can overcome.
 */
export async function replyToFrame(
  dependencies: Dependencies,
  userId: string | undefined,
  frameText: string,
): Promise<OutgoingFrame> {
  const fields = parseJsonFields(frameText);
  try {
    return await processFrame(dependencies, userId, fields);
  } catch (error) {
    if (!(error instanceof ProblemError)) {
      throw error;
    }
    return {
      type: 'error',
      tripId: uuidSchema.safeParse(fields.tripId).data ?? null,
      clientId: typeof fields.clientId === 'string' ? fields.clientId : null,
      code: error.code,
      detail: error.message,
    };
  }
}
