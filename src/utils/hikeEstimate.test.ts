import { estimateHikeMinutes, parseMiles } from './hikeEstimate';

it.each([
  ['slow', 210],
  ['normal', 180],
  ['fast', 160],
])('estimates five miles and 2,000 feet at a %s pace as %s minutes', (pace, expected) => {
  expect(estimateHikeMinutes({ trailMiles: 5, elevationGainFt: 2000, pace })).toBe(expected);
});

it('omits an unknown elevation gain', () => {
  expect(estimateHikeMinutes({ trailMiles: 5, elevationGainFt: null, pace: 'normal' })).toBe(120);
});

it.each(['6.5', '6,5', ' 6.5 mi', '6.50 Miles'])('reads "%s" as 6.5 miles', (text) => {
  expect(parseMiles(text)).toBe(6.5);
});

it.each(['', '.', '0', '-3', '51', '1,000', '6 km'])('rejects "%s" as a mileage', (text) => {
  expect(parseMiles(text)).toBeNull();
});
