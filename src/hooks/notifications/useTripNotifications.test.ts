import { act, screen } from '@testing-library/react-native';
import { emitMessage, flushPendingWork, renderChat, setForeground } from '../../../test/chatSteps';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enableFakeTimers } from '../../../test/fakeTimers';
import { createInstant, createTripFixture } from '../../../test/fixtures/tripFixture';
import { pressButton } from '../../../test/interactions';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { createTripRoutes, emitTripStatus } from '../../../test/tripEvents';
import { navigationRef } from '../../lib/navigationRef';
import { endSession, expireSession } from '../../stores/sessionStore';
import { HOUR_MS, MINUTE_MS } from '../../utils/duration';

const ARRIVAL_NOTIFICATION = {
  id: 'trip:trip-1:6',
  tripId: 'trip-1',
  screen: 'Trip',
  title: 'Maya has arrived',
  body: 'Your guide is at the meeting place.',
};

const MESSAGE_NOTIFICATION = {
  id: 'message:message-1',
  tripId: 'trip-1',
  screen: 'Chat',
  title: 'Maya',
  body: 'Almost there',
};

enableFakeTimers('2027-01-09T16:00:00Z');

async function renderWithTrip(tripFields = {}) {
  const services = await renderApp({ routes: createTripRoutes(createTripFixture(tripFields)) });
  await flushPendingWork();
  return services;
}

async function emitArrival(services) {
  await emitTripStatus(services, createTripFixture({ status: 'arrived' }), ARRIVAL_NOTIFICATION);
  await flushPendingWork();
}

function emitGuideMessage({ services, chatServer }) {
  const message = chatServer.addMessage({ body: MESSAGE_NOTIFICATION.body });
  return emitMessage(services, message, MESSAGE_NOTIFICATION);
}

async function deliverPush({ pushGateway }, notification) {
  pushGateway.deliverMessage(notification);
  await flushPendingWork();
}

function listShownNotifications({ notifications }) {
  return notifications.showNotification.mock.calls.flat();
}

describe('permission', () => {
  it('is requested when the first open trip appears', async () => {
    const services = await renderApp();
    await flushPendingWork();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await emitTripStatus(services, createTripFixture({ status: 'matching' }));
    await flushPendingWork();

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads from the chat to Settings once it is denied', async () => {
    const { services } = await renderChat();
    await setForeground(false);
    services.notifications.permission = 'denied';
    await setForeground(true);

    await pressButton('Settings');

    expect(screen.getByText(/^Turn on notifications/)).toBeOnTheScreen();
    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('display', () => {
  it('registers the user for push', async () => {
    const { pushGateway } = await renderApp();

    expect(pushGateway.register).toHaveBeenCalledWith('user-1');
  });

  it('shows the notification of a frame without a push gateway', async () => {
    const services = await renderApp({
      services: { ...createFakeServices(), pushGateway: undefined },
    });

    await emitArrival(services);

    expect(listShownNotifications(services)).toEqual([ARRIVAL_NOTIFICATION]);
  });

  it('shows a push message', async () => {
    const services = await renderWithTrip();

    await deliverPush(services, ARRIVAL_NOTIFICATION);

    expect(listShownNotifications(services)).toEqual([ARRIVAL_NOTIFICATION]);
  });

  it('shows a notification once when it arrives by frame and by push', async () => {
    const services = await renderWithTrip();

    await emitArrival(services);
    await deliverPush(services, ARRIVAL_NOTIFICATION);

    expect(listShownNotifications(services)).toHaveLength(1);
  });

  it('ignores the push copy that arrives after a restart', async () => {
    const services = await renderWithTrip();
    await emitArrival(services);

    await restartApp(services);
    await deliverPush(services, ARRIVAL_NOTIFICATION);

    expect(listShownNotifications(services)).toHaveLength(1);
  });

  it('shows nothing for the screen in view', async () => {
    const chat = await renderChat();

    await emitGuideMessage(chat);

    expect(listShownNotifications(chat.services)).toEqual([]);
  });

  it('ignores the push copy of a message that was seen in the chat', async () => {
    const chat = await renderChat();
    await emitGuideMessage(chat);

    await pressButton('Back');
    await deliverPush(chat.services, MESSAGE_NOTIFICATION);

    expect(listShownNotifications(chat.services)).toEqual([]);
  });

  it('shows a notification for the open screen while the app is in the background', async () => {
    const chat = await renderChat();
    await setForeground(false);

    await emitGuideMessage(chat);

    expect(listShownNotifications(chat.services)).toEqual([MESSAGE_NOTIFICATION]);
  });

  it("shows a notification for another trip's chat", async () => {
    const { services } = await renderChat();

    await deliverPush(services, { ...MESSAGE_NOTIFICATION, tripId: 'trip-2' });

    expect(listShownNotifications(services)).toHaveLength(1);
  });
});

describe('press', () => {
  it.each([ARRIVAL_NOTIFICATION, MESSAGE_NOTIFICATION])('opens $screen', async (notification) => {
    const { notifications } = await renderWithTrip();

    await act(async () => notifications.reportPress(notification));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: notification.screen,
      params: { tripId: 'trip-1' },
    });
  });

  it('opens the chat on a cold start', async () => {
    const services = createFakeServices();
    services.notifications.reportPress(MESSAGE_NOTIFICATION);

    await renderApp({ services, routes: createTripRoutes(createTripFixture()) });

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('returns to a trip that is already in the stack', async () => {
    const { notifications } = await renderWithTrip();
    await openScreen('Trip', { tripId: 'trip-1' });
    await openScreen('Chat', { tripId: 'trip-1' });

    await act(async () => notifications.reportPress(ARRIVAL_NOTIFICATION));

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Trip']);
  });
});

describe('reminder', () => {
  const scheduledFields = {
    status: 'scheduled',
    scheduledFor: '2027-01-10T15:00:00.000Z',
    matchingStartsAt: '2027-01-10T14:30:00.000Z',
  };

  it("is due 45 minutes before the start, which it gives in the place's time zone", async () => {
    const { notifications } = await renderWithTrip(scheduledFields);

    expect(notifications.listScheduled()).toMatchObject([
      {
        title: expect.stringContaining('Your trip starts at 8:00 AM'),
        showAt: new Date('2027-01-10T14:15:00Z'),
      },
    ]);
  });

  it("compensates for a device clock that is an hour behind the server's", async () => {
    const serverTime = createInstant(HOUR_MS);

    const { notifications } = await renderWithTrip({ ...scheduledFields, serverTime });

    const [{ showAt }] = notifications.listScheduled();
    expect(showAt.toISOString()).toMatch(/^2027-01-10T13:15/);
  });

  it('is not scheduled after its time has passed', async () => {
    const matchingStartsAt = createInstant(10 * MINUTE_MS);

    const { notifications } = await renderWithTrip({ ...scheduledFields, matchingStartsAt });

    expect(notifications.scheduleNotification).not.toHaveBeenCalled();
  });

  it('is removed when the trip is cancelled', async () => {
    const services = await renderWithTrip(scheduledFields);

    await emitTripStatus(services, createTripFixture({ status: 'cancelled' }));
    await flushPendingWork();

    expect(services.notifications.listScheduled()).toEqual([]);
  });

  it('is removed by sign-out', async () => {
    const { notifications } = await renderWithTrip(scheduledFields);

    await act(async () => endSession());

    expect(notifications.listScheduled()).toEqual([]);
  });

  it('remains when the session expires', async () => {
    const { notifications } = await renderWithTrip(scheduledFields);

    await act(async () => expireSession());

    expect(notifications.listScheduled()).toHaveLength(1);
  });
});
