import { useMemo } from 'react';
import { createApiClient, type ApiClient } from '../lib/apiClient';
import { useServices } from '../services/appServices';
import { expireSession, getSessionToken } from '../stores/sessionStore';

/** `timeoutMs` replaces the default timeout, for file transfers. */
export function useApi(timeoutMs?: number): ApiClient {
  const { apiUrl, network } = useServices();
  return useMemo(
    () =>
      createApiClient({
        apiUrl,
        network,
        getToken: getSessionToken,
        onTokenRefused: expireSession,
        timeoutMs,
      }),
    [apiUrl, network, timeoutMs],
  );
}
