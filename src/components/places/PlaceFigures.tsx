import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDistanceLabel } from '../../hooks/places/usePosition';
import { formatDriveTime } from '../../lib/placeFacts';
import type { PlaceDetail } from '../../lib/places';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatMiles } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

const MIN_FIGURE_WIDTH = 68;

function formatParking(parkingDistanceMi: number | null): { value: string | null; label: string } {
  if (parkingDistanceMi !== null && parkingDistanceMi < 0.05) {
    return { value: 'On site', label: 'parking' };
  }
  return { value: parkingDistanceMi ? formatMiles(parkingDistanceMi) : null, label: 'to parking' };
}

/** Shows the known ones among distance, drive time, trail length and parking. */
export function PlaceFigures({ place }: { place: PlaceDetail }): ReactElement | null {
  const styles = useStyles();
  const minWidth = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  const figures = [
    { value: useDistanceLabel(place), label: 'away' },
    { value: formatDriveTime(place), label: 'drive' },
    { value: place.trailMiles ? formatMiles(place.trailMiles) : null, label: 'trail' },
    formatParking(place.parkingDistanceMi),
  ].filter(({ value }) => value !== null);

  if (figures.length === 0) {
    return null;
  }
  return (
    <View style={styles.clip}>
      <Row isWrapping align="stretch" style={styles.row}>
        {figures.map(({ value, label }) => (
          <Column key={label} accessible align="center" style={[styles.figure, { minWidth }]}>
            <AppText variant="bodyStrong">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Clips the divider of the first figure on each line.
  clip: { overflow: 'hidden', marginVertical: spacing.xs },
  row: { marginLeft: -1, rowGap: spacing.md },
  figure: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
