import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlaceKind } from '../../lib/places';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  trail: 'hiking',
  trailhead: 'sign-direction',
  water_access: 'waves',
  campsite: 'tent',
  overlook: 'binoculars',
};

interface PlacePinProps {
  kind: PlaceKind;
  isSelected?: boolean;
}

export function PlacePin({ kind, isSelected }: PlacePinProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.placeKind[kind];
  return (
    <View style={[styles.pin, isSelected && styles.selected, { backgroundColor }]}>
      <Icon name={KIND_ICONS[kind]} size={isSelected ? 28 : 18} color="onPin" />
    </View>
  );
}

/** Formats as "950", "1.2k", "48k" or "2.1M". Hermes on iOS lacks Intl's compact notation. */
export function formatClusterCount(placeCount: number): string {
  if (placeCount < 1000) {
    return String(placeCount);
  }
  const roundedCount = Number(placeCount.toPrecision(2));
  return roundedCount < 1e6 ? `${roundedCount / 1e3}k` : `${roundedCount / 1e6}M`;
}

export function ClusterPin({ placeCount }: { placeCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.cluster, placeCount >= 10 && styles.largeCluster]}>
      <AppText variant="detailStrong" color="onSecondary" allowFontScaling={false}>
        {formatClusterCount(placeCount)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pin: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onPin,
    boxShadow: shadows.chip,
  },
  selected: { minWidth: 50, height: 50, borderWidth: 3, boxShadow: shadows.floating },
  cluster: { paddingHorizontal: spacing.xs, backgroundColor: colors.secondary },
  largeCluster: { minWidth: 42, height: 42 },
}));
