import { HOUR_MS } from './duration';
import { getDefaultSlot, getSlotRange, selectNearestSlot } from './tripSchedule';

const NOW = new Date('2027-01-09T16:05:00Z');

it('offers the quarter hours from 1 to 72 hours ahead', () => {
  expect(getSlotRange(NOW)).toEqual({
    start: new Date('2027-01-09T17:15:00Z'),
    end: new Date('2027-01-12T16:00:00Z'),
  });
});

it('counts 72 elapsed hours across the end of daylight saving time', () => {
  const now = new Date('2027-11-05T12:00:00-04:00');

  expect(getSlotRange(now).end.getTime() - now.getTime()).toBe(72 * HOUR_MS);
});

it('suggests a slot that does not expire within seconds', () => {
  expect(getDefaultSlot(new Date('2027-01-09T15:59:50Z'))).toEqual(
    new Date('2027-01-09T17:15:00Z'),
  );
});

it.each([
  ['2027-01-10T09:07:00Z', '2027-01-10T09:00:00Z', null],
  ['2027-01-10T09:08:00Z', '2027-01-10T09:15:00Z', null],
  ['2027-01-09T17:00:00Z', '2027-01-09T17:15:00Z', 'earliest'],
  ['2027-01-12T17:05:00Z', '2027-01-12T16:00:00Z', 'latest'],
])('moves %s to the slot %s', (instant, expectedSlot, appliedLimit) => {
  expect(selectNearestSlot(new Date(instant), NOW)).toEqual({
    slot: new Date(expectedSlot),
    appliedLimit,
  });
});
