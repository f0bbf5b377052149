import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/clock.js';
import { openPartnerSocket } from '../support/testSocket.js';
import { setUpChatScenario } from './chatScenario.js';

const { app, createChatFixture } = await setUpChatScenario();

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
