import fc from 'fast-check';

import { encodeCursor } from '../../src/http/pagination.js';

const textArbitrary = fc.oneof(
  fc.constantFrom('\0', 'a\0b', '\ud800', 'a\udfffb'),
  fc.constantFrom('', ' ', '%', '\\', `'"`, '__proto__', 'x'.repeat(3000), '🥾'.repeat(200)),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

const numberArbitrary = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 90, -180, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324),
  fc.constantFrom('NaN', 'Infinity', '1e999', '0x10', '9'.repeat(10), '9'.repeat(30)),
);

const dateArbitrary = fc.constantFrom(
  '2027-02-30',
  '0000-01-01',
  '2027-02-30T00:00:00Z',
  '2027-01-09T24:60:60Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
);

const scalarArbitrary = fc.oneof(textArbitrary, numberArbitrary, dateArbitrary);

/** Valid parts are mixed in, so that a forged cursor can pass a check of its first element. */
const cursorPartArbitrary = fc.oneof(
  scalarArbitrary,
  fc.constantFrom(1, '2027-01-09T18:00:00Z', '00000000-0000-0000-0000-000000000000'),
);

const cursorArbitrary = fc
  .oneof(cursorPartArbitrary, fc.array(cursorPartArbitrary, { minLength: 2, maxLength: 3 }))
  .map(encodeCursor);

const bboxArbitrary = fc
  .array(numberArbitrary, { minLength: 4, maxLength: 4 })
  .map((parts) => parts.join());

const valueArbitrary = fc.oneof(
  { weight: 6, arbitrary: scalarArbitrary },
  { weight: 1, arbitrary: fc.array(scalarArbitrary, { maxLength: 2 }) },
  { weight: 1, arbitrary: fc.constantFrom(undefined, null, true, {}) },
);

/** Generates replacements for a field. A list of objects gets one malformed property. */
export function createMalformedArbitrary(
  fieldName: string,
  validValue: unknown,
): fc.Arbitrary<unknown> {
  if (fieldName === 'cursor') {
    return fc.oneof(valueArbitrary, { weight: 4, arbitrary: cursorArbitrary });
  }
  if (fieldName === 'bbox') {
    return fc.oneof(valueArbitrary, bboxArbitrary);
  }
  if (Array.isArray(validValue) && typeof validValue[0] === 'object') {
    return fc
      .tuple(fc.constantFrom(...Object.keys(validValue[0])), valueArbitrary)
      .map(([propertyName, value]) => [{ ...validValue[0], [propertyName]: value }]);
  }
  return valueArbitrary;
}
