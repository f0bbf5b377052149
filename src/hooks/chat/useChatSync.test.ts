import { act, screen } from '@testing-library/react-native';
import {
  emitMessage,
  flushPendingWork,
  renderChat,
  sendMessage,
  setOnline,
} from '../../../test/chatSteps';
import { LIST_MESSAGES_ROUTE, SEND_MESSAGE_ROUTE } from '../../../test/fakes/createFakeChatServer';
import { createProblemResponse } from '../../../test/fakes/createFakeNetwork';
import { advanceTime, enableFakeTimers } from '../../../test/fakeTimers';
import { createInstant } from '../../../test/fixtures/tripFixture';
import { pressButton } from '../../../test/interactions';
import { openScreen, restartApp } from '../../../test/renderApp';
import { connectSocket, emitFrame } from '../../../test/tripEvents';
import { getAlertQueue } from '../../offline/alertQueue';
import { endSession } from '../../stores/sessionStore';

enableFakeTimers();

function listChatFrames(socket) {
  return socket.sentFrames.filter(({ type }) => type === 'chat.send');
}

/** Sends `body` over an open socket, and returns the frame that the server has not yet answered. */
async function sendOverSocket(services, body) {
  await emitFrame(services, { type: 'pong', tripId: null });
  await sendMessage(body);
  const socket = await connectSocket(services);
  return { socket, frame: listChatFrames(socket)[0] };
}

it('shows "Sending…" until the acknowledgment arrives', async () => {
  const { services, chatServer } = await renderChat();
  const { frame } = await sendOverSocket(services, 'Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  const message = chatServer.storeExplorerMessage(frame);
  await emitFrame(services, { type: 'chat.ack', clientId: frame.clientId, message });
  await flushPendingWork();

  expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).toBeNull();
});

it('shows "Waiting for signal" while offline', async () => {
  const { network } = await renderChat();
  await setOnline(network, false);

  await sendMessage('Hello');

  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
});

it('sends messages written offline once and in order after a restart', async () => {
  const { services, network } = await renderChat();
  await setOnline(network, false);
  await sendMessage('First');
  await sendMessage('Second');

  await restartApp(services);
  await setOnline(network, true);

  const bodies = network.listRequests(SEND_MESSAGE_ROUTE).map((request) => request.body.body);
  expect(bodies).toEqual(['First', 'Second']);
});

it('sends the same text twice as two messages', async () => {
  const { chatServer } = await renderChat();

  await sendMessage('OK');
  await sendMessage('OK');

  expect(chatServer.listBodies()).toEqual(['OK', 'OK']);
  expect(screen.getAllByText('OK')).toHaveLength(2);
});

it('stores one message when the socket closes before the acknowledgment', async () => {
  const { services, network, chatServer } = await renderChat();
  const { socket, frame } = await sendOverSocket(services, 'Hello');
  chatServer.storeExplorerMessage(frame);

  await act(async () => socket.close(1013));
  await flushPendingWork();

  expect(network.listRequests(SEND_MESSAGE_ROUTE)).toHaveLength(1);
  expect(chatServer.listBodies()).toEqual(['Hello']);
});

it('repeats a frame that gets no reply', async () => {
  const { services } = await renderChat();
  const { socket, frame } = await sendOverSocket(services, 'Hello');

  await advanceTime(11_000);

  expect(listChatFrames(socket)).toEqual([frame, frame]);
});

it('shows a message once when its stored copy precedes the acknowledgment', async () => {
  const { services, chatServer } = await renderChat();
  const { frame } = await sendOverSocket(services, 'Hello');

  await emitMessage(services, chatServer.storeExplorerMessage(frame));

  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('shows "Not sent" after an error frame', async () => {
  const { services } = await renderChat();
  const { frame } = await sendOverSocket(services, 'Hello');

  await emitFrame(services, { type: 'error', code: 'chat_closed', clientId: frame.clientId });

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

it('does not repeat a request that the server refuses', async () => {
  const refusal = createProblemResponse(409, { code: 'chat_closed' });
  const { network } = await renderChat({ routes: { [SEND_MESSAGE_ROUTE]: refusal } });

  await sendMessage('Hello');
  await advanceTime(5000);

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(network.listRequests(SEND_MESSAGE_ROUTE)).toHaveLength(1);
});

it('keeps the order after a temporary server failure', async () => {
  const routes = { [SEND_MESSAGE_ROUTE]: createProblemResponse(503) };
  const { network, chatServer } = await renderChat({ routes });
  await sendMessage('First');

  Object.assign(network.routes, chatServer.routes);
  await sendMessage('Second');

  expect(chatServer.listBodies()).toEqual(['First', 'Second']);
});

it('pauses while an emergency alert is queued', async () => {
  const routes = { 'POST /emergency': createProblemResponse(503) };
  const { services, network, chatServer } = await renderChat({ routes });
  const alert = { clientId: 'alert-1', userId: 'user-1', createdAt: createInstant() };
  await act(() =>
    getAlertQueue(services.storage).addItem({ ...alert, position: null, status: 'queued' }),
  );

  await sendMessage('Hello');
  expect(chatServer.listBodies()).toEqual([]);

  network.routes['POST /emergency'] = { acknowledgedAt: null };
  await advanceTime(3000);
  await flushPendingWork();
  expect(chatServer.listBodies()).toEqual(['Hello']);
});

it('warns about unsent messages before sign-out', async () => {
  const { network } = await renderChat();
  await setOnline(network, false);
  await sendMessage('Hello');

  await openScreen('Tabs', { screen: 'Profile' });
  await pressButton('Sign out');

  expect(screen.getByText('You’ll lose 1 unsent message.')).toBeOnTheScreen();
});

it('stores nothing when a reply arrives after sign-out', async () => {
  let resolveRequest;
  const routes = {
    [SEND_MESSAGE_ROUTE]: () => new Promise((resolve) => (resolveRequest = resolve)),
  };
  const { services } = await renderChat({ routes });
  await sendMessage('Gate code 4821');

  await act(async () => endSession());
  resolveRequest(createProblemResponse(409));
  await flushPendingWork();

  expect([...services.storage.values.values()].join()).not.toContain('Gate code');
});

it('fetches only the missed messages when the socket connects', async () => {
  const { services, network, chatServer } = await renderChat({ messages: [{ body: 'Hello' }] });
  chatServer.addMessage({ body: 'Missed' });

  await connectSocket(services);
  await flushPendingWork();

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(network.listRequests(LIST_MESSAGES_ROUTE).at(-1).query.get('afterSequence')).toBe('1');
});

it('fetches again when the socket connects during the first request', async () => {
  const routes = { [LIST_MESSAGES_ROUTE]: () => new Promise(() => {}) };
  const { services, network, chatServer } = await renderChat({ routes });
  chatServer.addMessage({ body: 'Missed' });
  Object.assign(network.routes, chatServer.routes);

  await connectSocket(services);
  await flushPendingWork();

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it('fetches a message whose sequence a frame skips', async () => {
  const { services, chatServer } = await renderChat();
  await emitMessage(services, chatServer.addMessage({ body: 'First' }));
  chatServer.addMessage({ body: 'Skipped' });

  await emitMessage(services, chatServer.addMessage({ body: 'Third' }));

  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});
