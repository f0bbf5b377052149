import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useGuideProgress } from '../../../hooks/trips/useGuideLocation';
import { useIsServerUnreachable } from '../../../hooks/trips/useOpenTrips';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Trip } from '../../../lib/trips';
import { createStyleHook } from '../../../styles/theme';
import { radii, shadows, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Row } from '../../common/Stack';

function WarningBadge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <Row accessible role="alert" gap="sm" style={styles.badge}>
      <Icon name={icon} size={18} color="warning" />
      <AppText
        variant="detailStrong"
        color="warning"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

/** Says why the trip may be out of date. Being offline comes first, since it causes the others. */
export function SignalWarning({ trip }: { trip: Trip }): ReactElement | null {
  const isOnline = useIsOnline();
  const isDelayed = useGuideProgress(trip)?.isDelayed;
  const isServerUnreachable = useIsServerUnreachable();
  if (!isOnline) {
    return <WarningBadge icon="cloud-off-outline" label="You're offline" />;
  }
  if (isDelayed) {
    return <WarningBadge icon="clock-alert-outline" label="Location delayed" />;
  }
  return isServerUnreachable ? (
    <WarningBadge icon="signal-cellular-1" label="Reconnecting" />
  ) : null;
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningContainer,
    boxShadow: shadows.chip,
  },
  label: { flexShrink: 1 },
}));
