import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { openPartnerSocket } from '../support/testSocket.js';
import { setUpChatScenario } from './chatScenario.js';

const { app, createChatFixture } = await setUpChatScenario();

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
