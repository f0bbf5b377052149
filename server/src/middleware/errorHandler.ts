import { STATUS_CODES } from 'node:http';

import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isTransientDatabaseError } from '../db/transientErrors.js';
import { PaymentGatewayError } from '../gateways/paymentGateway.js';
import { ProblemError } from '../http/problem.js';
import type { AppEnv } from '../http/router.js';

function convertToProblem(error: Error): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (error instanceof HTTPException) {
    return new ProblemError(error.status, 'malformed_request', error.message);
  }
  if (error instanceof PaymentGatewayError) {
    return new ProblemError(503, 'processor_unavailable', 'the card processor did not reply', {
      userMessage: 'We couldn’t reach our card processor. Try again in a moment.',
    });
  }
  if (isTransientDatabaseError(error)) {
    return new ProblemError(503, 'database_unavailable', 'the database is unavailable', {
      userMessage: 'Trailhail is briefly unavailable. Try again in a moment.',
    });
  }
  return new ProblemError(500, 'internal_error', 'unexpected server error');
}

function sendProblem(c: Context<AppEnv>, problem: ProblemError): Response {
  const { status, code, message: detail, extensions } = problem;
  if (extensions.retryAfterSeconds !== undefined) {
    c.header('Retry-After', String(extensions.retryAfterSeconds));
  }
  const { requestId } = c.var;
  const document = { title: STATUS_CODES[status], status, code, detail, requestId };
  return c.json({ ...extensions, ...document }, status, {
    'Content-Type': 'application/problem+json',
  });
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const problem = convertToProblem(error);
  if (problem.status >= 500) {
    c.var.dependencies.logger.error({ err: error, requestId: c.var.requestId }, 'request failed');
  }
  return sendProblem(c, problem);
}

export function handleNotFound(c: Context<AppEnv>): Response {
  return sendProblem(c, new ProblemError(404, 'route_not_found', 'no route matches the request'));
}
