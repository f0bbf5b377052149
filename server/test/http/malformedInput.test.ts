import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { setUpTestApp } from '../support/testApp.js';
import { createMalformedArbitrary } from './malformedValues.js';
import { listOperationCases } from './operations.js';
import { createOperationScenario } from './operationScenario.js';

const SEED = 20270109;
const RUN_COUNT_PER_FIELD = 30;

/** Every field gets these, whatever the seed. */
const REQUIRED_EXAMPLES = ['a\0b', 'a\ud800', 2 ** 31, 1e308, 5e-324, '2027-02-30T00:00:00Z'];

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', '{"truncated":'],
  ['application/json', 'null'],
  ['application/json', '['.repeat(10_000) + ']'.repeat(10_000)],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\ntruncated'],
  ['text/plain', 'text'],
] as const;

const app = await setUpTestApp();

describe.each(listOperationCases(({ fields }) => fields.length > 0))('%s', (_name, operation) => {
  it.each(operation.fields.map(({ name }) => name))(
    'never returns 5xx for a malformed %s',
    async (fieldName) => {
      let scenario = await createOperationScenario(app, operation);
      const arbitrary = createMalformedArbitrary(fieldName, scenario.validValues[fieldName]);

      const property = fc.asyncProperty(arbitrary, async (value) => {
        let response = await scenario.sendRequest(scenario.validToken, { [fieldName]: value });
        // An earlier value was accepted, and the resulting conflict would hide this one's effect.
        if (response.status === 409) {
          scenario = await createOperationScenario(app, operation);
          response = await scenario.sendRequest(scenario.validToken, { [fieldName]: value });
        }
        expect(response.status).toBeLessThan(500);
      });

      await fc.assert(property, {
        seed: SEED,
        numRuns: RUN_COUNT_PER_FIELD,
        examples: REQUIRED_EXAMPLES.map((value) => [value]),
      });
    },
  );

  if (operation.mediaType) {
    it('never returns 5xx for a malformed body', async () => {
      const { validPath, validToken } = await createOperationScenario(app, operation);

      for (const [contentType, body] of MALFORMED_BODIES) {
        const headers = { Authorization: `Bearer ${validToken}`, 'Content-Type': contentType };
        const response = await fetch(app.url + validPath, {
          method: operation.method,
          headers,
          body,
        });

        expect(response.status, await response.text()).toBeLessThan(500);
      }
    });
  }
});
