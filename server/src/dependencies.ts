import type { Logger } from 'pino';

import type { Clock } from './clock.js';
import type { Database } from './db/database.js';
import type { PushGateway } from './gateways/pushGateway.js';

/** Everything that an entry point hands to the routes and the jobs. */
export interface Dependencies {
  db: Database;
  /** For connections that cannot come from the pool, such as LISTEN. */
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  partnerApiKey: string;
  pushGateway?: PushGateway;
}
