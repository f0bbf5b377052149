import { expect, it } from 'vitest';

import { parseCoordinate, parseNumberCandidates } from './numberParser.js';

it.each([
  ['12', [12]],
  ['2.5', [2.5]],
  ['2,5', [2.5]],
  ['0,125', [0.125]],
  ['1,234.5', [1234.5]],
  ['1.234,5', [1234.5]],
  ['1 234', [1234]],
  ['1.5E+3', [1500]],
  ['1,234', [1234, 1.234]],
  ['0x10', []],
  ['3 km', []],
  ['.', []],
])('reads %s as %j when either decimal separator is possible', (text, expectedNumbers) => {
  expect(parseNumberCandidates(text, ['.', ','])).toEqual(expectedNumbers);
});

it('rejects a decimal comma when the separator is a point', () => {
  expect(parseNumberCandidates('2,5', ['.'])).toEqual([]);
});

it.each([
  ['-105,125', -105.125],
  ['37.5°', 37.5],
  ['37 30 N', null],
  ['', null],
])('reads the coordinate %j as %j', (text, expectedCoordinate) => {
  expect(parseCoordinate(text)).toBe(expectedCoordinate);
});
