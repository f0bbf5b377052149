import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { ProblemError } from '../../http/problem.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { partnerGuard } from '../../middleware/guards.js';
import { advanceTrip, withdrawGuide } from './lifecycle.js';
import { getPartnerTrip, listAssignedTrips } from './partnerViews.js';
import {
  actingGuideQuerySchema,
  assignedTripsQuerySchema,
  statusRequestSchema,
} from './requestSchemas.js';
import { type PartnerTrip, partnerTripListSchema, partnerTripSchema } from './schemas.js';
import type { TripRow } from './tables.js';
import { changeTrip, type LockedTripCallback } from './updates.js';

const changedTripResponses = {
  200: describeJsonResponse(partnerTripSchema, 'The trip after the change.'),
  409: describeProblem('illegal_transition or guide_not_assigned.'),
  ...problemResponses,
};

/** `guideId` keeps a delayed request of a guide who has withdrawn from acting on their successor. */
async function changeTripAsGuide(
  dependencies: Dependencies,
  { id, guideId }: { id: string; guideId?: string },
  change: LockedTripCallback<TripRow>,
): Promise<PartnerTrip> {
  await changeTrip(dependencies, { id }, (transaction, trip, now) => {
    if (guideId !== undefined && guideId !== trip.guideId) {
      throw new ProblemError(
        409,
        'guide_not_assigned',
        `guide ${guideId} does not hold trip ${id}`,
      );
    }
    return change(transaction, trip, now);
  });
  return getPartnerTrip(dependencies.db, id, dependencies.clock.now());
}

export const partnerTripRouter = createRouter();

partnerTripRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/trips',
    summary: 'List the trips that guides hold, from accepted through in_progress',
    ...partnerGuard,
    request: { query: assignedTripsQuerySchema },
    responses: {
      200: describeJsonResponse(partnerTripListSchema, 'A page of trips.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    return c.json(await listAssignedTrips(db, c.req.valid('query'), clock.now()), 200);
  },
);

partnerTripRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/trips/{id}',
    summary: 'Get a trip with its route',
    ...partnerGuard,
    request: { params: uuidParamsSchema },
    responses: { 200: describeJsonResponse(partnerTripSchema, 'The trip.'), ...problemResponses },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    return c.json(await getPartnerTrip(db, c.req.valid('param').id, clock.now()), 200);
  },
);

partnerTripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/trips/{id}/status',
    summary: 'Move a trip to its next status',
    ...partnerGuard,
    request: {
      params: uuidParamsSchema,
      query: actingGuideQuerySchema,
      body: describeJsonBody(statusRequestSchema),
    },
    responses: changedTripResponses,
  }),
  async (c) => {
    const target = { ...c.req.valid('param'), ...c.req.valid('query') };
    const changedTrip = await changeTripAsGuide(
      c.var.dependencies,
      target,
      (transaction, trip, now) => advanceTrip(transaction, trip, c.req.valid('json').status, now),
    );
    return c.json(changedTrip, 200);
  },
);

partnerTripRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/trips/{id}/decline',
    summary: 'Withdraw the assigned guide and return the trip to matching',
    ...partnerGuard,
    request: { params: uuidParamsSchema, query: actingGuideQuerySchema },
    responses: changedTripResponses,
  }),
  async (c) => {
    const target = { ...c.req.valid('param'), ...c.req.valid('query') };
    const changedTrip = await changeTripAsGuide(c.var.dependencies, target, withdrawGuide);
    return c.json(changedTrip, 200);
  },
);
