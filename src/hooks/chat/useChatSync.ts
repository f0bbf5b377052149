import { useQueries, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { Message } from '../../lib/messages';
import { useChatStore } from '../../stores/chatStore';
import { SECOND_MS } from '../../utils/duration';
import { useActiveTrip } from '../trips/useActiveTrip';
import { useConnectListener, useFrameListener, useIsSocketConnected } from '../trips/useTripSocket';
import { useApi } from '../useApi';
import { useStorePersistence } from '../useStorePersistence';
import { refetchMessages, storeMessage } from './messageCache';
import { useMessageDelivery } from './useMessageDelivery';
import { buildMessagesQueryOptions } from './useMessages';

const MESSAGE_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Loads the active trip's messages, and polls them while the socket cannot keep them current. */
function useActiveTripMessages(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isConnected = useIsSocketConnected();
  const activeTrip = useActiveTrip();
  const query: UseQueryOptions<Message[]> | null = activeTrip && {
    ...buildMessagesQueryOptions(api, queryClient, activeTrip.id),
    refetchInterval: ({ state }) =>
      isConnected && !state.error ? false : MESSAGE_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  };
  const queries = query ? [query] : [];
  useQueries({ queries });
}

/** Keeps the cached messages current and sends the queued ones. Mount it once. */
export function useChatSync(): void {
  const queryClient = useQueryClient();

  useStorePersistence(useChatStore, 'chat');
  useActiveTripMessages();
  useMessageDelivery();
  useConnectListener(() => refetchMessages(queryClient));
  useFrameListener((frame) => {
    if (frame.type === 'chat.message') {
      storeMessage(queryClient, frame.message);
    }
  });
}
