import { act } from '@testing-library/react-native';

/** Runs every test of the calling file on fake timers. */
export function enableFakeTimers(now?: string) {
  beforeEach(() =>
    jest.useFakeTimers({
      now: now ? new Date(now) : undefined,
      doNotFake: ['queueMicrotask', 'nextTick'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
