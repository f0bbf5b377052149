import { useChatStore } from '../../stores/chatStore';
import { useMessages } from './useMessages';

/** Counts the guide's messages that this phone has received and the explorer has not seen. */
export function useUnreadCount(tripId: string): number {
  const { data: messages = [] } = useMessages(tripId, { isCacheOnly: true });
  const readSequence = useChatStore((state) => state.readSequencesByTripId[tripId] ?? 0);
  return messages.filter(
    ({ senderRole, sequence }) => senderRole === 'guide' && sequence > readSequence,
  ).length;
}
