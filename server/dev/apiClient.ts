import { SECOND_MS } from '../src/clock.js';
import { ProblemError } from '../src/http/problem.js';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface ApiClient {
  /** Throws the server's problem document as a `ProblemError`. */
  send<Result>(method: string, path: string, body?: unknown): Promise<Result>;
}

export function createApiClient(baseUrl: string, token = ''): ApiClient {
  return {
    async send<Result>(method: string, path: string, body?: unknown): Promise<Result> {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const result = JSON.parse((await response.text()) || 'null');
      if (!response.ok) {
        throw new ProblemError(result.status, result.code, `${method} ${path}: ${result.detail}`);
      }
      return result;
    },
  };
}
