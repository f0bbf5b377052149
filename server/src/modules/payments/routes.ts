import { createRoute } from '@hono/zod-openapi';

import { describeJsonResponse, describeProblem, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard } from '../../middleware/guards.js';
import { readUser } from '../users/queries.js';
import { userSchema } from '../users/schemas.js';
import { confirmCardSetup, createCardSetup } from './cardSetup.js';
import { cardSetupSchema } from './schemas.js';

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
