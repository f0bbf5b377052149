import { useMemo } from 'react';
import type { Message } from '../../lib/messages';
import type { QueuedMessage } from '../../offline/chatQueue';
import { useQueueItems } from '../useQueue';
import { useChatQueue } from './useChatQueue';

/** A stored or queued message. */
export interface ChatEntry extends Pick<Message, 'clientId' | 'senderRole' | 'body' | 'sentAt'> {
  status: 'sent' | QueuedMessage['status'];
}

function buildChatEntries(messages: Message[], queuedMessages: QueuedMessage[]): ChatEntry[] {
  const storedEntries = messages.map((message): ChatEntry => ({ ...message, status: 'sent' }));
  // A message whose acknowledgment was lost is both stored and queued.
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const queuedEntries = queuedMessages
    .filter(({ clientId }) => !storedClientIds.has(clientId))
    .map((item): ChatEntry => ({ ...item, senderRole: 'explorer', sentAt: item.createdAt }));
  return [...storedEntries, ...queuedEntries].reverse();
}

/** Returns the trip's queued messages and the stored `messages`, newest first. */
export function useChatEntries(tripId: string, messages: Message[] | undefined): ChatEntry[] {
  const queueItems = useQueueItems(useChatQueue());
  return useMemo(() => {
    const queuedMessages = queueItems.filter((item) => item.tripId === tripId);
    return buildChatEntries(messages ?? [], queuedMessages);
  }, [tripId, messages, queueItems]);
}
