import type { Dependencies } from '../../src/dependencies.js';
import { createRouter, type Router } from '../../src/http/router.js';

export interface GuideSimulator {
  /** The /dev/simulator routes, mounted at the root. */
  router: Router;
  start(apiUrl: string): Promise<void>;
  stop(): Promise<void>;
}

export function createGuideSimulator(
  _dependencies: Pick<Dependencies, 'clock' | 'logger' | 'partnerApiKey'>,
): GuideSimulator {
  return { router: createRouter(), async start() {}, async stop() {} };
}
