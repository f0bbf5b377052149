import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { countContiguousMessages, mergeMessages, type Message } from '../../lib/messages';

const MESSAGES_QUERY_KEY = ['messages'];

export function buildMessagesQueryKey(tripId: string): QueryKey {
  return [...MESSAGES_QUERY_KEY, tripId];
}

/** Also replaces a first request that is still in flight, which invalidation alone would reuse. */
export async function refetchMessages(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: MESSAGES_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY });
}

export function listCachedMessages(queryClient: QueryClient, tripId: string): Message[] {
  return queryClient.getQueryData<Message[]>(buildMessagesQueryKey(tripId)) ?? [];
}

/** Adds `message` to its trip's cached list, and fetches any earlier messages that are missing. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = buildMessagesQueryKey(message.tripId);
  const messages = mergeMessages(listCachedMessages(queryClient, message.tripId), [message]);
  queryClient.setQueryData(queryKey, messages);
  if (countContiguousMessages(messages) < messages.length) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
