import { DeviceEventEmitter } from 'react-native';
import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules } from '../../test/native/nativeModules';
import { MINUTE_MS, SECOND_MS } from '../utils/duration';
import { createNativeLocationService } from './location';

const geolocation = nativeModules.RNCGeolocation;
const location = createNativeLocationService();
const unsubscribeFunctions: (() => void)[] = [];

function watchPosition() {
  const onPosition = jest.fn();
  const unsubscribe = location.watchPosition(onPosition);
  unsubscribeFunctions.push(unsubscribe);
  return { onPosition, unsubscribe };
}

function createFix({ accuracy = 5, ageMs = 0 } = {}) {
  return { coords: { latitude: 40.3, longitude: -105.6, accuracy }, timestamp: Date.now() - ageMs };
}

function emitFix(fix = createFix()) {
  DeviceEventEmitter.emit('geolocationDidChange', fix);
}

function emitPositionUnavailable() {
  DeviceEventEmitter.emit('geolocationError', { code: 2, POSITION_UNAVAILABLE: 2 });
}

function getHighAccuracyFlags() {
  return geolocation.startObserving.mock.calls.map(([options]) => options.enableHighAccuracy);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T18:00:00Z') });
});

afterEach(() => unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe()));

describe('getCurrentPosition', () => {
  it('resolves with the first fix', async () => {
    const positionPromise = location.getCurrentPosition();

    emitFix();

    expect(await positionPromise).toEqual({
      lat: 40.3,
      lon: -105.6,
      accuracyM: 5,
      locatedAt: '2027-01-09T18:00:00.000Z',
    });
  });

  it('stops the GPS after the fix', () => {
    void location.getCurrentPosition();

    emitFix();

    expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('rejects and stops the GPS after 15 seconds without a fix', async () => {
    const positionPromise = location.getCurrentPosition();

    jest.advanceTimersByTime(15 * SECOND_MS);

    await expect(positionPromise).rejects.toThrow('No location fix within 15000 ms');
    expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('does not end a running watch', () => {
    const { onPosition } = watchPosition();
    void location.getCurrentPosition();

    emitFix();
    emitFix();

    expect(onPosition).toHaveBeenCalledTimes(2);
  });
});

describe('watchPosition', () => {
  it('reports only to the remaining listener when overlapping watches end', () => {
    const first = watchPosition();
    const second = watchPosition();
    first.unsubscribe();
    const third = watchPosition();
    second.unsubscribe();

    emitFix();

    expect(second.onPosition).not.toHaveBeenCalled();
    expect(third.onPosition).toHaveBeenCalledTimes(1);
  });

  it('restarts the native watch, so that a later listener also gets a first fix', () => {
    watchPosition();
    emitFix();

    watchPosition();

    expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
  });
});

describePlatform('ios', () => {
  it('does not return a stale cached fix as the current position', async () => {
    const positionPromise = location.getCurrentPosition();

    emitFix(createFix({ ageMs: 30 * MINUTE_MS }));
    emitFix();

    expect((await positionPromise).locatedAt).toBe('2027-01-09T18:00:00.000Z');
  });

  it('keeps high accuracy after a transient error', () => {
    watchPosition();

    emitPositionUnavailable();

    expect(getHighAccuracyFlags()).toEqual([true]);
  });
});

describePlatform('android', () => {
  function deliverNetworkFix() {
    const [, onSuccess] = geolocation.getCurrentPosition.mock.lastCall;
    onSuccess(createFix({ accuracy: 900 }));
  }

  it('falls back to low accuracy under the approximate-location permission', () => {
    watchPosition();

    emitPositionUnavailable();

    expect(getHighAccuracyFlags()).toEqual([true, false]);
  });

  it('retries after 5 seconds while the location setting is off', () => {
    watchPosition();
    emitPositionUnavailable();
    emitPositionUnavailable();

    jest.advanceTimersByTime(5 * SECOND_MS);

    expect(getHighAccuracyFlags()).toEqual([true, false, true]);
  });

  it('stops retrying after unsubscribing', () => {
    const { unsubscribe } = watchPosition();
    emitPositionUnavailable();
    emitPositionUnavailable();

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('uses a network fix when GPS has none after 3 seconds', async () => {
    const positionPromise = location.getCurrentPosition();

    jest.advanceTimersByTime(3 * SECOND_MS);
    deliverNetworkFix();

    expect((await positionPromise).accuracyM).toBe(900);
  });

  it('ignores a network fix that arrives after a GPS fix', () => {
    const { onPosition } = watchPosition();
    jest.advanceTimersByTime(3 * SECOND_MS);

    emitFix();
    deliverNetworkFix();

    expect(onPosition).toHaveBeenCalledTimes(1);
  });
});
