import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { addRecentPlaces, searchCachedPlaces } from './placeCache';

function findIds(places, search) {
  return searchCachedPlaces(places.map(createPlaceFixture), search).map(({ id }) => id);
}

it.each([
  ['Kauai', 'Kauaʻi'],
  ['Angel’s Landing', 'Angels Landing'],
  ['mt saint helens', 'Mount St. Helens'],
  ['st', 'Stone Lake'],
])('finds %s as %s', (query, name) => {
  expect(findIds([{ id: 'match', name }, { id: 'other' }], { query })).toEqual(['match']);
});

it.each(['%', '_'])('does not treat %s as a wildcard', (query) => {
  expect(findIds([{ id: '1' }], { query })).toEqual([]);
});

it('ORs chips within a group and ANDs the groups', () => {
  const places = [
    { id: '1', activities: ['hiking'], landType: 'blm' },
    { id: '2', activities: ['camping'], landType: 'tribal' },
    { id: '3', activities: ['rafting'], landType: 'blm' },
    { id: '4', activities: ['hiking'], landType: null },
  ];

  const ids = findIds(places, { activities: ['hiking', 'camping'], landTypes: ['blm', 'tribal'] });

  expect(ids).toEqual(['1', '2']);
});

it('searches a box that crosses the antimeridian', () => {
  const places = [
    { id: 'attu', lat: 52.85, lon: 173.18 },
    { id: 'adak', lat: 51.88, lon: -176.658 },
    { id: 'unalaska', lat: 53.87, lon: -166.54 },
  ];

  expect(findIds(places, { bbox: [172, 51, -175, 54] })).toEqual(['attu', 'adak']);
});

it('sorts the nearest place first', () => {
  const places = [
    { id: 'far', lat: 39 },
    { id: 'near', lat: 38 },
  ];

  expect(findIds(places, { origin: { lat: 37, lon: -105 } })).toEqual(['near', 'far']);
});

it('evicts the oldest place beyond maxCount', () => {
  expect(addRecentPlaces([{ id: '2' }, { id: '1' }], [{ id: '3' }], 2)).toEqual([
    { id: '3' },
    { id: '2' },
  ]);
});

it('replaces the older copy of a place', () => {
  const places = addRecentPlaces(
    [{ id: '2' }, { id: '1', name: 'Old' }],
    [{ id: '1', name: 'New' }],
    5,
  );

  expect(places).toEqual([{ id: '1', name: 'New' }, { id: '2' }]);
});
