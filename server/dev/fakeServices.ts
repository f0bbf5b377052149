import type { Database } from '../src/db/database.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import {
  type FakeCardProcessor,
  startFakeCardProcessor,
} from './cardProcessor/fakeCardProcessor.js';
import type { DevConfig } from './config.js';
import { DEV_PAYMENT_API_KEY } from './credentials.js';
import { type FakeMailServer, startFakeMailServer } from './fakeMailServer.js';

export interface FakeServices {
  processor: FakeCardProcessor;
  mailServer: FakeMailServer;
  /** The production gateways, addressed to the two fakes. */
  dependencies: Dependencies;
  stop(): Promise<void>;
}

export async function startFakeServices(config: DevConfig, db: Database): Promise<FakeServices> {
  const processorPort = config.PORT === 0 ? 0 : config.PORT + 1;
  const processor = await startFakeCardProcessor(db, config.HOST, processorPort);
  const mailServer = await startFakeMailServer();
  const serviceConfig = {
    PAYMENT_API_URL: processor.url,
    PAYMENT_API_KEY: DEV_PAYMENT_API_KEY,
    SMTP_URL: mailServer.url,
  };
  return {
    processor,
    mailServer,
    dependencies: createDependencies({ ...config, ...serviceConfig }, db),
    async stop() {
      await Promise.all([processor.stop(), mailServer.stop()]);
    },
  };
}
