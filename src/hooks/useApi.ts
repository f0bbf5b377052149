import { useMemo } from 'react';
import { createApiClient, type ApiClient } from '../lib/apiClient';
import { useServices } from '../services/appServices';
import { expireSession, getSessionToken } from '../stores/sessionStore';

export function useApi(): ApiClient {
  const { apiUrl, network } = useServices();
  return useMemo(
    () =>
      createApiClient({
        apiUrl,
        network,
        getToken: getSessionToken,
        onTokenRefused: expireSession,
      }),
    [apiUrl, network],
  );
}
