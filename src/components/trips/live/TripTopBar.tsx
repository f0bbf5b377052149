import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuideProgress } from '../../../hooks/trips/useGuideLocation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Trip } from '../../../lib/trips';
import { createStyleHook } from '../../../styles/theme';
import { radii, shadows, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { OfflineBanner } from '../../common/OfflineBanner';
import { Row } from '../../common/Stack';
import { SosButton } from '../../emergency/SosButton';

/** The explorer's own lack of signal takes precedence, because it also stops the guide's points. */
function SignalWarning({ trip }: { trip: Trip }): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isDelayed = useGuideProgress(trip)?.isDelayed;
  if (!isOnline || !isDelayed) {
    return <OfflineBanner isFloating />;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="sm" style={styles.warning}>
      <Icon name="clock-alert-outline" size={18} color="warning" />
      <AppText variant="detailStrong" color="warning" style={styles.warningText}>
        Location delayed
      </AppText>
    </Row>
  );
}

export function TripTopBar({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <Row gap="sm" justify="space-between" style={[styles.bar, { top }]}>
      <IconButton icon="chevron-down" label="Back" variant="floating" onPress={navigation.goBack} />
      <SignalWarning trip={trip} />
      <SosButton />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  warning: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningContainer,
    boxShadow: shadows.chip,
  },
  warningText: { flexShrink: 1 },
}));
