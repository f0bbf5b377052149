import { randomBytes } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createApiRouter } from '../../src/api.js';
import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';
import {
  documentedOperations,
  httpOperations,
  listOperationCases,
  type Operation,
} from './operations.js';
import { createOperationScenario } from './operationScenario.js';

const app = await setUpTestApp();
const otherUser = await createUserFixture(app);

const TOKEN_BY_KIND = {
  'absent token': undefined,
  'unknown token': randomBytes(32).toString('base64url'),
  sessionToken: otherUser.token,
  emergencyToken: otherUser.emergencyToken,
  partnerApiKey: app.dependencies.partnerApiKey,
};

function isExplorerOperation({ securitySchemes }: Operation) {
  return securitySchemes.includes('sessionToken');
}

/** Guides and places belong to no user, and an alert is accepted whatever trip it names. */
function isOwnedResourceOperation({ path, fields }: Operation) {
  const hasResourceId = fields.some(({ name }) => name === 'id' || name === 'tripId');
  return hasResourceId && !/^\/(guides|places|emergency)/.test(path);
}

it('documents every mounted route', () => {
  const mountedNames = createApiRouter().routes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );

  expect(new Set(mountedNames)).toEqual(new Set(documentedOperations.map(({ name }) => name)));
});

it('requires a token everywhere but health, sign-in and tiles', () => {
  const publicOperations = httpOperations.filter(
    ({ securitySchemes }) => securitySchemes.length === 0,
  );

  expect(publicOperations.map(({ name }) => name)).toEqual([
    'GET /health',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'GET /tiles/{z}/{x}/{y}',
  ]);
});

it.each([
  ['partnerApiKey', /^\/partner\//],
  ['emergencyToken', /^\/emergency$/],
])('accepts the %s exactly on paths that match %s', (scheme, pathPattern) => {
  expect(httpOperations.filter(({ securitySchemes }) => securitySchemes.includes(scheme))).toEqual(
    httpOperations.filter(({ path }) => pathPattern.test(path)),
  );
});

describe.each(listOperationCases(({ securitySchemes }) => securitySchemes.length > 0))(
  '%s',
  (_name, operation) => {
    const refusedTokens = Object.entries(TOKEN_BY_KIND).filter(
      ([kind]) => !operation.securitySchemes.includes(kind),
    );
    let scenario: Awaited<ReturnType<typeof createOperationScenario>>;

    beforeAll(async () => {
      scenario = await createOperationScenario(app, operation);
    });

    it.each(refusedTokens)('returns 401 for the %s', async (_kind, token) => {
      expect((await scenario.sendRequest(token)).status).toBe(401);
    });

    if (isExplorerOperation(operation) && isOwnedResourceOperation(operation)) {
      it("returns 404 for another user's token", async () => {
        expect((await scenario.sendRequest(otherUser.token)).status).toBe(404);
      });
    } else if (isExplorerOperation(operation)) {
      it('reveals neither the user nor the trip to another user', async () => {
        const { token } = await createUserFixture(app);

        const responseText = JSON.stringify((await scenario.sendRequest(token)).body);

        expect(responseText).not.toContain(scenario.trip.user.id);
        expect(responseText).not.toContain(scenario.trip.id);
      });
    }

    it('succeeds with the right token', async () => {
      const response = await scenario.sendRequest(scenario.validToken);

      expect(response.status, response.body.detail).toBeLessThan(300);
    });
  },
);
