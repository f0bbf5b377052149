import { compress } from 'hono/compress';
import { requestId } from 'hono/request-id';

import { createApiRouter } from './api.js';
import type { Dependencies } from './dependencies.js';
import { createRouter, type Router } from './http/router.js';
import { limitBodySize } from './middleware/bodyLimit.js';
import { handleError, handleNotFound } from './middleware/errorHandler.js';
import { createRateLimiters } from './middleware/rateLimits.js';
import { logRequest } from './middleware/requestLog.js';
import type { Realtime } from './realtime/realtime.js';

/** `entryPointRouter` holds an entry point's own middleware and routes, which precede the API's. */
export function createApp(
  dependencies: Dependencies,
  realtime: Realtime,
  entryPointRouter: Router = createRouter(),
): Router {
  const rateLimiters = createRateLimiters(dependencies.db, dependencies.rateLimits);
  const app = createRouter();
  app.use(requestId(), (c, next) => {
    c.set('dependencies', dependencies);
    c.set('realtime', realtime);
    c.set('rateLimiters', rateLimiters);
    // Phones and proxies may cache a response without this header. Tiles and photos replace it.
    c.header('Cache-Control', 'no-store');
    return next();
  });
  app.route('/', entryPointRouter);
  app.use(logRequest, limitBodySize);
  // Lists of places are the largest JSON responses, and explorers often have a weak signal.
  app.use('/places/*', compress());
  app.use('/saved', compress());
  app.route('/', createApiRouter());
  app.notFound(handleNotFound);
  app.onError(handleError);
  return app;
}
