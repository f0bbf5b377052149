import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import type { Coordinates } from '../../src/modules/routing/distance.js';
import { rebuildRoadGraph } from '../../src/modules/routing/roadGraph.js';
import type { RoadClass, RoadDirection } from '../../src/modules/routing/tables.js';

export interface RoadFixture {
  points: Coordinates[];
  direction?: RoadDirection;
  roadClass?: RoadClass;
  speedMph?: number;
}

/** Makes `roads` the whole road network. */
export async function replaceRoads(db: Database, roads: RoadFixture[]) {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('roads').execute();
    for (const { points, ...overrides } of roads) {
      const line = { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) };
      await transaction
        .insertInto('roads')
        .values({
          source: 'fixture',
          direction: 'both',
          roadClass: 'local',
          speedMph: 30,
          geometry: sql`ST_Multi(ST_GeomFromGeoJSON(${JSON.stringify(line)}::text))`,
          ...overrides,
        })
        .execute();
    }
    await rebuildRoadGraph(transaction);
  });
}
