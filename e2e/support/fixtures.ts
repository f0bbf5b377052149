import { test as baseTest, expect } from '@playwright/test';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
} from '../../server/dev/databaseAdmin.ts';
import { Phone } from './Phone.ts';
import { ScreenCapturer } from './ScreenCapturer.ts';
import { createDatabaseUrl, startServerProcess } from './serverProcess.ts';
import { TestServer } from './TestServer.ts';

interface Fixtures {
  hasSimulator: boolean;
  server: TestServer;
  phone: Phone;
  screens: ScreenCapturer;
}

/** Each test gets its own server, clock and copy of the sample data, and a freshly installed app. */
export const test = baseTest.extend<Fixtures>({
  hasSimulator: [false, { option: true }],

  async server({ hasSimulator }, provide) {
    const databaseUrl = createDatabaseUrl();
    await createDatabaseIfAbsent(
      databaseUrl,
      getDatabaseName(process.env.E2E_TEMPLATE_DATABASE_URL),
    );
    const serverProcess = await startServerProcess({ databaseUrl, hasSimulator });
    await provide(new TestServer(serverProcess.url));
    await serverProcess.stop();
    await dropDatabase(databaseUrl);
  },

  async phone({ server, page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const phone = new Phone(page, server);
    await phone.launchApp();
    await provide(phone);
    expect(uncaughtErrors).toEqual([]);
  },

  async screens({ page, phone }, provide) {
    await provide(new ScreenCapturer(page, phone));
  },
});

export { expect };
