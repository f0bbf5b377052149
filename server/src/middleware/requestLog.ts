import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { AppEnv } from '../http/router.js';

/** Their successful requests would outnumber all other log lines. */
const HIGH_VOLUME_ROUTES = new Set(['/health', '/partner/locations']);

/** Logs the route pattern and never the URL, whose query and tile coordinates locate the user. */
export const logRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startTime = performance.now();
  await next();
  const route = routePath(c);
  const level = HIGH_VOLUME_ROUTES.has(route) && !c.error ? 'debug' : 'info';
  const entry = {
    requestId: c.get('requestId'),
    method: c.req.method,
    route,
    status: c.res.status,
    durationMs: Math.round(performance.now() - startTime),
  };
  c.get('dependencies').logger[level](entry, 'request');
});
