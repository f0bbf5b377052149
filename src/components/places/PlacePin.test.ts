import { formatClusterCount } from './PlacePin';

it.each([
  [999, '999'],
  [1249, '1.2k'],
  [48_400, '48k'],
  [999_999, '1M'],
  [2_130_000, '2.1M'],
])('formats a cluster of %d as %s', (placeCount, expected) => {
  expect(formatClusterCount(placeCount)).toBe(expected);
});
