import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ChatEntry } from '../../hooks/chat/useChatEntries';
import type { Trip } from '../../lib/trips';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Stack';
import { ChatIntroduction } from './ChatIntroduction';
import { MessageRow } from './MessageRow';

/** Within this distance of the latest message, the list scrolls to each new one. */
const AUTOSCROLL_THRESHOLD = 120;

const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  trip: Trip;
  /** Newest first. */
  entries: ChatEntry[];
  ref: Ref<MessageListHandle>;
}

/** An inverted list, which keeps the latest message in view when the keyboard opens. */
export function MessageList({ trip, entries, ref }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        keyExtractor={({ senderRole, clientId }) => `${senderRole}:${clientId}`}
        renderItem={({ item, index }) => (
          <MessageRow {...item} previousSentAt={entries[index + 1]?.sentAt} />
        )}
        ListFooterComponent={<ChatIntroduction trip={trip} />}
        initialNumToRender={20}
        windowSize={7}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          variant="floating"
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  latestButton: { position: 'absolute', bottom: spacing.sm, right: spacing.lg },
});
