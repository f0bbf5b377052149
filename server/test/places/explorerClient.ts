import type { Place } from '../../src/modules/places/schemas.js';
import type { TestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';

type QueryParams = Record<string, string | number | string[] | undefined>;

/** Signs in a new user and returns request functions that carry the user's token. */
export async function createExplorerClient(app: TestApp) {
  const { id: userId, token } = await createUserFixture(app);

  function get(path: string, params: QueryParams = {}) {
    const entries = Object.entries(params).flatMap(([name, values = []]) =>
      [values].flat().map((value): [string, string] => [name, String(value)]),
    );
    return app.request('GET', `${path}?${new URLSearchParams(entries)}`, { token });
  }

  return {
    userId,
    get,
    request: (method: string, path: string) => app.request(method, path, { token }),
    async listNames(path: string, params?: QueryParams): Promise<string[]> {
      const { body } = await get(path, params);
      return body.items.map((item: Place) => item.name);
    },
  };
}
