import { createRoute, z } from '@hono/zod-openapi';

import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { createTextSchema } from '../../http/schemas.js';
import { explorerGuard, partnerGuard } from '../../middleware/guards.js';
import { listActivities, upsertActivity } from './activities.js';
import { activityKeySchema, activityListSchema, activitySchema } from './schemas.js';

export const activityRouter = createRouter();

activityRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities',
    summary: 'List the activities',
    ...explorerGuard,
    responses: {
      200: describeJsonResponse(activityListSchema, 'All activities, in display order.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json({ items: await listActivities(c.var.dependencies.db), nextCursor: null }, 200),
);

activityRouter.openapi(
  createRoute({
    method: 'put',
    path: '/partner/activities/{key}',
    summary: 'Add an activity or change its label',
    ...partnerGuard,
    request: {
      params: z.object({ key: activityKeySchema }),
      body: describeJsonBody(z.object({ label: createTextSchema({ max: 40 }) })),
    },
    responses: { 200: describeJsonResponse(activitySchema, 'The activity.'), ...problemResponses },
  }),
  async (c) => {
    const activity = { key: c.req.valid('param').key, label: c.req.valid('json').label };
    await upsertActivity(c.var.dependencies.db, activity);
    return c.json(activity, 200);
  },
);
