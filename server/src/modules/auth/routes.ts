import { createRoute } from '@hono/zod-openapi';

import {
  describeJsonBody,
  describeJsonResponse,
  describeProblem,
  problemResponses,
} from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { explorerGuard } from '../../middleware/guards.js';
import { consumeRateLimit, limitAuthRequests } from '../../middleware/rateLimits.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.js';
import {
  loginSchema,
  passwordResetConfirmationSchema,
  passwordResetSchema,
  sessionSchema,
  signUpSchema,
} from './schemas.js';
import { logInUser, revokeSession, signUpUser } from './service.js';
import { hashToken } from './tokens.js';

const sessionResponse = describeJsonResponse(sessionSchema, 'A new session.');

/** Rate limit rows outlive a deleted account, so they hold no email address. */
function createEmailKey(email: string): string {
  return hashToken(email).toString('hex');
}

export const authRouter = createRouter();

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account',
    middleware: limitAuthRequests,
    request: { body: describeJsonBody(signUpSchema) },
    responses: { 201: sessionResponse, 409: describeProblem('`email_taken`'), ...problemResponses },
  }),
  async (c) => c.json(await signUpUser(c.var.dependencies, c.req.valid('json')), 201),
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    middleware: limitAuthRequests,
    request: { body: describeJsonBody(loginSchema) },
    responses: {
      200: sessionResponse,
      401: describeProblem('`invalid_credentials`'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const credentials = c.req.valid('json');
    const { failedLogins } = c.var.rateLimiters;
    const emailKey = createEmailKey(credentials.email);
    await consumeRateLimit(failedLogins, emailKey);
    const session = await logInUser(c.var.dependencies, credentials);
    await failedLogins.delete(emailKey);
    return c.json(session, 200);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session token',
    ...explorerGuard,
    responses: { 204: { description: 'Revoked.' }, ...problemResponses },
  }),
  async (c) => {
    await revokeSession(c.var.dependencies.db, c.var.userId, c.var.tokenId);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Email a password reset code',
    middleware: limitAuthRequests,
    request: { body: describeJsonBody(passwordResetSchema) },
    responses: {
      204: { description: 'The same whether or not the account exists.' },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { email } = c.req.valid('json');
    await consumeRateLimit(c.var.rateLimiters.passwordResets, createEmailKey(email));
    await requestPasswordReset(c.var.dependencies, email);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password, revoke the other sessions and sign in',
    middleware: limitAuthRequests,
    request: { body: describeJsonBody(passwordResetConfirmationSchema) },
    responses: {
      200: sessionResponse,
      400: describeProblem('`invalid_reset_code` or `validation_failed`'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const confirmation = c.req.valid('json');
    const session = await confirmPasswordReset(c.var.dependencies, confirmation);
    await c.var.rateLimiters.failedLogins.delete(createEmailKey(confirmation.email));
    return c.json(session, 200);
  },
);
