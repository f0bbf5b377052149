import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '../utils/duration';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request has already waited 8 s when it fails, so the explorer decides whether to retry.
      queries: { staleTime: 30 * SECOND_MS, retry: false },
      // The default would hold an offline mutation and send it unannounced, possibly hours later.
      mutations: { networkMode: 'always' },
    },
  });
}
