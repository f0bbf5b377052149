import { STATUS_CODES } from 'node:http';

import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { ProblemError } from '../http/problem.js';
import type { AppEnv } from '../http/router.js';

function sendProblem(c: Context<AppEnv>, problem: ProblemError): Response {
  const { status, code, message: detail, extensions } = problem;
  return c.json(
    {
      title: STATUS_CODES[status],
      status,
      code,
      detail,
      ...extensions,
      requestId: c.get('requestId'),
    },
    status,
    { 'Content-Type': 'application/problem+json' },
  );
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  if (error instanceof ProblemError) {
    return sendProblem(c, error);
  }
  if (error instanceof HTTPException) {
    return sendProblem(c, new ProblemError(error.status, 'malformed_request', error.message));
  }
  c.var.dependencies.logger.error({ err: error, requestId: c.var.requestId }, 'request failed');
  return sendProblem(c, new ProblemError(500, 'internal_error', 'unexpected server error'));
}

export function handleNotFound(c: Context<AppEnv>): Response {
  return sendProblem(c, new ProblemError(404, 'route_not_found', 'no route matches the request'));
}
