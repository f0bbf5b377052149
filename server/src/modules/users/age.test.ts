import { expect, it } from 'vitest';

import { isAdult } from './age.js';

it.each([
  ['Pacific/Guam', true],
  ['America/Denver', false],
])("uses today's date in %s", (timeZone, expected) => {
  expect(isAdult('2009-01-10', new Date('2027-01-10T02:00Z'), timeZone)).toBe(expected);
});

it.each([
  ['2026-02-28', false],
  ['2026-03-01', true],
])('treats a February 29 birthday on %s', (today, expected) => {
  expect(isAdult('2008-02-29', new Date(today), 'UTC')).toBe(expected);
});
