import { DEV_PARTNER_API_KEY } from '../../server/dev/credentials.ts';

/** Calls one test's server as the guide's tools, as the operator or as an explorer. */
export class TestServer {
  constructor(readonly url: string) {}

  async request(method: string, path: string, { body = undefined, token = '' } = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  requestAsPartner(method: string, path: string, body?: object) {
    return this.request(method, `/partner${path}`, { body, token: DEV_PARTNER_API_KEY });
  }

  /** Moves the server's clock and returns its new time. */
  async advanceClock(advanceMs: number) {
    const { now } = await this.request('POST', '/dev/clock', { body: { advanceMs } });
    return new Date(now);
  }
}
