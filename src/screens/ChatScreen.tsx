import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ChatSkeleton } from '../components/chat/ChatSkeleton';
import { Composer } from '../components/chat/Composer';
import { Conversation } from '../components/chat/Conversation';
import type { MessageListHandle } from '../components/chat/MessageList';
import { ReadOnlyFooter } from '../components/chat/ReadOnlyFooter';
import { Avatar } from '../components/common/Avatar';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { useSendMessage } from '../hooks/chat/useSendMessage';
import { useLiveStatusLabel } from '../hooks/trips/useGuideLocation';
import { useTrip } from '../hooks/trips/useTrip';
import type { Trip } from '../lib/trips';
import { isTripEnded } from '../lib/tripStatus';

/** Re-renders every second for the ETA, without re-rendering `children`. */
function ChatLayout({ trip, children }: { trip: Trip; children: ReactNode }): ReactElement {
  const { guide } = trip;
  const statusLabel = useLiveStatusLabel(trip);
  return (
    <Screen
      isFooterDocked
      title={guide?.name ?? 'Trip chat'}
      subtitle={statusLabel}
      headerLeading={guide && <Avatar name={guide.name} photoUrl={guide.photoUrl} size={44} />}
    >
      {children}
    </Screen>
  );
}

export function ChatScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const tripQuery = useTrip(tripId);
  const sendMessage = useSendMessage(tripId);
  const listRef = useRef<MessageListHandle>(null);
  const trip = tripQuery.data;

  function handleSend(body: string): void {
    sendMessage(body);
    listRef.current?.scrollToLatest();
  }

  if (!trip) {
    return (
      <Screen title="Chat">
        <QueryBoundary query={tripQuery} subject="this chat" skeleton={<ChatSkeleton />}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <ChatLayout key={tripId} trip={trip}>
      <Conversation trip={trip} listRef={listRef} />
      {isTripEnded(trip) ? (
        <ReadOnlyFooter tripId={tripId} />
      ) : (
        <Composer trip={trip} onSend={handleSend} />
      )}
    </ChatLayout>
  );
}
