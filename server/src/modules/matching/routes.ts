import { createRoute } from '@hono/zod-openapi';

import { describeJsonResponse, describeProblem, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { partnerGuard } from '../../middleware/guards.js';
import { getPartnerTrip } from '../trips/partnerViews.js';
import { partnerTripSchema } from '../trips/schemas.js';
import { acceptOffer, declineOffer } from './offerResponses.js';
import { listPendingOffers } from './queries.js';
import { offerListQuerySchema, offerListSchema, serializeOffer } from './schemas.js';

export const matchingRouter = createRouter();

matchingRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/offers',
    summary: 'List the pending offers',
    ...partnerGuard,
    request: { query: offerListQuerySchema },
    responses: {
      200: describeJsonResponse(offerListSchema, 'A page of offers.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const page = await listPendingOffers(db, c.req.valid('query'), clock.now());
    return c.json({ ...page, items: page.items.map(serializeOffer) }, 200);
  },
);

matchingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/offers/{id}/accept',
    summary: 'Accept an offer for its guide',
    ...partnerGuard,
    request: { params: uuidParamsSchema },
    responses: {
      200: describeJsonResponse(partnerTripSchema, 'The accepted trip.'),
      409: describeProblem('The offer is no longer pending, or the guide is no longer eligible.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const trip = await acceptOffer(c.var.dependencies, c.req.valid('param').id);
    return c.json(await getPartnerTrip(db, trip.id, clock.now()), 200);
  },
);

matchingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/offers/{id}/decline',
    summary: 'Decline an offer for its guide',
    ...partnerGuard,
    request: { params: uuidParamsSchema },
    responses: {
      204: { description: 'The trip has moved on to the next guide.' },
      409: describeProblem('The offer is no longer pending.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    await declineOffer(c.var.dependencies, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
