import { REQUEST_TIMEOUT_MS, unwrapResponse, type ApiClient } from './apiClient';
import { isPermanentError, NetworkError } from './apiErrors';
import type { Schemas } from './apiTypes';
import { tripSocket } from './tripSocket';

export type Message = Schemas['Message'];
type OutgoingMessage = Pick<Message, 'tripId' | 'clientId' | 'body'>;

/** The server's limit. The app checks it too, because a message can be written offline. */
export const MAX_MESSAGE_CODE_POINTS = 1000;

/** Returns the messages of both lists, each once, oldest first. */
export function mergeMessages(messages: Message[], receivedMessages: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...messages, ...receivedMessages].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Counts the sorted `messages` up to the first missing `sequence`. */
export function countContiguousMessages(messages: Message[]): number {
  return messages.filter(({ sequence }, index) => sequence === index + 1).length;
}

/** Fetches every page of the messages that follow `afterSequence`. */
export async function fetchMessages(
  api: ApiClient,
  tripId: string,
  afterSequence: number,
): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const params = { path: { id: tripId }, query: { afterSequence, cursor } };
    const page = await unwrapResponse(api.GET('/trips/{id}/messages', { params }));
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages;
}

/** Resolves with the stored message, or with null when the server refuses it. */
export async function postMessage(
  api: ApiClient,
  { tripId, clientId, body }: OutgoingMessage,
): Promise<Message | null> {
  const request = { params: { path: { id: tripId } }, body: { clientId, body } };
  try {
    return await unwrapResponse(api.POST('/trips/{id}/messages', request));
  } catch (error) {
    if (isPermanentError(error)) {
      return null;
    }
    throw error;
  }
}

/** The socket's equivalent of `postMessage`. */
export function sendMessageFrame({
  tripId,
  clientId,
  body,
}: OutgoingMessage): Promise<Message | null> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(rejectUnanswered, REQUEST_TIMEOUT_MS);
    const unsubscribeConnection = tripSocket.onConnectionChange(rejectUnanswered);
    const unsubscribeFrames = tripSocket.onFrame((frame) => {
      if ((frame.type === 'chat.ack' || frame.type === 'error') && frame.clientId === clientId) {
        stopListening();
        resolve(frame.type === 'chat.ack' ? frame.message : null);
      }
    });

    function stopListening(): void {
      clearTimeout(timeoutId);
      unsubscribeConnection();
      unsubscribeFrames();
    }

    function rejectUnanswered(): void {
      stopListening();
      reject(new NetworkError(`chat.send with clientId ${clientId} received no reply`));
    }

    tripSocket.sendFrame({ type: 'chat.send', tripId, clientId, body });
  });
}
