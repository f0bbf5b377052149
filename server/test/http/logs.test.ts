import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { TEST_PASSWORD } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';
import { listOperationCases } from './operations.js';
import { createOperationScenario } from './operationScenario.js';

const PHONE = '7195550142';

let logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const app = await setUpTestApp({ logger });

beforeEach(() => {
  logLines = [];
});

it('logs a request as JSON with its ID and route pattern', async () => {
  const { token } = await createUserFixture(app);

  const response = await app.request('GET', '/places/404?lat=37.7&lon=-105.5', { token });

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { requestId: response.headers.get('X-Request-Id'), route: '/places/:id', status: 404 },
  ]);
});

it.each(listOperationCases(({ fields }) => fields.length > 0))(
  'logs no token, password, message or position for %s',
  async (_name, operation) => {
    const { trip, validToken, validValues, sendRequest } = await createOperationScenario(
      app,
      operation,
    );

    await sendRequest(validToken);

    for (const value of [
      validToken,
      TEST_PASSWORD,
      trip.user.phone,
      validValues.body,
      validValues.lon,
    ]) {
      expect(logLines.join()).not.toContain(String(value));
    }
  },
);

it.each([
  ['detail', sql`INSERT INTO users (phone) VALUES (${PHONE})`],
  ['message', sql`SELECT ${PHONE}::uuid`],
])('omits the value that a database error quotes in its %s', async (_field, statement) => {
  const error = await statement.execute(app.db).catch((rejection: unknown) => rejection);

  logger.error({ err: error });

  expect(logLines.join()).toContain('DatabaseError');
  expect(logLines.join()).not.toContain(PHONE);
});
