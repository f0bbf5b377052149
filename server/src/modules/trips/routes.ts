import { createRoute } from '@hono/zod-openapi';

import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { createNotFoundError } from '../../http/problem.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard } from '../../middleware/guards.js';
import { createTrip } from './creation.js';
import { estimateTrip } from './estimate.js';
import { advanceTrip, cancelTripAsExplorer } from './lifecycle.js';
import { partnerTripRouter } from './partnerRoutes.js';
import { findTripRow, listTrips } from './queries.js';
import {
  cancelRequestSchema,
  estimateRequestSchema,
  tripListQuerySchema,
  tripRequestSchema,
} from './requestSchemas.js';
import { cancelProblemSchema, tripEstimateSchema, tripListSchema, tripSchema } from './schemas.js';
import { changeTrip } from './updates.js';
import { loadTrip, loadTrips } from './views.js';

export const tripRouter = createRouter();

tripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips/estimate',
    summary: 'Count the eligible guides and estimate the fare',
    ...explorerGuard,
    request: { body: describeJsonBody(estimateRequestSchema) },
    responses: {
      200: describeJsonResponse(tripEstimateSchema, 'The estimate.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    return c.json(await estimateTrip(db, c.var.userId, c.req.valid('json'), clock.now()), 200);
  },
);

tripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips',
    summary: 'Request a guide now, or schedule a trip',
    ...explorerGuard,
    request: { body: describeJsonBody(tripRequestSchema) },
    responses: {
      201: describeJsonResponse(tripSchema, 'The trip of this clientId.'),
      402: describeProblem('card_required or payment_blocked.'),
      409: describeProblem('trip_active, scheduled_trip_limit or profile_incomplete.'),
      422: describeProblem('outside_service_area.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const trip = await createTrip(c.var.dependencies, c.var.userId, c.req.valid('json'));
    return c.json(await loadTrip(db, trip, clock.now()), 201);
  },
);

tripRouter.openapi(
  createRoute({
    method: 'get',
    path: '/trips',
    summary: 'List trips: upcoming ones soonest first, any other selection latest first',
    ...explorerGuard,
    request: { query: tripListQuerySchema },
    responses: {
      200: describeJsonResponse(tripListSchema, 'A page of trips.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const { items, nextCursor } = await listTrips(db, c.var.userId, c.req.valid('query'));
    return c.json(
      { items: await loadTrips(db, c.var.userId, items, clock.now()), nextCursor },
      200,
    );
  },
);

tripRouter.openapi(
  createRoute({
    method: 'get',
    path: '/trips/{id}',
    summary: 'Get a trip',
    ...explorerGuard,
    request: { params: uuidParamsSchema },
    responses: { 200: describeJsonResponse(tripSchema, 'The trip.'), ...problemResponses },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const { id } = c.req.valid('param');
    const trip = await findTripRow(db, { id, userId: c.var.userId });
    if (!trip) {
      throw createNotFoundError('trip', id);
    }
    return c.json(await loadTrip(db, trip, clock.now()), 200);
  },
);

tripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips/{id}/cancel',
    summary: 'Cancel a trip before the guide arrives',
    ...explorerGuard,
    request: { params: uuidParamsSchema, body: describeJsonBody(cancelRequestSchema) },
    responses: {
      200: describeJsonResponse(tripSchema, 'The cancelled trip.'),
      409: describeProblem('cancel_fee_changed or illegal_transition.', cancelProblemSchema),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const { expectedFeeCents } = c.req.valid('json');
    const cancelledTrip = await changeTrip(
      c.var.dependencies,
      { id: c.req.valid('param').id, userId: c.var.userId },
      (transaction, trip, now) => cancelTripAsExplorer(transaction, trip, expectedFeeCents, now),
    );
    return c.json(await loadTrip(db, cancelledTrip, clock.now()), 200);
  },
);

tripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips/{id}/end',
    summary: 'End a trip in progress and charge its fare',
    ...explorerGuard,
    request: { params: uuidParamsSchema },
    responses: {
      200: describeJsonResponse(tripSchema, 'The completed trip.'),
      409: describeProblem('illegal_transition.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const completedTrip = await changeTrip(
      c.var.dependencies,
      { id: c.req.valid('param').id, userId: c.var.userId },
      (transaction, trip, now) => advanceTrip(transaction, trip, 'completed', now),
    );
    return c.json(await loadTrip(db, completedTrip, clock.now()), 200);
  },
);

tripRouter.route('/', partnerTripRouter);
