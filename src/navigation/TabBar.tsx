import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Row } from '../components/common/Stack';
import { Touchable } from '../components/common/Touchable';
import { ActiveTripBanner } from '../components/trips/ActiveTripBanner';
import { createStyleHook } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';

const TABS: { name: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { name: 'Guides', icon: 'account-group-outline', selectedIcon: 'account-group' },
  { name: 'Trips', icon: 'bag-personal-outline', selectedIcon: 'bag-personal' },
  { name: 'Saved', icon: 'heart-outline', selectedIcon: 'heart' },
  { name: 'Profile', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routeNames[state.index];
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}>
      <ActiveTripBanner />
      <Row role="tablist">
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'secondary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.4}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
