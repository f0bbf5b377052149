import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../lib/apiClient';
import {
  countContiguousMessages,
  fetchMessages,
  mergeMessages,
  type Message,
} from '../../lib/messages';
import { buildPersistedListOptions } from '../../offline/queryPersistence';
import { useApi } from '../useApi';
import { buildMessagesQueryKey, listCachedMessages } from './messageCache';

/** This many messages of the maximum length fit in the stored cache, with room for the trips. */
const MAX_PERSISTED_MESSAGE_COUNT = 200;

export function buildMessagesQueryOptions(
  api: ApiClient,
  queryClient: QueryClient,
  tripId: string,
): UseQueryOptions<Message[]> {
  return {
    ...buildPersistedListOptions(MAX_PERSISTED_MESSAGE_COUNT),
    queryKey: buildMessagesQueryKey(tripId),
    staleTime: 0,
    async queryFn() {
      const afterSequence = countContiguousMessages(listCachedMessages(queryClient, tripId));
      const fetchedMessages = await fetchMessages(api, tripId, afterSequence);
      // The cache is read again because frames can arrive during the request.
      return mergeMessages(listCachedMessages(queryClient, tripId), fetchedMessages);
    },
  };
}

/** Returns a trip's stored messages, oldest first. A refetch requests only the missing ones. */
export function useMessages(
  tripId: string,
  { isCacheOnly = false } = {},
): UseQueryResult<Message[]> {
  const options = buildMessagesQueryOptions(useApi(), useQueryClient(), tripId);
  return useQuery({ ...options, enabled: !isCacheOnly });
}
