import { createRoute, z } from '@hono/zod-openapi';

import { describeJsonResponse, problemResponses } from './openApi.js';
import { createRouter } from './router.js';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

export const healthRouter = createRouter();

healthRouter.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the instance can use its database',
    responses: { 200: describeJsonResponse(healthSchema, 'Ready.'), ...problemResponses },
  }),
  async (c) => {
    await c.var.dependencies.db.selectFrom('users').select('id').limit(0).execute();
    return c.json({ status: 'ok' } as const, 200);
  },
);
