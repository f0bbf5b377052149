import { randomUUID } from 'node:crypto';

import { createLogger } from '../../src/logger.js';
import type { MessageRow } from '../../src/modules/chat/tables.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { createTripFixture, type ReachableStatus } from '../support/tripFixture.js';

/** Starts two instances. Requests go to one, and the explorer's socket to the other. */
export async function setUpChatScenario() {
  const app = await setUpTestApp();
  const otherInstance = await app.startInstance([], { logger: createLogger('silent') });

  async function createChatFixture(status: ReachableStatus = 'accepted') {
    const trip = await createTripFixture(app, { status });
    const { token } = trip.user;
    const socket = await openExplorerSocket(otherInstance, trip.user);
    const path = `/trips/${trip.id}/messages`;
    return {
      trip,
      socket,
      sendAsExplorer(body: string, clientId = randomUUID()) {
        socket.sendFrame({ type: 'chat.send', tripId: trip.id, clientId, body });
        return socket.readMatchingFrame((frame) => frame.clientId === clientId);
      },
      sendAsGuide: (body: string, clientId = randomUUID()) =>
        app.requestAsPartner('POST', `/partner${path}`, { clientId, body }),
      getPage: async (query = '') => (await app.request('GET', path + query, { token })).body,
      async listBodies(senderRole: string) {
        const messages: MessageRow[] = (await app.request('GET', path, { token })).body.items;
        return messages
          .filter((message) => message.senderRole === senderRole)
          .map(({ body }) => body);
      },
      cancelTrip: () =>
        app.request('POST', `/trips/${trip.id}/cancel`, { token, body: { expectedFeeCents: 0 } }),
    };
  }

  return { app, createChatFixture };
}
