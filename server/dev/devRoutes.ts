import { createRoute, z } from '@hono/zod-openapi';

import { DAY_MS } from '../src/clock.js';
import type { Dependencies } from '../src/dependencies.js';
import { describeJsonBody } from '../src/http/openApi.js';
import { createRouter, type Router } from '../src/http/router.js';
import { tripJobs } from '../src/modules/trips/jobs.js';
import type { DevClock } from './devClock.js';
import type { FakeServices } from './fakeServices.js';

const clockAdvanceSchema = z.object({
  advanceMs: z
    .int()
    .min(0)
    .max(3650 * DAY_MS),
});
const chargeOutcomeSchema = z.object({ outcome: z.enum(['decline', 'timeout']) });

/** A job skips the trips that the worker has claimed, so this also waits for their locks. */
async function processTripDeadlines(dependencies: Dependencies): Promise<void> {
  const tripsWithDeadline = dependencies.db
    .selectFrom('trips')
    .select('id')
    .where('nextDeadlineAt', 'is not', null);
  for (const job of tripJobs) {
    await job.run(dependencies);
    await tripsWithDeadline.forShare().execute();
  }
}

export function createDevRouter(clock: DevClock, { processor, mailServer }: FakeServices): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/dev/clock',
      request: { body: describeJsonBody(clockAdvanceSchema) },
      responses: { 200: { description: 'The new time, after the due trip deadlines have run.' } },
    }),
    async (c) => {
      await clock.advanceTime(c.req.valid('json').advanceMs);
      await processTripDeadlines(c.var.dependencies);
      return c.json({ now: clock.now() });
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/dev/next-charge-outcome',
      request: { body: describeJsonBody(chargeOutcomeSchema) },
      responses: { 204: { description: 'Queued.' } },
    }),
    async (c) => {
      await processor.store.enqueueChargeOutcome(c.req.valid('json').outcome);
      return c.body(null, 204);
    },
  );

  router.get('/dev/charges', async (c) =>
    c.json({ items: await processor.store.listCaptures(c.req.query('tripId')) }),
  );

  router.get('/dev/mail', (c) => c.json({ items: mailServer.listMessages(c.req.query('to')) }));
  return router;
}
