import { getChatQueue, type ChatQueue } from '../../offline/chatQueue';
import { useServices } from '../../services/appServices';
import { useUser } from '../useUser';

export function useChatQueue(): ChatQueue {
  return getChatQueue(useServices().storage, useUser().id);
}
