import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules } from '../../test/native/nativeModules';
import { EventType } from '@notifee/react-native';
import { createNativeNotificationService } from './notifications';

const EVENT_NAME = 'app.notifee.notification-event';
const target = { tripId: 'trip-1', screen: 'Chat' };
const pressEvent = { type: EventType.PRESS, detail: { notification: { data: target } } };
let listener: jest.Mock;

beforeEach(() => {
  listener = jest.fn();
});

it('reports a press in the foreground', () => {
  createNativeNotificationService().onPress(listener);

  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

  expect(listener.mock.calls).toEqual([[target]]);
});

it.each([
  ['a dismissal', { ...pressEvent, type: EventType.DISMISSED }],
  ['a press without a target', { ...pressEvent, detail: { notification: {} } }],
])('ignores %s', (_description, event) => {
  createNativeNotificationService().onPress(listener);

  DeviceEventEmitter.emit(EVENT_NAME, event);

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const unsubscribe = createNativeNotificationService().onPress(listener);

  unsubscribe();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

  expect(listener).not.toHaveBeenCalled();
});

it('reports an earlier press to the first listener only', () => {
  const { onPress } = createNativeNotificationService();
  const secondListener = jest.fn();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

  onPress(listener);
  onPress(secondListener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(secondListener).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  it('reports a press in the background', () => {
    createNativeNotificationService().onPress(listener);

    AppRegistry.startHeadlessTask(1, EVENT_NAME, pressEvent);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports the press that launched the app', async () => {
    nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(pressEvent.detail);

    const reportedTarget = await new Promise(createNativeNotificationService().onPress);

    expect(reportedTarget).toEqual(target);
  });
});
