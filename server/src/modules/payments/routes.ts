import { createRoute } from '@hono/zod-openapi';

import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard } from '../../middleware/guards.js';
import { tripSchema } from '../trips/schemas.js';
import { loadTrip } from '../trips/views.js';
import { readUser } from '../users/queries.js';
import { userSchema } from '../users/schemas.js';
import { confirmCardSetup, createCardSetup } from './cardSetup.js';
import { cardSetupSchema, tipRequestSchema } from './schemas.js';
import { addTip } from './tips.js';

export const paymentRouter = createRouter();

paymentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/me/card-setups',
    summary: 'Open a hosted card form',
    ...explorerGuard,
    responses: { 201: describeJsonResponse(cardSetupSchema, 'The form.'), ...problemResponses },
  }),
  async (c) => c.json(await createCardSetup(c.var.dependencies, c.var.userId), 201),
);

paymentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/me/card-setups/{id}/confirm',
    summary: 'Save the submitted card and retry the unpaid charges',
    ...explorerGuard,
    request: { params: uuidParamsSchema },
    responses: {
      200: describeJsonResponse(userSchema, 'The user with the new card.'),
      402: describeProblem("`card_declined`, with the processor's message."),
      409: describeProblem('`card_setup_incomplete`'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, userId } = c.var;
    await confirmCardSetup(dependencies, userId, c.req.valid('param').id);
    return c.json(await readUser(dependencies.db, userId), 200);
  },
);

paymentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips/{id}/tip',
    summary: 'Tip the guide of a completed trip',
    ...explorerGuard,
    request: { params: uuidParamsSchema, body: describeJsonBody(tipRequestSchema) },
    responses: {
      200: describeJsonResponse(tripSchema, 'The trip, whose `tipStatus` starts as pending.'),
      409: describeProblem('`trip_not_completed`, `tip_deadline_passed` or `already_tipped`'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, userId } = c.var;
    const trip = await addTip(dependencies, userId, c.req.valid('param').id, c.req.valid('json'));
    return c.json(await loadTrip(dependencies.db, trip, dependencies.clock.now()), 200);
  },
);
