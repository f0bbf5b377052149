import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MINUTE_MS } from '../../src/clock.js';
import { createLogger } from '../../src/logger.js';
import { MESSAGE_PAGE_SIZE } from '../../src/modules/chat/queries.js';
import type { MessageRow } from '../../src/modules/chat/tables.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket, openPartnerSocket } from '../support/testSocket.js';
import { createTripFixture, type ReachableStatus } from '../support/tripFixture.js';
import { createUserFixture } from '../support/userFixture.js';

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

describe('sending', () => {
  it('acknowledges a message with its stored form', async () => {
    const chat = await createChatFixture();

    const reply = await chat.sendAsExplorer('Where do I park?');

    expect(reply).toMatchObject({
      type: 'chat.ack',
      tripId: chat.trip.id,
      message: {
        senderRole: 'explorer',
        body: 'Where do I park?',
        sentAt: app.clock.now().toISOString(),
      },
    });
  });

  it("delivers the guide's message to a socket on another instance", async () => {
    const chat = await createChatFixture();

    const { body: message } = await chat.sendAsGuide('Leaving now');

    const frame = await chat.socket.readMatchingFrame((next) => next.message?.id === message.id);
    expect(frame).toMatchObject({ type: 'chat.message', message });
  });

  it("delivers the explorer's message to the partner with the guide's ID", async () => {
    const chat = await createChatFixture();
    const partner = await openPartnerSocket(app);

    const { message } = await chat.sendAsExplorer('Running late');

    const frame = await partner.readMatchingFrame((next) => next.message?.id === message.id);
    expect(frame).toMatchObject({ type: 'chat.message', guideId: chat.trip.guide.id, message });
  });

  it('stores a burst of queued messages in the order sent', async () => {
    const chat = await createChatFixture();
    const bodies = Array.from({ length: 40 }, (_, index) => `message ${index}`);

    await Promise.all(bodies.map((body) => chat.sendAsExplorer(body)));

    expect(await chat.listBodies('explorer')).toEqual(bodies);
  });

  it('closes the socket on a database failure, so that no later message overtakes', async () => {
    const chat = await createChatFixture();
    await sql`ALTER TABLE messages ADD CONSTRAINT fault CHECK (body <> 'fails')`.execute(app.db);
    onTestFinished(async () => {
      await sql`ALTER TABLE messages DROP CONSTRAINT fault`.execute(app.db);
    });

    for (const body of ['fails', 'follows']) {
      chat.socket.sendFrame({
        type: 'chat.send',
        tripId: chat.trip.id,
        clientId: randomUUID(),
        body,
      });
    }

    expect(await chat.socket.closeCode).toBe(1013);
    expect(await chat.listBodies('explorer')).toEqual([]);
  });

  it('accepts 1,000 code points outside the Basic Multilingual Plane', async () => {
    const chat = await createChatFixture();

    const reply = await chat.sendAsExplorer('🥾'.repeat(1000));

    expect(reply.message.body).toBe('🥾'.repeat(1000));
  });

  it.each([
    ['1,001 code points', 'a'.repeat(1001)],
    ['only spaces', '   '],
  ])('refuses a body of %s', async (_description, body) => {
    const chat = await createChatFixture();

    const reply = await chat.sendAsExplorer(body);

    expect(reply).toMatchObject({ type: 'error', code: 'validation_failed' });
  });
});

describe('idempotency', () => {
  it('stores one message for one clientId sent at once by socket and by REST', async () => {
    const chat = await createChatFixture();
    const input = { clientId: randomUUID(), body: 'Hello' };

    const [reply, response] = await Promise.all([
      chat.sendAsExplorer(input.body, input.clientId),
      app.request('POST', `/trips/${chat.trip.id}/messages`, {
        token: chat.trip.user.token,
        body: input,
      }),
    ]);

    expect(response.body).toEqual(reply.message);
    expect(await chat.listBodies('explorer')).toEqual(['Hello']);
  });

  it('stores the same text under two clientIds twice', async () => {
    const chat = await createChatFixture();

    await chat.sendAsExplorer('Hello');
    await chat.sendAsExplorer('Hello');

    expect(await chat.listBodies('explorer')).toEqual(['Hello', 'Hello']);
  });

  it("returns the guide's first message for a repeated clientId", async () => {
    const chat = await createChatFixture();
    const first = await chat.sendAsGuide('First');

    const repeat = await chat.sendAsGuide('Second', first.body.clientId);

    expect(repeat.body).toEqual(first.body);
  });

  it('acknowledges a repeat that arrives after the trip has ended', async () => {
    const chat = await createChatFixture();
    const { clientId, message } = await chat.sendAsExplorer('Thanks!');
    await chat.trip.advanceTo('completed');

    const reply = await chat.sendAsExplorer('Thanks!', clientId);

    expect(reply).toMatchObject({ type: 'chat.ack', message });
  });
});

