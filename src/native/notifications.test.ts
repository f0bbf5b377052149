import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules } from '../../test/native/nativeModules';
import { AlarmType } from '@notifee/react-native';
import { HOUR_MS } from '../utils/duration';
import { createNativeNotificationService } from './notifications';

const notifeeModule = nativeModules.NotifeeApiModule;
const notifications = createNativeNotificationService();
const chatMessage = {
  id: 'chat-1',
  tripId: 'trip-1',
  screen: 'Chat',
  title: 'Maya & Sam',
  body: 'ETA <5 min\n<b>wait</b>',
} as const;

function getDisplayedNotification() {
  return notifeeModule.displayNotification.mock.lastCall[0];
}

it.each([
  { authorizationStatus: 0, expected: 'denied' },
  { authorizationStatus: 1, expected: 'granted' },
  { authorizationStatus: 2, expected: 'granted' },
])(
  'reports status $authorizationStatus as $expected',
  async ({ authorizationStatus, expected }) => {
    notifeeModule.requestPermission.mockResolvedValueOnce({ authorizationStatus });

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

it('checks the permission without a prompt', async () => {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: -1 });

  expect(await notifications.checkPermission()).toBe('undetermined');
});

it('displays a notification with its ID and target', async () => {
  await notifications.showNotification(chatMessage);

  expect(getDisplayedNotification()).toMatchObject({
    id: 'chat-1',
    data: { tripId: 'trip-1', screen: 'Chat' },
  });
});

it('rejects when the system fails to display a notification', async () => {
  notifeeModule.displayNotification.mockRejectedValueOnce(new Error('Source is not authorized'));

  await expect(notifications.showNotification(chatMessage)).rejects.toThrow('not authorized');
});

it('schedules with an inexact alarm that fires during Doze', async () => {
  const showAt = new Date(Date.now() + HOUR_MS);

  await notifications.scheduleNotification(chatMessage, showAt);

  expect(notifeeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: showAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('rejects a showAt in the past', async () => {
  const showAt = new Date(Date.now() - HOUR_MS);

  await expect(notifications.scheduleNotification(chatMessage, showAt)).rejects.toThrow('future');
});

it('lists the scheduled IDs', async () => {
  notifeeModule.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  expect(await notifications.getScheduledIds()).toEqual(['reminder-1']);
});

it('cancels all notifications', async () => {
  await notifications.cancelAllNotifications();

  expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  it('passes the title and body unchanged', async () => {
    await notifications.showNotification(chatMessage);

    const { title, body } = chatMessage;
    expect(getDisplayedNotification()).toMatchObject({ title, body });
  });

  it('cancels one notification', async () => {
    await notifications.cancelNotification('reminder-1');

    expect(notifeeModule.cancelNotification).toHaveBeenCalledWith('reminder-1');
  });
});

describePlatform('android', () => {
  it('escapes HTML in the title, the body and the expanded body', async () => {
    await notifications.showNotification(chatMessage);

    const expectedBody = 'ETA &lt;5 min<br>&lt;b&gt;wait&lt;/b&gt;';
    expect(getDisplayedNotification()).toMatchObject({
      title: 'Maya &amp; Sam',
      body: expectedBody,
      android: { style: { text: expectedBody } },
    });
  });

  it.each([
    ['Chat', 'chat'],
    ['Trip', 'trips'],
  ] as const)('posts a %s notification to the %s channel', async (screen, expectedChannelId) => {
    await notifications.showNotification({ ...chatMessage, screen });

    expect(notifeeModule.createChannel.mock.lastCall[0].id).toBe(expectedChannelId);
    expect(getDisplayedNotification().android.channelId).toBe(expectedChannelId);
  });

  it('launches the app on a press', async () => {
    await notifications.showNotification(chatMessage);

    expect(getDisplayedNotification().android.pressAction.launchActivity).toBe('default');
  });

  it('cancels only the notification with the given ID', async () => {
    await notifications.cancelNotification('reminder-1');

    expect(notifeeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['reminder-1']);
  });
});
