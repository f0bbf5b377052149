import type { Page } from '../../src/http/pagination.js';
import { type ApiClient, createApiClient } from '../apiClient.js';

export interface PartnerClient extends ApiClient {
  /** Reads every page of a list. */
  list<Item>(path: string): Promise<Item[]>;
}

/** Creates a client whose paths are relative to /partner. */
export function createPartnerClient(apiUrl: string, partnerApiKey: string): PartnerClient {
  const { send } = createApiClient(`${apiUrl}/partner`, partnerApiKey);

  async function list<Item>(path: string, cursor?: string): Promise<Item[]> {
    const page = await send<Page<Item>>('GET', cursor ? `${path}?cursor=${cursor}` : path);
    const laterItems = page.nextCursor ? await list<Item>(path, page.nextCursor) : [];
    return [...page.items, ...laterItems];
  }

  return { send, list };
}
