import { createRoute } from '@hono/zod-openapi';

import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { explorerGuard } from '../../middleware/guards.js';
import { ratingRequestSchema, ratingSchema } from './schemas.js';
import { rateTrip } from './service.js';

export const ratingRouter = createRouter();

ratingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/ratings',
    summary: 'Rate the guide of a completed trip',
    ...explorerGuard,
    request: { body: describeJsonBody(ratingRequestSchema) },
    responses: {
      201: describeJsonResponse(ratingSchema, 'The rating.'),
      409: describeProblem('trip_not_completed or already_rated.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { tripId, stars, comment } = c.req.valid('json');
    const rating = { tripId, stars, comment: comment || null };
    await rateTrip(c.var.dependencies, c.var.userId, rating);
    return c.json(rating, 201);
  },
);
