import { createRoute } from '@hono/zod-openapi';

import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { emergencyGuard, partnerGuard } from '../../middleware/guards.js';
import { parseAlertInput } from './alertInput.js';
import { listUnacknowledgedAlerts } from './queries.js';
import { alertInputSchema, alertListQuerySchema, alertListSchema, alertSchema } from './schemas.js';
import { acknowledgeAlert, getAlert, recordAlert } from './service.js';

const alertResponses = {
  200: describeJsonResponse(alertSchema, 'The alert in its current state.'),
  ...problemResponses,
};

export const emergencyRouter = createRouter();

// Registered in two steps, because `openapi()` would add a validator that rejects an invalid body.
emergencyRouter.openAPIRegistry.registerPath({
  method: 'post',
  path: '/emergency',
  summary: 'Raise an emergency alert',
  description:
    'An invalid field is discarded and the alert is kept. Repeating a clientId returns the ' +
    "alert's current state, and updates its position when locatedAt is newer.",
  security: emergencyGuard.security,
  request: { body: describeJsonBody(alertInputSchema) },
  responses: alertResponses,
});
emergencyRouter.post('/emergency', ...emergencyGuard.middleware, async (c) => {
  const { dependencies, userId } = c.var;
  const input = parseAlertInput(await c.req.text(), dependencies.clock.now());
  return c.json(await recordAlert(dependencies, userId, input), 200);
});

emergencyRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/emergency-alerts',
    summary: 'List the unacknowledged alerts, oldest first',
    ...partnerGuard,
    request: { query: alertListQuerySchema },
    responses: { 200: describeJsonResponse(alertListSchema, 'One page.'), ...problemResponses },
  }),
  async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await listUnacknowledgedAlerts(c.var.dependencies.db, cursor), 200);
  },
);

emergencyRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/emergency-alerts/{id}',
    summary: 'Get an alert, also after its acknowledgment',
    ...partnerGuard,
    request: { params: uuidParamsSchema },
    responses: alertResponses,
  }),
  async (c) => c.json(await getAlert(c.var.dependencies.db, c.req.valid('param').id), 200),
);

emergencyRouter.openapi(
  createRoute({
    method: 'post',
    path: '/partner/emergency-alerts/{id}/acknowledge',
    summary: 'Acknowledge an alert',
    ...partnerGuard,
    request: { params: uuidParamsSchema },
    responses: alertResponses,
  }),
  async (c) => c.json(await acknowledgeAlert(c.var.dependencies, c.req.valid('param').id), 200),
);
