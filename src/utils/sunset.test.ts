import { getSolarDay } from './sunset';

const DENVER = { lat: 39.7392, lon: -104.9903, timeZone: 'America/Denver' };
const FAIRBANKS = { lat: 64.8378, lon: -147.7164, timeZone: 'America/Anchorage' };
const UTQIAGVIK = { lat: 71.2906, lon: -156.7886, timeZone: 'America/Anchorage' };
const GUAM = { lat: 13.4757, lon: 144.7489, timeZone: 'Pacific/Guam' };
const TOLERANCE_MS = 3 * 60_000;

it.each([
  ['a daytime start', DENVER, '2027-06-21T09:00-06:00', '2027-06-21T20:31-06:00'],
  ['a start just after midnight', DENVER, '2027-06-21T00:05-06:00', '2027-06-21T20:31-06:00'],
  ['a start after dark', DENVER, '2027-06-21T23:55-06:00', '2027-06-21T20:31-06:00'],
  ['a day that ends past midnight', FAIRBANKS, '2027-06-21T09:00-08:00', '2027-06-22T00:47-08:00'],
  ['a place west of the date line', GUAM, '2027-06-21T06:00+10:00', '2027-06-21T18:50+10:00'],
])('finds the sunset for %s', (_, place, startAt, expected) => {
  const { sunset } = getSolarDay({ ...place, startAt: new Date(startAt) });

  expect(Math.abs(sunset - new Date(expected))).toBeLessThan(TOLERANCE_MS);
});

it.each([
  ['2027-06-21T12:00-08:00', 'polar_day'],
  ['2027-12-21T12:00-09:00', 'polar_night'],
])('reports %s in Utqiagvik as %s', (startAt, expected) => {
  expect(getSolarDay({ ...UTQIAGVIK, startAt: new Date(startAt) }).sunset).toBe(expected);
});
