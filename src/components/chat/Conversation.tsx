import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useChatEntries } from '../../hooks/chat/useChatEntries';
import { useMarkAsRead } from '../../hooks/chat/useMarkAsRead';
import { useMessages } from '../../hooks/chat/useMessages';
import type { Trip } from '../../lib/trips';
import { getGivenName, isTripEnded } from '../../lib/tripStatus';
import { createStyleHook } from '../../styles/theme';
import { QueryBoundary } from '../common/QueryBoundary';
import { StateMessage } from '../common/StateMessage';
import { ChatNotice } from './ChatNotice';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList, type MessageListHandle } from './MessageList';

function describeEmptyChat(trip: Trip): string {
  if (isTripEnded(trip)) {
    return 'Nobody wrote during this trip.';
  }
  return trip.guide
    ? `Tell ${getGivenName(trip.guide)} where to find you, or ask what to bring.`
    : 'Write now, and your guide will see it as soon as they accept.';
}

interface ConversationProps {
  trip: Trip;
  listRef: Ref<MessageListHandle>;
}

/** A trip's messages, or else their loading, offline, error or empty state. */
export function Conversation({ trip, listRef }: ConversationProps): ReactElement {
  const styles = useStyles();
  const messagesQuery = useMessages(trip.id);
  const entries = useChatEntries(trip.id, messagesQuery.data);
  const hasEntries = entries.length > 0;
  useMarkAsRead(trip.id, messagesQuery.data);

  return (
    <View style={styles.conversation}>
      <ChatNotice
        trip={trip}
        hasRefreshFailed={hasEntries && messagesQuery.isError && !messagesQuery.isFetching}
        onRetry={messagesQuery.refetch}
      />
      {hasEntries ? (
        <MessageList ref={listRef} trip={trip} entries={entries} />
      ) : (
        <QueryBoundary query={messagesQuery} subject="your messages" skeleton={<ChatSkeleton />}>
          {() => (
            <StateMessage
              icon="chat-outline"
              title={isTripEnded(trip) ? 'No messages' : 'No messages yet'}
              message={describeEmptyChat(trip)}
            />
          )}
        </QueryBoundary>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  conversation: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderTopColor: colors.divider },
}));
