import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies.js';
import type { RateLimiters } from '../middleware/rateLimits.js';
import type { Realtime } from '../realtime/realtime.js';
import { createValidationError, listFieldErrors } from './problem.js';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    realtime: Realtime;
    rateLimiters: RateLimiters;
    requestId: string;
  };
}

export type Router = OpenAPIHono<AppEnv>;

/** Creates a router whose routes answer invalid input with a 400 that names each field. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) {
        const rootName = result.target === 'json' ? 'body' : result.target;
        throw createValidationError(listFieldErrors(result.error, rootName));
      }
    },
  });
}
