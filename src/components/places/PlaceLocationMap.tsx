import type { ReactElement } from 'react';
import type { Place } from '../../lib/places';
import { createStyleHook } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { formatCoordinates } from '../../utils/coordinates';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { MapCanvas } from '../map/MapCanvas';
import { MapMarker } from '../map/MapMarker';
import { PlacePin } from './PlacePin';

const MAP_ZOOM = 11;

export function PlaceLocationMap({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <MapCanvas
        initialCamera={{ center: place, zoom: MAP_ZOOM }}
        isInteractive={false}
        style={styles.map}
      >
        <MapMarker point={place} accessibilityLabel={`${place.name} on the map`}>
          <PlacePin kind={place.kind} />
        </MapMarker>
      </MapCanvas>
      <AppText selectable variant="detail" color="textMuted">
        {formatCoordinates(place)}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: { height: 176, borderRadius: radii.card, borderWidth: 1, borderColor: colors.divider },
}));
