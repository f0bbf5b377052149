import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/database.js';
import { listTripRoutes } from './queries.js';
import { type MeasuredRoute, measureRoute } from './routeProgress.js';

const MAX_ROUTE_COUNT = 50_000;
/** 240 MB, at three doubles for each vertex. */
const MAX_VERTEX_COUNT = 10_000_000;

export class RouteCache {
  private readonly cache = new LRUCache<string, MeasuredRoute>({
    max: MAX_ROUTE_COUNT,
    maxSize: MAX_VERTEX_COUNT,
    sizeCalculation: (route) => route.lons.length,
  });

  /** Returns the routes by ID, and reads those that are not cached in one query. */
  async getRoutes(
    db: Database,
    routeIds: string[],
  ): Promise<Map<string, MeasuredRoute | undefined>> {
    const routes = new Map(routeIds.map((id) => [id, this.cache.get(id)]));
    const missingIds = routeIds.filter((id) => !routes.get(id));
    const rows = missingIds.length > 0 ? await listTripRoutes(db, missingIds) : [];
    for (const row of rows) {
      const route = measureRoute(row);
      routes.set(row.id, route);
      this.cache.set(row.id, route);
    }
    return routes;
  }
}
