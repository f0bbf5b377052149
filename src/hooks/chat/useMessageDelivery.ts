import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { postMessage, sendMessageFrame } from '../../lib/messages';
import { isMessagePending, type QueuedMessage } from '../../offline/chatQueue';
import { isSessionUser } from '../../stores/sessionStore';
import { useHasQueuedAlert } from '../emergency/useAlerts';
import { useIsSocketConnected } from '../trips/useTripSocket';
import { useApi } from '../useApi';
import { useIsOnline } from '../useIsOnline';
import { useQueueDelivery } from '../useQueue';
import { useUser } from '../useUser';
import { storeMessage } from './messageCache';
import { useChatQueue } from './useChatQueue';

/** Sends queued messages over the socket, or by request on a network that holds no socket open. */
export function useMessageDelivery(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const queue = useChatQueue();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const hasQueuedAlert = useHasQueuedAlert();

  const sender = useMemo(() => {
    async function sendItem(item: QueuedMessage): Promise<void> {
      const message = await (isConnected ? sendMessageFrame(item) : postMessage(api, item));
      // A reply that arrives after sign-out must not write the erased data again.
      if (!isSessionUser(userId)) {
        return;
      }
      if (message) {
        storeMessage(queryClient, message);
        await queue.removeItem(item.clientId);
      } else {
        await queue.updateItem(item.clientId, { status: 'refused' });
      }
    }
    return { isPending: isMessagePending, sendItem };
  }, [api, queryClient, queue, userId, isConnected]);

  useQueueDelivery(queue, isOnline && !hasQueuedAlert ? sender : null);
}
