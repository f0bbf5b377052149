import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Database } from '../../src/db/database.js';
import { getNameWords } from '../../src/modules/places/nameRules.js';
import type { LandUnitTable, PlaceTable } from '../../src/modules/places/tables.js';
import { TRAILHEAD } from './guideFixture.js';

type PlaceOverrides = Partial<Insertable<PlaceTable>> & { lat?: number; lon?: number };

export function createPlaceValues({
  name = 'Zapata Falls Trailhead',
  lat = TRAILHEAD.lat,
  lon = TRAILHEAD.lon,
  ...overrides
}: PlaceOverrides = {}): Insertable<PlaceTable> {
  return {
    source: 'fixture',
    sourceId: randomUUID(),
    name,
    nameWords: getNameWords(name),
    kind: 'trailhead',
    activities: ['hiking'],
    geometry: `POINT(${lon} ${lat})`,
    timeZone: 'America/Denver',
    ...overrides,
  };
}

/** Returns the row, whose `id` is a number. The API's ID is `String(id)`. */
export function createPlaceFixture(db: Database, overrides: PlaceOverrides = {}) {
  return db
    .insertInto('places')
    .values(createPlaceValues(overrides))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createLandUnitFixture(
  db: Database,
  { name = 'Zapata Falls Recreation Area', ...overrides }: Partial<Insertable<LandUnitTable>> = {},
) {
  return db
    .insertInto('landUnits')
    .values({
      source: 'fixture',
      sourceId: randomUUID(),
      name,
      nameWords: getNameWords(name),
      type: 'blm',
      agency: 'Bureau of Land Management',
      authorizationMayBeRequired: true,
      lastVerifiedAt: '2027-01-02',
      geometry: 'MULTIPOLYGON(((-105.7 37.5, -105.4 37.5, -105.4 37.8, -105.7 37.8, -105.7 37.5)))',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
