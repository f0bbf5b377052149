import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { MESSAGE_PAGE_SIZE } from '../../src/modules/chat/queries.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { createUserFixture } from '../support/userFixture.js';
import { setUpChatScenario } from './chatScenario.js';

const { app, createChatFixture } = await setUpChatScenario();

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
