import { describe, expect, it } from 'vitest';

import { NAME_SEARCH_CASES, SEARCHABLE_NAMES } from '../../../test/places/nameSearchCases.js';
import { filterByName, getNameWords, getQueryTerms } from './nameRules.js';

describe('filterByName', () => {
  const items = SEARCHABLE_NAMES.map((name) => ({ name }));

  it.each(NAME_SEARCH_CASES)('%s: %s', (_rule, query, expectedNames) => {
    const names = filterByName(items, query).map((item) => item.name);

    expect(names.sort()).toEqual(expectedNames);
  });

  it('keeps every item for a blank query', () => {
    expect(filterByName(items, '  ')).toEqual(items);
  });
});

it('truncates a long word equally in names and queries', () => {
  const word = 'Chargoggagoggmanchauggagoggchaubunagungamaugg';

  expect(getNameWords(word)).toEqual(['chargoggagoggmanchauggagoggcha']);
  expect(getQueryTerms(word)).toEqual(getNameWords(word));
});
