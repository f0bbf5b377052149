import { execFileSync } from 'node:child_process';
import { mockDeviceTimeZone } from '../../test/timeZone';
import { formatRelativeDay, formatZonedTime } from './dateFormat';

afterEach(() => jest.restoreAllMocks());

it('labels a time whose zone differs from the device zone', () => {
  mockDeviceTimeZone('America/New_York');

  expect(formatZonedTime(new Date('2027-03-14T13:00Z'), 'America/Phoenix')).toBe('6:00 AM MST');
});

it('omits the label when the device shows the same time', () => {
  mockDeviceTimeZone('America/Phoenix');

  expect(formatZonedTime(new Date('2027-01-09T21:15Z'), 'America/Denver')).toBe('2:15 PM');
});

it.each([
  ['2027-01-10T06:59Z', 'Today'],
  ['2027-01-10T07:00Z', 'Tomorrow'],
  ['2027-01-11T07:00Z', 'Mon, Jan 11'],
  ['2027-01-01T06:59Z', 'Dec 31, 2026'],
])("names the day of %s by the place's calendar", (instant, expected) => {
  const now = new Date('2027-01-09T16:00Z');

  expect(formatRelativeDay(new Date(instant), 'America/Denver', now)).toBe(expected);
});

// Jest cannot change its own time zone, so a child process formats the date.
it.each(['Pacific/Honolulu', 'Pacific/Guam'])('shows the same calendar date in %s', (timeZone) => {
  const script = `require('./src/utils/dateFormat.ts').formatCalendarDate('1990-07-04', 'long')`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
  });

  expect(output.toString().trim()).toBe('July 4, 1990');
});
