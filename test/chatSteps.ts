import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createFakeChatServer } from './fakes/createFakeChatServer';
import { advanceTime } from './fakeTimers';
import { createTripFixture } from './fixtures/tripFixture';
import { fillField, pressButton } from './interactions';
import { renderScreen } from './renderApp';
import { createTripRoutes, emitFrame } from './tripEvents';

/** Lets pending requests, storage writes and renders finish. It requires fake timers. */
export function flushPendingWork() {
  return advanceTime(100);
}

/** Opens the chat of `trip-1`, whose server already holds `messages`. */
export async function renderChat({ status = 'guide_en_route', messages = [], routes = {} } = {}) {
  const chatServer = createFakeChatServer();
  messages.forEach(chatServer.addMessage);
  const services = await renderScreen('Chat', {
    params: { tripId: 'trip-1' },
    routes: { ...createTripRoutes(createTripFixture({ status })), ...chatServer.routes, ...routes },
  });
  await flushPendingWork();
  await flushPendingWork();
  return { services, network: services.network, chatServer };
}

export async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressButton('Send');
  await flushPendingWork();
}

export async function emitMessage(services, message, notification: object | null = null) {
  await emitFrame(services, { type: 'chat.message', tripId: 'trip-1', message, notification });
  await flushPendingWork();
}

export async function setOnline(network, isOnline: boolean) {
  await act(async () => network.setOnline(isOnline));
  await flushPendingWork();
}

export async function setForeground(isForeground: boolean) {
  await act(async () => focusManager.setFocused(isForeground));
  await flushPendingWork();
}

beforeEach(() => focusManager.setFocused(true));
