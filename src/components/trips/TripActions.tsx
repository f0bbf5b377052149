import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnreadCount } from '../../hooks/chat/useUnreadCount';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { showToast } from '../../lib/toast';
import { formatShareNote } from '../../lib/tripFormat';
import type { Trip } from '../../lib/trips';
import { useServices } from '../../services/appServices';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const MAX_BADGE_COUNT = 9;

interface ActionProps {
  icon: IconName;
  label: string;
  unreadCount?: number;
  onPress(): void;
}

function Action({ icon, label, unreadCount = 0, onPress }: ActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View style={styles.iconPill}>
        <Icon name={icon} color="secondary" />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="captionStrong" color="onSos" align="center" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.25}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { share } = useServices();
  const openDirections = useOpenDirections();
  const unreadCount = useUnreadCount(trip.id);
  const params = { tripId: trip.id };

  function shareTrip(): void {
    share.shareText(formatShareNote(trip)).catch(() => showToast('We couldn’t share your trip.'));
  }

  return (
    <Row align="flex-start">
      <Action
        icon="message-text-outline"
        label="Chat"
        unreadCount={unreadCount}
        onPress={() => navigation.navigate('Chat', params)}
      />
      {trip.guide && (
        <Action
          icon="camera-outline"
          label="Camera"
          onPress={() => navigation.navigate('Camera', params)}
        />
      )}
      <Action icon="directions" label="Directions" onPress={() => openDirections(trip.place)} />
      <Action icon="share-variant-outline" label="Share trip" onPress={shareTrip} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  action: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  iconPill: {
    width: 62,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -2,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.sos,
  },
}));
