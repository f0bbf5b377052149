import { expect, it } from 'vitest';

import { calculateTipPresets } from './tipRules.js';

it('offers 15%, 20% and 25% of the fare', () => {
  expect(calculateTipPresets(7500)).toEqual([
    { percent: 15, amountCents: 1125 },
    { percent: 20, amountCents: 1500 },
    { percent: 25, amountCents: 1875 },
  ]);
});

it('omits a preset above $500', () => {
  expect(calculateTipPresets(250_000).map((preset) => preset.percent)).toEqual([15, 20]);
});
