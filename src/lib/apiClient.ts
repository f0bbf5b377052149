import createClient, { type Client } from 'openapi-fetch';
import type { NetworkService } from '../services/network';
import { SECOND_MS } from '../utils/duration';
import { ApiError, NetworkError } from './apiErrors';
import type { paths } from './generated/api';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  network: Pick<NetworkService, 'fetch'>;
  getToken(): string | null;
  /** Called when the server refuses the token that `getToken` currently returns. */
  onTokenRefused(): void;
  timeoutMs?: number;
}

async function fetchWithTimeout(
  network: ApiClientOptions['network'],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) {
    abortRequest();
  }
  try {
    // React Native resolves `fetch` only after the whole body, so the timeout covers the body.
    return await network.fetch(request, { signal: controller.signal });
  } catch (error) {
    throw new NetworkError(`${request.method} request received no response: ${String(error)}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createApiClient({
  apiUrl,
  network,
  getToken,
  onTokenRefused,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = request.headers.has('Authorization') ? null : getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await fetchWithTimeout(network, request, timeoutMs);
    if (response.status === 401 && token && token === getToken()) {
      onTokenRefused();
    }
    return response;
  }
  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** Resolves with the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Data>(
  pendingResult: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await pendingResult;
  if (!response.ok) {
    throw new ApiError(response.status, typeof error === 'object' ? { ...error } : {});
  }
  return data as Data;
}
