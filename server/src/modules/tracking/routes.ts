import { createRoute } from '@hono/zod-openapi';

import { describeJsonBody, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { partnerGuard } from '../../middleware/guards.js';
import { locationBatchSchema } from './schemas.js';

export const trackingRouter = createRouter();

trackingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/locations',
    summary: 'Report the positions of guides, with or without a trip',
    description:
      "A point is dropped when its guide is unknown, or when it is not newer than the guide's " +
      'last point, more than 60 s in the future, or at (0, 0). A retry is therefore safe.',
    ...partnerGuard,
    request: { body: describeJsonBody(locationBatchSchema) },
    responses: { 204: { description: 'Stored and published.' }, ...problemResponses },
  }),
  async (c) => {
    await c.get('realtime').ingestPoints(c.req.valid('json').points);
    return c.body(null, 204);
  },
);
