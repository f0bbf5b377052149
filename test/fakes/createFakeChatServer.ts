import { createInstant } from '../fixtures/tripFixture';

export const LIST_MESSAGES_ROUTE = 'GET /trips/trip-1/messages';
export const SEND_MESSAGE_ROUTE = 'POST /trips/trip-1/messages';

const PAGE_SIZE = 200;

/** Holds the messages of `trip-1`, and answers the fake network's chat routes. */
export function createFakeChatServer() {
  const messages = [];

  function addMessage(fields: object) {
    const sequence = messages.length + 1;
    const message = {
      id: `message-${sequence}`,
      tripId: 'trip-1',
      sequence,
      senderRole: 'guide',
      clientId: `client-${sequence}`,
      sentAt: createInstant(),
      ...fields,
    };
    messages.push(message);
    return message;
  }

  function listMessages({ query }) {
    const startIndex = Number(query.get('cursor') ?? query.get('afterSequence'));
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: messages.slice(startIndex, endIndex),
      nextCursor: endIndex < messages.length ? String(endIndex) : null,
    };
  }

  function storeExplorerMessage({ clientId, body }) {
    const storedMessage = messages.find((message) => message.clientId === clientId);
    return storedMessage ?? addMessage({ clientId, body, senderRole: 'explorer' });
  }

  return {
    addMessage,
    storeExplorerMessage,
    listBodies: () => messages.map(({ body }) => body),
    routes: {
      [LIST_MESSAGES_ROUTE]: listMessages,
      [SEND_MESSAGE_ROUTE]: ({ body }) => storeExplorerMessage(body),
    },
  };
}
