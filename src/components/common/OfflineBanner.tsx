import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Renders nothing while online. `isFloating` draws a pill for use over a map. */
export function OfflineBanner({ isFloating }: { isFloating?: boolean }): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="sm"
      justify="center"
      style={[styles.banner, isFloating && styles.floating]}
    >
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <AppText variant="detailStrong" color="warning">
        You're offline
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  floating: { alignSelf: 'center', borderRadius: radii.pill, boxShadow: shadows.chip },
}));
