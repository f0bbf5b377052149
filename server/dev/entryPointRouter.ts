import { cors } from 'hono/cors';

import { createRouter, type Router } from '../src/http/router.js';

/** The development routes take no token, so only pages on this machine may read them. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Mounts `routers` behind the CORS headers that the browser preview needs. */
export function createEntryPointRouter(routers: Router[]): Router {
  const entryPointRouter = createRouter();
  entryPointRouter.use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
      exposeHeaders: ['*'],
      maxAge: 3600,
    }),
  );
  for (const router of routers) {
    entryPointRouter.route('/', router);
  }
  return entryPointRouter;
}
