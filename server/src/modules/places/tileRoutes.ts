import { createRoute } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../../clock.js';
import { problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { tileParamsSchema } from './parameters.js';
import { renderTile } from './tiles.js';

const TILE_MEDIA_TYPE = 'application/vnd.mapbox-vector-tile';
const MAX_AGE_SECONDS = HOUR_MS / SECOND_MS;
const MAX_STALE_SECONDS = (30 * DAY_MS) / SECOND_MS;
const CACHE_CONTROL = `public, max-age=${MAX_AGE_SECONDS}, stale-if-error=${MAX_STALE_SECONDS}`;

export const tileRouter = createRouter();

tileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/tiles/{z}/{x}/{y}',
    summary: 'Get a vector tile of land units, roads and trails',
    description: 'Tiles hold only public agency data, so they take no token.',
    middleware: [compress({ contentTypeFilter: (type) => type === TILE_MEDIA_TYPE }), etag()],
    request: { params: tileParamsSchema },
    responses: {
      200: {
        description: 'The layers `land_units`, `land_unit_labels`, `roads` and `trails`.',
        content: { [TILE_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
      },
      204: { description: 'The tile has no features.' },
      304: { description: 'The tile matches `If-None-Match`.' },
      ...problemResponses,
    },
  }),
  async (c) => {
    const content = await renderTile(c.var.dependencies.db, c.req.valid('param'));
    c.header('Cache-Control', CACHE_CONTROL);
    return content.length === 0
      ? c.body(null, 204)
      : c.body(new Uint8Array(content), 200, { 'Content-Type': TILE_MEDIA_TYPE });
  },
);
