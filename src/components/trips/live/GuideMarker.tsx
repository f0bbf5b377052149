import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGuideLocation, useGuideProgress } from '../../../hooks/trips/useGuideLocation';
import type { Trip } from '../../../lib/trips';
import { createStyleHook } from '../../../styles/theme';
import { radii, shadows } from '../../../styles/tokens';
import { SECOND_MS } from '../../../utils/duration';
import { Avatar } from '../../common/Avatar';
import { MapMarker } from '../../map/MapMarker';

/** The guide's point interval, so that the marker is still moving when the next point arrives. */
const TRANSITION_MS = 5 * SECOND_MS;

export function GuideMarker({ trip }: { trip: Trip }): ReactElement | null {
  const styles = useStyles();
  const location = useGuideLocation(trip);
  const isDelayed = useGuideProgress(trip)?.isDelayed;
  if (!trip.guide || !location) {
    return null;
  }
  return (
    <MapMarker
      point={location}
      accessibilityLabel={`${trip.guide.name} on the map`}
      transitionMs={TRANSITION_MS}
      zIndex={2}
    >
      <View style={[styles.halo, isDelayed && styles.delayedHalo]}>
        <View style={styles.ring}>
          <Avatar name={trip.guide.name} photoUrl={trip.guide.photoUrl} size={44} />
        </View>
      </View>
    </MapMarker>
  );
}

const useStyles = createStyleHook((colors) => ({
  halo: { padding: 9, borderRadius: radii.pill, backgroundColor: `${colors.primary}66` },
  delayedHalo: { backgroundColor: `${colors.star}66` },
  ring: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: shadows.chip,
  },
}));
