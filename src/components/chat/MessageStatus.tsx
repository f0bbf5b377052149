import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChatEntry } from '../../hooks/chat/useChatEntries';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { formatMessageTime } from './formatMessageTime';

interface StatusDescription {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

function describeStatus(entry: ChatEntry, isOnline: boolean): StatusDescription {
  if (entry.status === 'refused') {
    return { text: 'Not sent', icon: 'alert-circle-outline', color: 'danger' };
  }
  if (entry.status === 'queued') {
    return { text: isOnline ? 'Sending…' : 'Waiting for signal', icon: 'clock-outline' };
  }
  const isOutgoing = entry.senderRole === 'explorer';
  return { text: joinDetails([formatMessageTime(entry.sentAt), isOutgoing && 'Sent']) };
}

/** The time and delivery state below a message. */
export function MessageStatus({ entry }: { entry: ChatEntry }): ReactElement {
  const { text, icon, color = 'textMuted' } = describeStatus(entry, useIsOnline());
  return (
    <Row gap="xs" style={styles.status}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: spacing.xs } });
