import { addMilliseconds } from '../../src/clock.js';

/** Creates a clock that moves only when a test moves it. */
export function createFakeClock(startAt = new Date('2027-01-09T18:00:00Z')) {
  let currentTime = startAt;
  return {
    now: () => currentTime,
    advance(durationMs: number) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
    setTime(instant: Date | string) {
      currentTime = new Date(instant);
    },
  };
}
