import { isMessagePending } from '../../offline/chatQueue';
import { useQueueItems } from '../useQueue';
import { useChatQueue } from './useChatQueue';

export function useUnsentMessageCount(): number {
  return useQueueItems(useChatQueue()).filter(isMessagePending).length;
}
