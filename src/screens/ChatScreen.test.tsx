import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import openApi from '../../server/openapi.json';
import {
  emitMessage,
  flushPendingWork,
  renderChat,
  sendMessage,
  setOnline,
} from '../../test/chatSteps';
import { LIST_MESSAGES_ROUTE } from '../../test/fakes/createFakeChatServer';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { advanceTime, enableFakeTimers } from '../../test/fakeTimers';
import { createInstant, createTripFixture } from '../../test/fixtures/tripFixture';
import { fillField, pressButton } from '../../test/interactions';
import { openScreen, restartApp } from '../../test/renderApp';
import { emitTripStatus } from '../../test/tripEvents';
import { MAX_MESSAGE_CODE_POINTS } from '../lib/messages';
import { DAY_MS } from '../utils/duration';

const CHAT_PARAMS = { tripId: 'trip-1' };
const CACHE_WRITE_DELAY_MS = 2000;
const LONG_HISTORY = Array.from({ length: 3000 }, (_, index) => ({ body: `Note ${index + 1}` }));

enableFakeTimers('2027-01-09T16:41:00Z');

it('shows the guide and the ETA in the header', async () => {
  await renderChat();

  expect(screen.getByRole('heading', { name: 'Maya R.' })).toBeOnTheScreen();
  expect(screen.getByText('On the way · 17 min')).toBeOnTheScreen();
});

it.each([
  { senderRole: 'guide', expected: '9:39 AM' },
  { senderRole: 'explorer', expected: '9:39 AM · Sent' },
  { senderRole: 'system', expected: 'Hello · 9:39 AM' },
])('shows "$expected" for a message from the $senderRole', async ({ senderRole, expected }) => {
  const sentAt = new Date(2027, 0, 9, 9, 39).toISOString();

  await renderChat({ messages: [{ senderRole, sentAt, body: 'Hello' }] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('labels each day once', async () => {
  const sentAt = createInstant(-DAY_MS);

  await renderChat({ messages: [{ body: 'A', sentAt }, { body: 'B', sentAt }, { body: 'C' }] });

  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

it('accepts a message before a guide has accepted', async () => {
  const { chatServer } = await renderChat({ status: 'matching' });

  await sendMessage('We have a dog');

  expect(chatServer.listBodies()).toEqual(['We have a dog']);
});

it('ignores a tap on a quick reply just as the chat opens', async () => {
  const { chatServer } = await renderChat();

  await pressButton('I’m here');
  await flushPendingWork();

  expect(chatServer.listBodies()).toEqual([]);
});

it('sends a quick reply once on a double tap', async () => {
  const { chatServer } = await renderChat();
  await advanceTime(1000);

  await pressButton('Running late');
  await pressButton('Running late');
  await flushPendingWork();

  expect(chatServer.listBodies()).toEqual(['Running late']);
});

it('sends the draft once on a double tap', async () => {
  const { chatServer } = await renderChat();
  await fillField('Message', 'Hello');
  const button = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPendingWork();

  expect(chatServer.listBodies()).toEqual(['Hello']);
});

it('disables Send for a draft of only whitespace', async () => {
  await renderChat();

  await fillField('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it("uses the server's length limit", () => {
  const { maxLength } = openApi.components.schemas.MessageInput.properties.body;

  expect(MAX_MESSAGE_CODE_POINTS).toBe(maxLength);
});

it('sends 1,000 code points that take 2,000 UTF-16 units', async () => {
  const { chatServer } = await renderChat();
  const body = '🥾'.repeat(1000);

  await sendMessage(`${body}\n`);

  expect(chatServer.listBodies()).toEqual([body]);
});

it('refuses 1,001 code points and keeps the text', async () => {
  const { chatServer } = await renderChat();
  const body = '🥾'.repeat(1001);

  await sendMessage(body);

  expect(screen.getByText('Too long to send. Remove 1 character.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(body);
  expect(chatServer.listBodies()).toEqual([]);
});

it('keeps the draft after leaving the screen', async () => {
  await renderChat();
  await fillField('Message', 'We are in a gray');

  await pressButton('Back');
  await openScreen('Chat', CHAT_PARAMS);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('We are in a gray');
});

it('keeps the draft after a restart', async () => {
  const { services } = await renderChat();
  await fillField('Message', 'We are in a gray');

  await restartApp(services);
  await openScreen('Chat', CHAT_PARAMS);

  expect(await screen.findByDisplayValue('We are in a gray')).toBeOnTheScreen();
});

it.each(['completed', 'cancelled', 'no_match'])('is read-only in status %s', async (status) => {
  await renderChat({ status, messages: [{ body: 'See you soon' }] });

  expect(screen.getByText('See you soon')).toBeOnTheScreen();
  expect(screen.getByText('This trip has ended, so its chat is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('still shows the draft when the trip ends', async () => {
  const { services } = await renderChat();
  await fillField('Message', 'I left my hat');

  await emitTripStatus(services, createTripFixture({ status: 'completed' }));

  expect(await screen.findByText('I left my hat')).toBeOnTheScreen();
});

it('shows the latest of 3,000 messages offline after a restart', async () => {
  const { services, network } = await renderChat({ messages: LONG_HISTORY });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await setOnline(network, false);

  await restartApp(services);
  await openScreen('Chat', CHAT_PARAMS);

  expect(await screen.findByText('Note 3000')).toBeOnTheScreen();
});

it('loads the history on Retry after a failure', async () => {
  const { network, chatServer } = await renderChat({
    messages: [{ body: 'Use the main lot' }],
    routes: { [LIST_MESSAGES_ROUTE]: createProblemResponse(503) },
  });
  Object.assign(network.routes, chatServer.routes);

  await pressButton('Retry');
  await flushPendingWork();

  expect(screen.getByText('Use the main lot')).toBeOnTheScreen();
});

it('keeps the history and warns when a refresh fails', async () => {
  const { network } = await renderChat({ messages: [{ body: 'Use the main lot' }] });
  network.routes[LIST_MESSAGES_ROUTE] = createProblemResponse(503);

  await advanceTime(11_000);

  expect(screen.getByText('We couldn’t check for new messages.')).toBeOnTheScreen();
  expect(screen.getByText('Use the main lot')).toBeOnTheScreen();
});

it('hides a notice while the keyboard is open', async () => {
  const { network } = await renderChat({ messages: [{ body: 'Use the main lot' }] });
  network.routes[LIST_MESSAGES_ROUTE] = createProblemResponse(503);
  await advanceTime(11_000);
  const keyboardEvent = { endCoordinates: { screenY: 308, height: 260 } };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('renders only the latest of 3,000 messages', async () => {
  await renderChat({ messages: LONG_HISTORY });

  expect(await screen.findByText('Note 3000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Note/).length).toBeLessThan(50);
});

it("announces the guide's message to a screen reader", async () => {
  const { services, chatServer } = await renderChat();

  await emitMessage(services, chatServer.addMessage({ body: 'Almost there' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your guide: Almost there',
  );
});
