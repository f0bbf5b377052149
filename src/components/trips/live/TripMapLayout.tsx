import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Trip } from '../../../lib/trips';
import { createStyleHook, useTheme } from '../../../styles/theme';
import { radii, shadows, spacing } from '../../../styles/tokens';
import { StatusBarScrim } from '../../common/StatusBarScrim';
import { TripMap } from './TripMap';
import { TripTopBar } from './TripTopBar';

interface TripMapLayoutProps {
  trip: Trip;
  children: ReactNode;
}

/** The trip's map above a panel that is as tall as `children`, and scrolls at large text sizes. */
export function TripMapLayout({ trip, children }: TripMapLayoutProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <View style={styles.screen}>
      <TripMap trip={trip} />
      <StatusBarScrim color={colors.mapLand} />
      <TripTopBar trip={trip} />
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1 },
  panel: {
    maxHeight: '62%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.divider}, ${shadows.sheet}`,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
