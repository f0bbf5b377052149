import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../src/dependencies.js';
import { describeJsonBody, describeJsonResponse } from '../../src/http/openApi.js';
import { ProblemError } from '../../src/http/problem.js';
import { createRouter, type Router } from '../../src/http/router.js';
import { uuidSchema } from '../../src/http/schemas.js';
import { partnerTripSchema } from '../../src/modules/trips/schemas.js';
import { startWorker, type Worker } from '../../src/worker.js';
import { createPartnerClient } from './partnerClient.js';
import { Simulation } from './simulation.js';

const STEP_INTERVAL_MS = 500;

interface GuideSimulator {
  /** The /dev/simulator routes, mounted at the root. */
  router: Router;
  /** With `mode` off, guides act only on POST /dev/simulator/advance-trip. */
  start(apiUrl: string, mode?: 'on' | 'off'): void;
  stop(): Promise<void>;
}

function createSimulatorRouter(getSimulation: () => Simulation): Router {
  const router = createRouter();
  router.post('/dev/simulator/pause', (c) => {
    getSimulation().isPaused = true;
    return c.json({ isPaused: true });
  });
  router.post('/dev/simulator/resume', (c) => {
    getSimulation().isPaused = false;
    return c.json({ isPaused: false });
  });
  router.openapi(
    createRoute({
      method: 'post',
      path: '/dev/simulator/advance-trip',
      request: { body: describeJsonBody(z.object({ tripId: uuidSchema })) },
      responses: { 200: describeJsonResponse(partnerTripSchema, 'The trip in its next status.') },
    }),
    async (c) => c.json(await getSimulation().advanceTrip(c.req.valid('json').tripId), 200),
  );
  return router;
}

export function createGuideSimulator(dependencies: Dependencies): GuideSimulator {
  let simulation: Simulation | undefined;
  let worker: Worker | undefined;

  function getSimulation(): Simulation {
    if (!simulation) {
      throw new ProblemError(503, 'simulator_not_started', 'the sample data is still loading');
    }
    return simulation;
  }

  return {
    router: createSimulatorRouter(getSimulation),
    start(apiUrl, mode = 'on') {
      simulation = new Simulation(
        createPartnerClient(apiUrl, dependencies.partnerApiKey),
        dependencies.clock,
      );
      if (mode === 'on') {
        const run = (): Promise<void> => getSimulation().runStep();
        worker = startWorker(
          [{ name: 'guide-simulator', intervalMs: STEP_INTERVAL_MS, run }],
          dependencies,
        );
      }
    },
    async stop() {
      await worker?.stop();
    },
  };
}
