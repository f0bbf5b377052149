import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChatEntry } from '../../hooks/chat/useChatEntries';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { MessageStatus } from './MessageStatus';

export function MessageBubble({ entry }: { entry: ChatEntry }): ReactElement {
  const styles = useStyles();
  const isOutgoing = entry.senderRole === 'explorer';
  const isRefused = entry.status === 'refused';
  return (
    <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
      <View
        accessible
        role="group"
        aria-label={`${isOutgoing ? 'You' : 'Your guide'}: ${entry.body}`}
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoing : styles.incoming,
          isRefused && styles.refused,
        ]}
      >
        <AppText selectable color={isOutgoing && !isRefused ? 'onSecondary' : 'text'}>
          {entry.body}
        </AppText>
      </View>
      <MessageStatus entry={entry} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  incoming: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.secondary,
    backgroundColor: colors.secondary,
  },
  refused: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
}));
