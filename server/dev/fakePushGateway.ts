import type { PushGateway } from '../src/gateways/pushGateway.js';
import { createRouter } from '../src/http/router.js';

export class FakePushGateway implements PushGateway {
  /** Development routes, mounted at the root. */
  readonly router = createRouter();

  async send(): Promise<void> {}
}
