import { formatDuration, formatTimer, MINUTE_MS, SECOND_MS } from './duration';

it.each([
  [45, '45 min'],
  [59.6, '1 hr'],
  [70, '1 hr 10 min'],
])('formats %s minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  [-5, '0:00'],
  [192, '3:12'],
  [3792, '1:03:12'],
])('formats a timer of %s seconds as %s', (seconds, expected) => {
  expect(formatTimer(seconds * SECOND_MS)).toBe(expected);
});
