import { SECOND_MS } from '../../src/clock.js';
import type { Page } from '../../src/http/pagination.js';
import { ProblemError } from '../../src/http/problem.js';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface PartnerClient {
  /** Throws the server's problem document as a `ProblemError`. */
  send<Result>(method: 'GET' | 'POST', path: string, body?: unknown): Promise<Result>;
  /** Reads every page of a list. */
  list<Item>(path: string): Promise<Item[]>;
}

/** Creates a client whose paths are relative to /partner. */
export function createPartnerClient(apiUrl: string, partnerApiKey: string): PartnerClient {
  async function send<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(`${apiUrl}/partner${path}`, {
      method,
      headers: { Authorization: `Bearer ${partnerApiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const result = JSON.parse((await response.text()) || 'null');
    if (!response.ok) {
      throw new ProblemError(result.status, result.code, result.detail);
    }
    return result;
  }

  async function list<Item>(path: string, cursor?: string): Promise<Item[]> {
    const page = await send<Page<Item>>('GET', cursor ? `${path}?cursor=${cursor}` : path);
    const laterItems = page.nextCursor ? await list<Item>(path, page.nextCursor) : [];
    return [...page.items, ...laterItems];
  }

  return { send, list };
}
