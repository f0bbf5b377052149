import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Destination } from '../../../services/links';
import { createStyleHook } from '../../../styles/theme';
import { radii, shadows } from '../../../styles/tokens';
import { Icon } from '../../common/Icon';
import { MapMarker } from '../../map/MapMarker';

export function DestinationMarker({ place }: { place: Destination }): ReactElement {
  const styles = useStyles();
  return (
    <MapMarker point={place} accessibilityLabel={`Meeting point: ${place.name}`}>
      <View style={styles.pin}>
        <Icon name="flag-variant" size={20} color="onInverseSurface" />
      </View>
    </MapMarker>
  );
}

const useStyles = createStyleHook((colors) => ({
  pin: {
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.chip,
  },
}));
