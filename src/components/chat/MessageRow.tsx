import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChatEntry } from '../../hooks/chat/useChatEntries';
import { getServerNow } from '../../stores/serverClockStore';
import { spacing } from '../../styles/tokens';
import { formatRelativeDay } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { formatMessageTime } from './formatMessageTime';
import { MessageBubble } from './MessageBubble';

/** The props are primitives, so a new message does not re-render the other rows. */
interface MessageRowProps extends ChatEntry {
  previousSentAt: string | undefined;
}

function UnmemoizedMessageRow({ previousSentAt, ...entry }: MessageRowProps): ReactElement {
  const isFirstOfDay = !previousSentAt || !isSameDay(previousSentAt, entry.sentAt);
  return (
    <Column gap="sm" style={styles.row}>
      {isFirstOfDay && (
        <AppText variant="captionStrong" align="center" style={styles.label}>
          {formatRelativeDay(new Date(entry.sentAt), getDeviceTimeZone(), getServerNow())}
        </AppText>
      )}
      {entry.senderRole === 'system' ? (
        <AppText variant="caption" color="textMuted" align="center" style={styles.label}>
          {joinDetails([entry.body, formatMessageTime(entry.sentAt)])}
        </AppText>
      ) : (
        <MessageBubble entry={entry} />
      )}
    </Column>
  );
}

export const MessageRow = memo(UnmemoizedMessageRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  label: { paddingVertical: spacing.xs },
});
