import { v4 as createUuid } from 'uuid';
import { showToast } from '../../lib/toast';
import { getServerNow } from '../../stores/serverClockStore';
import { useChatQueue } from './useChatQueue';

/** Returns a function that queues a message, which `useMessageDelivery` then sends. */
export function useSendMessage(tripId: string): (body: string) => void {
  const queue = useChatQueue();
  return (body) => {
    const createdAt = getServerNow().toISOString();
    queue
      .addItem({ clientId: createUuid(), tripId, body, createdAt, status: 'queued' })
      .catch(() => showToast('We couldn’t save this message. Keep the app open until it’s sent.'));
  };
}
