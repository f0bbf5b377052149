import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';

import { createRouter } from '../../src/http/router.js';

const URL_PREFIX = '/dev/sample';

export const sampleImageRouter = createRouter();

sampleImageRouter.get(
  `${URL_PREFIX}/*`,
  serveStatic({
    root: join(import.meta.dirname, 'images'),
    rewriteRequestPath: (path) => path.slice(URL_PREFIX.length),
  }),
);
