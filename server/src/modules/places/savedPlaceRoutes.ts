import { createRoute, z } from '@hono/zod-openapi';

import { readOrigin } from '../../http/coordinateSchemas.js';
import { describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { explorerGuard } from '../../middleware/guards.js';
import { savedQuerySchema } from './parameters.js';
import { listSavedPlaces, removeSavedPlace, savePlace } from './savedPlaces.js';
import { placeIdSchema, placeListSchema } from './schemas.js';

const savedPlaceParamsSchema = z.object({ placeId: placeIdSchema });

export const savedPlaceRouter = createRouter();

savedPlaceRouter.openapi(
  createRoute({
    method: 'get',
    path: '/saved',
    summary: 'List the saved places, newest first',
    ...explorerGuard,
    request: { query: savedQuerySchema },
    responses: { 200: describeJsonResponse(placeListSchema, 'One page.'), ...problemResponses },
  }),
  async (c) => {
    const { cursor, limit, ...position } = c.req.valid('query');
    const search = { userId: c.var.userId, origin: readOrigin(position), after: cursor, limit };
    return c.json(await listSavedPlaces(c.var.dependencies.db, search), 200);
  },
);

savedPlaceRouter.openapi(
  createRoute({
    method: 'put',
    path: '/saved/{placeId}',
    summary: 'Save a place',
    ...explorerGuard,
    request: { params: savedPlaceParamsSchema },
    responses: { 204: { description: 'The place is saved.' }, ...problemResponses },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const { placeId } = c.req.valid('param');
    await savePlace(db, { userId: c.var.userId, placeId, createdAt: clock.now() });
    return c.body(null, 204);
  },
);

savedPlaceRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/saved/{placeId}',
    summary: 'Remove a saved place',
    ...explorerGuard,
    request: { params: savedPlaceParamsSchema },
    responses: { 204: { description: 'The place is not saved.' }, ...problemResponses },
  }),
  async (c) => {
    await removeSavedPlace(c.var.dependencies.db, c.var.userId, c.req.valid('param').placeId);
    return c.body(null, 204);
  },
);
