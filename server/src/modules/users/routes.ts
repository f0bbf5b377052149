import { createRoute, z } from '@hono/zod-openapi';

import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { tierSchema, uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard, partnerGuard } from '../../middleware/guards.js';
import { readUser, updateUser } from './queries.js';
import { profileUpdateSchema, userSchema, userTierSchema } from './schemas.js';
import { deleteUser, updateProfile } from './service.js';

const userResponses = { 200: describeJsonResponse(userSchema, 'The user.'), ...problemResponses };

export const userRouter = createRouter();

userRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    ...explorerGuard,
    responses: userResponses,
  }),
  async (c) => c.json(await readUser(c.var.dependencies.db, c.var.userId), 200),
);

userRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the personal details',
    ...explorerGuard,
    request: { body: describeJsonBody(profileUpdateSchema) },
    responses: userResponses,
  }),
  async (c) =>
    c.json(await updateProfile(c.var.dependencies, c.var.userId, c.req.valid('json')), 200),
);

userRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    ...explorerGuard,
    responses: {
      204: { description: 'Deleted.' },
      409: describeProblem('A trip is active.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    await deleteUser(c.var.dependencies, c.var.userId);
    return c.body(null, 204);
  },
);

userRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/partner/users/{id}',
    summary: "Set a user's tier",
    ...partnerGuard,
    request: { params: uuidParamsSchema, body: describeJsonBody(z.object({ tier: tierSchema })) },
    responses: { 200: describeJsonResponse(userTierSchema, 'The new tier.'), ...problemResponses },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { tier } = c.req.valid('json');
    await updateUser(c.var.dependencies.db, id, { tier });
    return c.json({ id, tier }, 200);
  },
);
