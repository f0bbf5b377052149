import { getServerNow, recordServerTime, useServerClockStore } from './serverClockStore';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
  useServerClockStore.setState({ offsetMs: 0 });
});
afterEach(() => jest.useRealTimers());

it.each(['2027-01-09T15:00:00Z', '2027-01-09T09:00:00Z'])(
  'runs from the server time %s whatever the device clock shows',
  (serverTime) => {
    recordServerTime(serverTime);
    jest.advanceTimersByTime(5000);

    expect(getServerNow().getTime()).toBe(Date.parse(serverTime) + 5000);
  },
);

it('does not move backward for a timestamp that was 2 s in transit', () => {
  recordServerTime('2027-01-09T11:59:58Z');

  expect(getServerNow()).toEqual(new Date('2027-01-09T12:00:00Z'));
});
