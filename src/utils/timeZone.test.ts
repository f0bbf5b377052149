import { fromWallClockTime, getZoneAbbreviation, toWallClockTime } from './timeZone';

it('converts 6:00 AM at the Grand Canyon on the day that New York changes its clocks', () => {
  const instant = fromWallClockTime('2027-03-14T06:00', 'America/Phoenix');

  expect(instant.toISOString()).toBe('2027-03-14T13:00:00.000Z');
});

it('keeps a Phoenix time that does not exist in New York', () => {
  expect(toWallClockTime(new Date('2027-03-14T09:30Z'), 'America/Phoenix')).toBe(
    '2027-03-14T02:30',
  );
});

it('writes midnight as hour 00', () => {
  expect(toWallClockTime(new Date('2027-01-09T07:00Z'), 'America/Denver')).toBe('2027-01-09T00:00');
});

it.each([
  ['America/Denver', '2027-01-09', 'MST'],
  ['America/Denver', '2027-07-09', 'MDT'],
  ['America/Phoenix', '2027-07-09', 'MST'],
  ['America/Anchorage', '2027-07-09', 'AKDT'],
  ['Pacific/Honolulu', '2027-07-09', 'HST'],
  ['Pacific/Guam', '2027-07-09', 'ChST'],
])('abbreviates %s on %s as %s', (timeZone, date, expected) => {
  expect(getZoneAbbreviation(new Date(`${date}T12:00Z`), timeZone)).toBe(expected);
});
