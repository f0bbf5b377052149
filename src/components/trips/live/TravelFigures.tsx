import type { ReactElement } from 'react';
import { useGuideProgress } from '../../../hooks/trips/useGuideLocation';
import { formatLocationAge, formatPlannedStart } from '../../../lib/tripFormat';
import type { Trip } from '../../../lib/trips';
import { createStyleHook } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { formatZonedTime } from '../../../utils/dateFormat';
import { MINUTE_MS } from '../../../utils/duration';
import { formatCount, formatMiles, joinDetails } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Stack';

/** Renders bare text, such as "9.8 mi by road · arrives 9:58 AM". */
export function TravelSummary({ trip }: { trip: Trip }): string {
  const progress = useGuideProgress(trip);
  if (!progress) {
    return joinDetails([`Meet at ${trip.place.name}`, formatPlannedStart(trip)]);
  }
  const { location, etaMs, ageMs, isDelayed } = progress;
  if (isDelayed) {
    return formatLocationAge(ageMs);
  }
  const miles = formatMiles(location.distanceMi);
  const distance = location.isDistanceEstimated ? `about ${miles}` : `${miles} by road`;
  const arrival = new Date(Date.parse(location.at) + etaMs);
  return `${distance} · arrives ${formatZonedTime(arrival, trip.place.timeZone)}`;
}

export function EtaTile({ trip }: { trip: Trip }): ReactElement | null {
  const styles = useStyles();
  const progress = useGuideProgress(trip);
  if (!progress) {
    return null;
  }
  const minutes = Math.round(progress.etaMs / MINUTE_MS);
  const color = progress.isDelayed ? 'textMuted' : 'secondary';
  return (
    <Column
      accessible
      role="img"
      aria-label={`Arrives in ${formatCount(minutes, 'minute')}`}
      align="center"
      style={[styles.tile, progress.isDelayed && styles.delayedTile]}
    >
      <AppText variant="figure" color={color}>
        {minutes}
      </AppText>
      <AppText variant="caption" color={color}>
        min
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    minWidth: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  delayedTile: { backgroundColor: colors.surface },
}));
