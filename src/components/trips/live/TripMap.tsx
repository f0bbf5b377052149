import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { calculateTripBounds } from '../../../lib/tripBounds';
import type { Trip, TripStatus } from '../../../lib/trips';
import { isGuideTraveling } from '../../../lib/tripStatus';
import { radii, spacing } from '../../../styles/tokens';
import { IconButton } from '../../common/IconButton';
import { MapCanvas, type MapCanvasHandle } from '../../map/MapCanvas';
import { RadiusOverlay } from '../../map/RadiusOverlay';
import { RouteOverlay } from '../../map/RouteOverlay';
import { UserPositionOverlay } from '../../map/UserPositionOverlay';
import { DestinationMarker } from './DestinationMarker';
import { GuideMarker } from './GuideMarker';
import { TripMapCamera } from './TripMapCamera';

/** The map continues behind the panel's rounded corners. */
const PANEL_OVERLAP = radii.sheet;
const MARKER_CLEARANCE = 48;
const TOP_BAR_HEIGHT = 56;

/** Shows the search radius until a guide accepts, and then the guide and the route. */
export function TripMap({ trip }: { trip: Trip }): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const mapRef = useRef<MapCanvasHandle>(null);
  const [mapHeight, setMapHeight] = useState(0);
  // A gesture stops the following until the next status, which can put a guide outside the view.
  const [statusAtGesture, setStatusAtGesture] = useState<TripStatus | null>(null);
  const isFollowing = statusAtGesture !== trip.status;
  const margin = trip.guide ? MARKER_CLEARANCE : spacing.xl;
  const padding = {
    top: topInset + margin + (trip.guide ? TOP_BAR_HEIGHT : 0),
    right: margin,
    bottom: PANEL_OVERLAP + margin,
    left: margin,
  };

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <MapCanvas
        ref={mapRef}
        initialCamera={{ bounds: calculateTripBounds(trip, trip.guideLocation), padding }}
        bottomInset={PANEL_OVERLAP}
        onViewportChange={({ isUserGesture }) => isUserGesture && setStatusAtGesture(trip.status)}
      >
        {!trip.guide && (
          <RadiusOverlay
            center={trip.place}
            radiusMi={trip.searchRadiusMi}
            isPulsing={trip.status !== 'no_match'}
          />
        )}
        {trip.routeGeometry && isGuideTraveling(trip) && (
          <RouteOverlay
            coordinates={trip.routeGeometry.coordinates}
            isDashed={trip.guideLocation?.isDistanceEstimated}
          />
        )}
        <UserPositionOverlay />
        <DestinationMarker place={trip.place} />
        <GuideMarker key={trip.guideId} trip={trip} />
      </MapCanvas>
      {isFollowing ? (
        <TripMapCamera key={mapHeight} trip={trip} mapRef={mapRef} padding={padding} />
      ) : (
        <IconButton
          icon="crosshairs-gps"
          label="Recenter the map"
          variant="floating"
          onPress={() => setStatusAtGesture(null)}
          style={styles.recenterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -PANEL_OVERLAP },
  recenterButton: { position: 'absolute', right: spacing.lg, bottom: PANEL_OVERLAP + spacing.lg },
});
