import { finished } from 'node:stream/promises';

import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';

import type { Database } from '../../src/db/database.js';
import { chargeRequestSchema } from '../../src/gateways/paymentGateway.js';
import { type RunningServer, startHttpServer } from '../../src/http/httpServer.js';
import { DEV_PAYMENT_API_KEY } from '../credentials.js';
import { createDevTables } from '../devTables.js';
import { createFormRouter, RETURN_PATH } from './formRoutes.js';
import { ProcessorStore } from './processorStore.js';

export interface FakeCardProcessor extends RunningServer {
  store: ProcessorStore;
}

function createContractRouter(store: ProcessorStore): Hono<{ Bindings: HttpBindings }> {
  const router = new Hono<{ Bindings: HttpBindings }>();
  router.use(bearerAuth({ token: DEV_PAYMENT_API_KEY }));

  router.post('/card-setups', async (c) => {
    const id = await store.createCardSetup();
    const { origin } = new URL(c.req.url);
    return c.json({ id, formUrl: `${origin}/forms/${id}`, returnUrl: origin + RETURN_PATH }, 201);
  });

  router.post('/card-setups/:id/confirm', async (c) => {
    const result = await store.findCardSetupResult(c.req.param('id'));
    return result ? c.json(result) : c.notFound();
  });

  router.post('/charges', async (c) => {
    const request = chargeRequestSchema.parse(await c.req.json());
    if ((await store.recordCharge(request)) === 'timeout') {
      // `finished` rejects when the client times out and closes the connection.
      await finished(c.env.outgoing).catch(() => undefined);
      return c.body(null, 504);
    }
    return c.json(await store.findChargeResult(request.idempotencyKey));
  });

  router.get('/charges/:idempotencyKey', async (c) => {
    const result = await store.findChargeResult(c.req.param('idempotencyKey'));
    return result ? c.json(result) : c.notFound();
  });

  router.delete('/payment-methods/:id', async (c) => {
    await store.detachCard(c.req.param('id'));
    return c.body(null, 204);
  });
  return router;
}

/** Serves the processor contract of docs/payments.md and its hosted form. */
export async function startFakeCardProcessor(
  db: Database,
  hostname = '127.0.0.1',
  port = 0,
): Promise<FakeCardProcessor> {
  const store = new ProcessorStore(await createDevTables(db));
  const app = new Hono()
    .route('/', createFormRouter(store))
    .route('/', createContractRouter(store));
  return { ...(await startHttpServer({ fetch: app.fetch, hostname, port })), store };
}
