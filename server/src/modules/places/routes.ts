import { createRoute, z } from '@hono/zod-openapi';

import {
  originQuerySchema,
  positionQuerySchema,
  readOrigin,
} from '../../http/coordinateSchemas.js';
import { describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { explorerGuard } from '../../middleware/guards.js';
import { isInUnitedStates } from '../catalog/unitedStates.js';
import { assertActivitiesExist } from './activities.js';
import { activityRouter } from './activityRoutes.js';
import { findClusters } from './clusters.js';
import { searchLandUnits } from './landUnits.js';
import { clusterQuerySchema, landUnitQuerySchema, placeQuerySchema } from './parameters.js';
import { savedPlaceRouter } from './savedPlaceRoutes.js';
import {
  landUnitListSchema,
  placeClustersSchema,
  placeDetailSchema,
  placeIdSchema,
  placeSearchPageSchema,
  serviceAreaSchema,
} from './schemas.js';
import { searchPlaces } from './search.js';
import { getPlaceDetail } from './service.js';
import { tileRouter } from './tileRoutes.js';

export const placeRouter = createRouter();

placeRouter.route('/', activityRouter);
placeRouter.route('/', savedPlaceRouter);
placeRouter.route('/', tileRouter);

placeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/places',
    summary: 'Search places, nearest first',
    ...explorerGuard,
    request: { query: placeQuerySchema },
    responses: {
      200: describeJsonResponse(placeSearchPageSchema, 'One page of matches.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db } = c.var.dependencies;
    const {
      activity: activities,
      landType: landTypes,
      cursor: after,
      ...params
    } = c.req.valid('query');
    await assertActivitiesExist(db, activities, 'activity');
    const search = { ...params, activities, landTypes, after, origin: readOrigin(params) };
    return c.json(await searchPlaces(db, search), 200);
  },
);

placeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/places/clusters',
    summary: 'Count the places of a viewport by grid cell',
    ...explorerGuard,
    request: { query: clusterQuerySchema },
    responses: {
      200: describeJsonResponse(
        placeClustersSchema,
        'The counts. `GET /places` with the returned `bbox` lists exactly these places.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db } = c.var.dependencies;
    const { activity: activities, landType: landTypes, ...params } = c.req.valid('query');
    await assertActivitiesExist(db, activities, 'activity');
    const search = { ...params, activities, landTypes, origin: readOrigin(params) };
    return c.json(await findClusters(db, search), 200);
  },
);

placeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/places/{id}',
    summary: 'Get a place with its drive time',
    ...explorerGuard,
    request: { params: z.object({ id: placeIdSchema }), query: originQuerySchema },
    responses: { 200: describeJsonResponse(placeDetailSchema, 'The place.'), ...problemResponses },
  }),
  async (c) => {
    const origin = readOrigin(c.req.valid('query'));
    return c.json(
      await getPlaceDetail(c.var.dependencies.db, c.req.valid('param').id, origin),
      200,
    );
  },
);

placeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/land-units',
    summary: 'Search land units by name, largest first',
    ...explorerGuard,
    request: { query: landUnitQuerySchema },
    responses: {
      200: describeJsonResponse(landUnitListSchema, 'One page of matches.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await searchLandUnits(c.var.dependencies.db, c.req.valid('query')), 200),
);

placeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/service-area',
    summary: 'Check whether the service is available at a position',
    ...explorerGuard,
    request: { query: positionQuerySchema },
    responses: {
      200: describeJsonResponse(serviceAreaSchema, 'Available in the US and its coastal waters.'),
      ...problemResponses,
    },
  }),
  (c) => c.json({ isAvailable: isInUnitedStates(c.req.valid('query')) }, 200),
);
