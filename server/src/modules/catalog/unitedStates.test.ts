import { expect, it } from 'vitest';

import { isInUnitedStates } from './unitedStates.js';

it.each([
  ['Molasses Reef', 25.01, -80.375],
  ['Attu Island', 52.85, 173.18],
  ['Point Roberts', 48.985, -123.07],
  ['the Texas bank of the Rio Grande', 29.152, -103.005],
  ['Puerto Rico', 18.2, -66.5],
  ['Guam', 13.45, 144.75],
  ['American Samoa', -14.27, -170.7],
])('includes %s', (_name, lat, lon) => {
  expect(isInUnitedStates({ lat, lon })).toBe(true);
});

it.each([
  ['Windsor', 42.317, -83.035],
  ['Tijuana', 32.535, -117.04],
  ['Boquillas del Carmen', 29.187, -102.937],
  ['Guantánamo Bay', 19.9, -75.15],
  ['Tortola', 18.43, -64.62],
  ['the origin', 0, 0],
])('excludes %s', (_name, lat, lon) => {
  expect(isInUnitedStates({ lat, lon })).toBe(false);
});