describe('before acceptance', () => {
  it('delivers earlier messages to the guide on acceptance, in order', async () => {
    const partner = await openPartnerSocket(app);
    const chat = await createChatFixture('matching');
    await chat.sendAsExplorer('We have a dog');
    await chat.sendAsExplorer('And a toddler');

    await chat.trip.advanceTo('accepted');

    for (const body of ['We have a dog', 'And a toddler', 'Maya accepted your trip']) {
      const frame = await partner.readMatchingFrame(
        (next) => next.message?.tripId === chat.trip.id,
      );
      expect(frame).toMatchObject({ guideId: chat.trip.guide.id, message: { body } });
    }
  });

  it('refuses a message from the partner', async () => {
    const chat = await createChatFixture('matching');

    const response = await chat.sendAsGuide('Hello');

    expect(response).toMatchObject({ status: 409, body: { code: 'no_guide_assigned' } });
  });
});

describe('in a terminal status', () => {
  const CLOSED_REPLY = { type: 'error', code: 'chat_closed' };

  it('refuses a message to a completed trip', async () => {
    const chat = await createChatFixture('completed');

    expect(await chat.sendAsExplorer('Hello')).toMatchObject(CLOSED_REPLY);
  });

  it('refuses a message to a cancelled trip', async () => {
    const chat = await createChatFixture();
    await chat.cancelTrip();

    expect(await chat.sendAsExplorer('Hello')).toMatchObject(CLOSED_REPLY);
  });

  it('refuses a message to a trip without a match', async () => {
    const chat = await createChatFixture('matching');
    app.clock.advance(11 * MINUTE_MS);
    await app.runJobs();

    expect(await chat.sendAsExplorer('Hello')).toMatchObject(CLOSED_REPLY);
  });

  it('refuses a message from the guide', async () => {
    const chat = await createChatFixture('completed');

    const response = await chat.sendAsGuide('Hello');

    expect(response).toMatchObject({ status: 409, body: { code: 'chat_closed' } });
  });
});

describe('system messages', () => {
  it('records each step of a trip', async () => {
    const chat = await createChatFixture('completed');

    expect(await chat.listBodies('system')).toEqual([
      'Maya accepted your trip',
      'Maya is on the way',
      'Maya has arrived',
      'Your trip has started',
      'Your trip has ended',
    ]);
  });

  it('names a guide who withdraws', async () => {
    const chat = await createChatFixture();

    await app.requestAsPartner('POST', `/partner/trips/${chat.trip.id}/decline`);

    expect((await chat.listBodies('system')).at(-1)).toMatch(/^Maya can’t make it/);
  });
});

describe('history', () => {
  it('continues on the next page after the cursor', async () => {
    const chat = await createChatFixture();
    for (let index = 0; index < MESSAGE_PAGE_SIZE; index++) {
      await chat.sendAsGuide(`message ${index}`);
    }

    const { nextCursor } = await chat.getPage();

    expect(await chat.getPage(`?cursor=${nextCursor}`)).toMatchObject({
      items: [{ sequence: MESSAGE_PAGE_SIZE + 1 }],
      nextCursor: null,
    });
  });

  it('lists only the messages after afterSequence', async () => {
    const chat = await createChatFixture();
    const { message } = await chat.sendAsExplorer('Seen');
    await chat.sendAsGuide('Missed');

    const page = await chat.getPage(`?afterSequence=${message.sequence}`);

    expect(page.items).toMatchObject([{ body: 'Missed' }]);
  });
});

describe('another user', () => {
  it('cannot read the messages', async () => {
    const { trip } = await createChatFixture();
    const { token } = await createUserFixture(app);

    const response = await app.request('GET', `/trips/${trip.id}/messages`, { token });

    expect(response.status).toBe(404);
  });

  it('cannot send a message', async () => {
    const { trip } = await createChatFixture();
    const socket = await openExplorerSocket(app, await createUserFixture(app));

    socket.sendFrame({ type: 'chat.send', tripId: trip.id, clientId: randomUUID(), body: 'Hello' });

    expect(await socket.readFrame('error')).toMatchObject({ code: 'not_found' });
  });
});
