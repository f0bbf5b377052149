import { screen } from '@testing-library/react-native';
import {
  emitMessage,
  flushPendingWork,
  renderChat,
  setForeground,
  setOnline,
} from '../../../test/chatSteps';
import { advanceTime, enableFakeTimers } from '../../../test/fakeTimers';
import { pressButton } from '../../../test/interactions';
import { openScreen, restartApp } from '../../../test/renderApp';

enableFakeTimers();

async function openTrip() {
  await openScreen('Trip', { tripId: 'trip-1' });
  await flushPendingWork();
}

/** Shows Trip Live after one message has been read and `message` has arrived. */
async function renderTripWithNewMessage(message = { body: 'Almost there' }) {
  const chat = await renderChat({ messages: [{ body: 'Leaving now' }] });
  await pressButton('Back');
  await openTrip();
  await emitMessage(chat.services, chat.chatServer.addMessage(message));
  return chat;
}

function getChatButton() {
  return screen.getByRole('button', { name: /^Chat/ });
}

it("counts the guide's messages that arrive after leaving the chat", async () => {
  await renderTripWithNewMessage();

  expect(getChatButton()).toHaveAccessibleName(/1 unread/);
});

it.each(['system', 'explorer'])('does not count a message from the %s', async (senderRole) => {
  await renderTripWithNewMessage({ senderRole, body: 'Hello' });

  expect(getChatButton()).toHaveAccessibleName('Chat');
});

it('clears the count when the chat opens', async () => {
  await renderTripWithNewMessage();

  await pressButton(/^Chat/);
  await pressButton('Back');

  expect(getChatButton()).toHaveAccessibleName('Chat');
});

it('keeps the count after an offline restart', async () => {
  const { services, network } = await renderTripWithNewMessage();
  await advanceTime(2000);
  await setOnline(network, false);

  await restartApp(services);
  await openTrip();

  expect(getChatButton()).toHaveAccessibleName(/1 unread/);
});

it('counts a message that reaches the open chat while the app is in the background', async () => {
  const { services, chatServer } = await renderChat();
  await setForeground(false);

  await emitMessage(services, chatServer.addMessage({ body: 'Almost there' }));
  await openTrip();

  expect(getChatButton()).toHaveAccessibleName(/1 unread/);
});
