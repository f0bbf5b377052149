import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import type { Place, PlaceClusters } from '../../src/modules/places/schemas.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';
import { ACTIVITIES, CENTERS, changeCatalog, insertRandomCatalog, WORDS } from './randomCatalog.js';

const SEED = 20270109;

const app = await setUpTestApp();
await insertRandomCatalog(app.db, SEED);
await changeCatalog(app.db);

interface Search {
  query?: string;
  activity: string[];
  landType: string[];
  bbox?: number[];
  lat?: number;
  lon?: number;
}

/** Reads every row, without the search index, the count tables or the product's distance formula. */
async function findIdsByBruteForce(search: Search, limit: number | null = null): Promise<string[]> {
  const { query = '', activity, landType, bbox = [-180, -90, 180, 90], lat = 0, lon = 0 } = search;
  const [west, south, east, north] = bbox;
  const { rows } = await sql<{ id: number }>`
    SELECT id FROM places
    WHERE deleted_at IS NULL
      AND ' ' || name LIKE ALL(${query.split(' ').map((term) => `% ${term}%`)})
      AND (${activity.length === 0} OR activities[1] = ANY(${activity}) OR activities[2] = ANY(${activity}))
      AND (${landType.length === 0} OR land_type = ANY(${landType}))
      AND lat BETWEEN ${south} AND ${north}
      AND CASE WHEN ${west}::float8 <= ${east}
        THEN lon BETWEEN ${west} AND ${east}
        ELSE lon >= ${west} OR lon <= ${east}
      END
    ORDER BY geometry::geography <-> ST_Point(${lon}, ${lat}, 4326)::geography, id
    LIMIT ${limit}
  `.execute(app.db);
  return rows.map((row) => String(row.id));
}

/** Each call signs in a new user, to stay below the rate limit of one. */
async function fetchBody(path: string, { bbox, ...params }: Search & Record<string, unknown>) {
  const explorer = await createExplorerClient(app);
  return (await explorer.get(path, { ...params, bbox: bbox?.join() })).body;
}

async function fetchIds(search: Search, limit: number, maxPageCount: number): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | null | undefined;
  for (let pageIndex = 0; pageIndex < maxPageCount && cursor !== null; pageIndex += 1) {
    const page = await fetchBody('/places', { ...search, limit, cursor });
    ids.push(...page.items.map((place: Place) => place.id));
    cursor = page.nextCursor;
  }
  return ids;
}

function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}

// A prime denominator keeps an origin from lying exactly midway between two places.
const fractionArbitrary = fc
  .noBias(fc.integer({ min: 1, max: 99_990 }))
  .map((value) => value / 99_991);

const originArbitrary = fc
  .tuple(
    fc.constantFrom(...CENTERS),
    fc.constantFrom(0.001, 0.05, 1),
    fractionArbitrary,
    fractionArbitrary,
  )
  .map(([center, scale, latFraction, lonFraction]) => ({
    lat: center.lat + (latFraction - 0.5) * 70 * scale,
    lon: wrapLongitude(center.lon + (lonFraction - 0.5) * 360 * scale),
  }));

const viewportArbitrary = fc
  .tuple(
    fc.constantFrom(...CENTERS),
    fc.integer({ min: 2, max: 16 }),
    fractionArbitrary,
    fractionArbitrary,
  )
  .map(([center, zoom, latFraction, lonFraction]) => {
    const size = 360 / 2 ** zoom;
    const west = center.lon - lonFraction * size * 1.2;
    const south = center.lat - (latFraction * size) / 3;
    return {
      zoom,
      bbox: [wrapLongitude(west), south, wrapLongitude(west + size), south + size / 3],
    };
  });

const filtersArbitrary = fc.record({
  activity: fc.subarray(ACTIVITIES, { maxLength: 2 }),
  landType: fc.subarray(['national_park', 'blm', 'tribal', 'state_park'], { maxLength: 2 }),
});

const termArbitrary = fc
  .tuple(fc.constantFrom(...WORDS), fc.integer({ min: 1, max: 6 }))
  .map(([word, length]) => word.slice(0, length));

const searchArbitrary = fc
  .tuple(
    originArbitrary,
    filtersArbitrary,
    fc.option(viewportArbitrary, { freq: 2 }),
    fc.array(termArbitrary, { maxLength: 2 }),
  )
  .map(([origin, filters, viewport, terms]) => ({
    ...origin,
    ...filters,
    bbox: viewport?.bbox,
    query: terms.join(' '),
  }));

it('returns the first pages of a brute-force search', async () => {
  const property = fc.asyncProperty(
    searchArbitrary,
    fc.integer({ min: 1, max: 150 }),
    async (search, limit) => {
      const expectedIds = await findIdsByBruteForce(search, limit * 3);

      expect(await fetchIds(search, limit, 3)).toEqual(expectedIds);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 120 });
}, 180_000);

it('pages to the end of a brute-force search', async () => {
  const property = fc.asyncProperty(originArbitrary, async (origin) => {
    const search = { ...origin, query: 'creek', activity: ['kayaking'], landType: [] };

    expect(await fetchIds(search, 150, Infinity)).toEqual(await findIdsByBruteForce(search));
  });

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});

it('counts exactly the places in the returned bbox', async () => {
  const property = fc.asyncProperty(
    viewportArbitrary,
    filtersArbitrary,
    async (viewport, filters) => {
      const { bbox, totalCount } = await fetchBody('/places/clusters', { ...viewport, ...filters });

      expect(await findIdsByBruteForce({ ...filters, bbox })).toHaveLength(totalCount);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

it('returns a bbox that holds every place of the viewport', async () => {
  const property = fc.asyncProperty(
    viewportArbitrary,
    filtersArbitrary,
    async (viewport, filters) => {
      const { bbox } = await fetchBody('/places/clusters', { ...viewport, ...filters });

      const countedIds = new Set(await findIdsByBruteForce({ ...filters, bbox }));
      const visibleIds = await findIdsByBruteForce({ ...filters, ...viewport });
      expect(visibleIds.filter((id) => !countedIds.has(id))).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

it('gives each cluster the count of its cell, and the place when there is one', async () => {
  const property = fc.asyncProperty(
    viewportArbitrary,
    filtersArbitrary,
    async (viewport, filters) => {
      const { items }: PlaceClusters = await fetchBody('/places/clusters', {
        ...viewport,
        ...filters,
      });

      for (const { bbox, placeCount, place } of items) {
        const expectedIds = await findIdsByBruteForce({ ...filters, bbox });
        expect(placeCount).toBe(expectedIds.length);
        expect(place?.id).toBe(placeCount === 1 ? expectedIds[0] : undefined);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});
