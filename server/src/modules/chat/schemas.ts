import { z } from '@hono/zod-openapi';

import { createCursorSchema, createListSchema } from '../../http/pagination.js';
import {
  clientIdSchema,
  createNumericParamSchema,
  createTextSchema,
  instantSchema,
  nonNegativeIntegerSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { SENDER_ROLES } from './tables.js';

const MAX_BODY_CODE_POINTS = 1000;

const sequenceSchema = nonNegativeIntegerSchema;

export const messageInputSchema = z
  .object({ clientId: clientIdSchema, body: createTextSchema({ max: MAX_BODY_CODE_POINTS }) })
  .openapi('MessageInput');

export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z
  .object({
    id: uuidSchema,
    tripId: uuidSchema,
    sequence: sequenceSchema.describe("Counts the trip's messages from 1, without gaps."),
    senderRole: z.enum(SENDER_ROLES),
    clientId: z.string(),
    body: z.string(),
    sentAt: instantSchema,
  })
  .openapi('Message');

export const messageListSchema = createListSchema(messageSchema).openapi('MessageList');

export const messageListQuerySchema = z.object({
  afterSequence: createNumericParamSchema(sequenceSchema)
    .optional()
    .describe('Omits the messages up to this sequence, which the caller already has.'),
  cursor: createCursorSchema(sequenceSchema).optional(),
});

export type MessageListQuery = z.infer<typeof messageListQuerySchema>;
