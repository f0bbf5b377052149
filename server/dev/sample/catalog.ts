import { join } from 'node:path';

import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import type { Database } from '../../src/db/database.js';
import { importManifest } from '../../src/modules/catalog/service.js';
import type { SampleContext } from './context.js';

const PLACE_SOURCES = ['sample-places', 'sample-trails'];

/** A land unit's `lastVerifiedAt` is its import date, so `ageDays` decides whether it is overdue. */
const IMPORTS = [
  { manifestName: 'overdue-land-units', ageDays: 55 },
  { manifestName: 'land-units', ageDays: 6 },
  { manifestName: 'places', ageDays: 0 },
  { manifestName: 'trails', ageDays: 0 },
  { manifestName: 'roads', ageDays: 0 },
];

export async function importCatalog(context: SampleContext): Promise<void> {
  for (const { manifestName, ageDays } of IMPORTS) {
    const manifestPath = join(import.meta.dirname, 'catalog', `${manifestName}.import.json`);
    context.clock.setTime(addMilliseconds(context.loadedAt, -ageDays * DAY_MS));
    await importManifest(context, manifestPath);
  }
}

/** Returns the API's ID for the place whose `id` in the sample files is `sourceId`. */
export async function getPlaceId(db: Database, sourceId: string): Promise<string> {
  const { id } = await db
    .selectFrom('places')
    .select('id')
    .where('source', 'in', PLACE_SOURCES)
    .where('sourceId', '=', sourceId)
    .executeTakeFirstOrThrow(() => new Error(`no sample place has sourceId ${sourceId}`));
  return String(id);
}
