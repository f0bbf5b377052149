import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useEnableLocation } from '../../hooks/useLocationTracking';
import { setLocationPromptDismissed, useFinderHistoryStore } from '../../stores/finderHistoryStore';
import { followNextPosition } from '../../stores/finderStore';
import { useLocationStore } from '../../stores/locationStore';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const PROMPTS = {
  undetermined: {
    icon: 'map-marker-radius-outline',
    title: 'See what’s near you',
    message: 'Your location gives you distances and drive times, and goes with an SOS.',
    actionLabel: 'Use my location',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    message: 'Turn it on to see where you are, distances and drive times.',
    actionLabel: 'Open Settings',
  },
} as const;

/** Explains the location permission before the system asks, and after a denial. */
export function LocationPrompt(): ReactElement | null {
  const styles = useStyles();
  const enableLocation = useEnableLocation();
  const permission = useLocationStore((state) => state.permission);
  const isDismissed = useFinderHistoryStore((state) => state.isLocationPromptDismissed);
  if (isDismissed || permission === null || permission === 'granted') {
    return null;
  }
  const { icon, title, message, actionLabel } = PROMPTS[permission];
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.card}>
      <Row gap="md" style={styles.explanation}>
        <Icon name={icon} size={28} color="secondary" />
        <Column isFlexible accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping justify="flex-end">
        <Button label="Not now" variant="text" onPress={() => setLocationPromptDismissed(true)} />
        <Button
          label={actionLabel}
          variant="text"
          onPress={() => {
            followNextPosition();
            void enableLocation();
          }}
        />
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexGrow: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.floating,
  },
  explanation: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
