import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Trip } from '../../lib/trips';
import { isTripEnded } from '../../lib/tripStatus';
import { useServices } from '../../services/appServices';
import { spacing } from '../../styles/tokens';
import { Notice } from '../common/Notice';

interface ChatNoticeProps {
  trip: Trip;
  hasRefreshFailed: boolean;
  onRetry(): void;
}

/** Says why the explorer could miss a message. While offline, the screen's banner does. */
export function ChatNotice({
  trip,
  hasRefreshFailed,
  onRetry,
}: ChatNoticeProps): ReactElement | null {
  const { links } = useServices();
  const isOnline = useIsOnline();
  // Above a keyboard, a small phone has no room for both a notice and the messages.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPermissionMissing = useNotificationPermission() === 'denied' && !isTripEnded(trip);
  if (!isOnline || isKeyboardVisible || !(hasRefreshFailed || isPermissionMissing)) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hasRefreshFailed ? (
        <Notice
          tone="warning"
          message="We couldn’t check for new messages."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ) : (
        <Notice
          tone="info"
          icon="bell-off-outline"
          message="Turn on notifications so you don’t miss your guide’s messages."
          action={{ label: 'Settings', onPress: () => links.openSettings() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
