import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeEach } from 'vitest';

import { importManifest, type ImportOptions } from '../../src/modules/catalog/service.js';
import type { Database } from '../../src/db/database.js';
import { createFakeClock } from '../support/fakeClock.js';

export const PLACE_MANIFEST = {
  source: 'test-places',
  entityType: 'places',
  file: 'places.geojson',
  columnMappings: { name: 'name' },
  defaults: { kind: 'trailhead' },
};

const LAND_UNIT_MANIFEST = {
  source: 'test-land-units',
  entityType: 'land-units',
  file: 'land-units.geojson',
  columnMappings: { name: 'name' },
  defaults: { type: 'state_park', agency: 'Colorado Parks and Wildlife' },
};

const ROAD_MANIFEST = { source: 'test-roads', entityType: 'roads', file: 'roads.geojson' };

export function createFeature(properties: object, type: string, coordinates: unknown) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function createPointFeature(properties: object, position = [-105.5, 37.5]) {
  return createFeature(properties, 'Point', position);
}

export function createSquareRing(radiusDegrees: number, lon = -105.5, lat = 37.5) {
  const [west, east] = [lon - radiusDegrees, lon + radiusDegrees];
  const [south, north] = [lat - radiusDegrees, lat + radiusDegrees];
  return parsePositions(
    `${west} ${south},${east} ${south},${east} ${north},${west} ${north},${west} ${south}`,
  );
}

/** A square that is centered, by default, on the default position of `createPointFeature`. */
export function createSquareFeature(properties: object, radiusDegrees = 0.1, lon?: number) {
  return createFeature(properties, 'Polygon', [createSquareRing(radiusDegrees, lon)]);
}

/** Parses the coordinate list of well-known text, such as "-105 37, -105 38". */
export function parsePositions(text: string) {
  return text.split(',').map((position) => position.trim().split(' ').map(Number));
}

export function formatFeatureCollection(features: object[], members: object = {}) {
  return JSON.stringify({ type: 'FeatureCollection', features, ...members });
}

/** Gives a test file a temporary directory, and each of its tests an empty catalog. */
export async function setUpImportFixture({ db }: { db: Database }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'trailhail-import-'));
  const clock = createFakeClock(new Date('2027-01-09T18:00:00Z'));
  afterAll(() => rm(directory, { recursive: true }));
  beforeEach(async () => {
    clock.setTime('2027-01-09T18:00:00Z');
    for (const table of ['savedPlaces', 'places', 'landUnits', 'roads'] as const) {
      await db.deleteFrom(table).execute();
    }
  });

  /** Writes a manifest and its file, and returns the manifest's path. */
  async function writeManifest(content: string | Buffer, manifest: { file: string }) {
    const manifestPath = path.join(directory, `${manifest.file}.import.json`);
    await writeFile(manifestPath, JSON.stringify(manifest));
    await writeFile(path.join(directory, manifest.file), content);
    return manifestPath;
  }

  function createImporter(baseManifest: { file: string }) {
    return async (rows: object[] | string | Buffer, overrides = {}, options?: ImportOptions) => {
      const content = Array.isArray(rows) ? formatFeatureCollection(rows) : rows;
      const manifestPath = await writeManifest(content, { ...baseManifest, ...overrides });
      return importManifest({ db, clock }, manifestPath, options);
    };
  }

  const listPlaces = () =>
    db.selectFrom('places').selectAll().where('deletedAt', 'is', null).orderBy('name').execute();

  return {
    directory,
    clock,
    writeManifest,
    importPlaces: createImporter(PLACE_MANIFEST),
    importLandUnits: createImporter(LAND_UNIT_MANIFEST),
    importRoads: createImporter(ROAD_MANIFEST),
    listPlaces,
    listPlaceNames: async () => (await listPlaces()).map((place) => place.name),
    listLandUnits: () =>
      db
        .selectFrom('landUnits')
        .selectAll()
        .where('deletedAt', 'is', null)
        .orderBy('name')
        .execute(),
  };
}
