import { expect, it } from 'vitest';

import { formatName, formatPlaceName } from './displayName.js';

it.each([
  ['GATE OF THE WINDS', 'Gate of the Winds'],
  ["MCCOY'S LANDING (LOWER)", "McCoy's Landing (Lower)"],
  ["O'BRIEN CAÑON", "O'Brien Cañon"],
  ['MT. ELK BLM OHV SITE 12B', 'Mt. Elk BLM OHV Site 12B'],
  ['KAUAʻI CAMP II', 'Kauaʻi Camp II'],
])('converts %s to title case', (name, expectedName) => {
  expect(formatName(name)).toBe(expectedName);
});

it.each(['NCAR', 'CO-150', 'OR 126', 'deGroot LAKE'])('leaves %s unchanged', (name) => {
  expect(formatName(name)).toBe(name);
});

it.each(['12', 'B', '4Q7', 'K10.5 R'])('prefixes the code %s with the kind', (code) => {
  expect(formatPlaceName(code, 'campsite')).toBe(`Campsite ${code}`);
});

it.each(['Camp 12', 'Oz'])('does not prefix the name %s', (name) => {
  expect(formatPlaceName(name, 'campsite')).toBe(name);
});
