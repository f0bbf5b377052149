import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useMemo, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useOpenMarker } from '../../hooks/places/useOpenMarker';
import { formatPlaceCategory } from '../../lib/placeFacts';
import { createPlaceMarkers, type PlaceMarker } from '../../lib/placeMarkers';
import type { Place, PlaceCluster } from '../../lib/places';
import { selectPlaces, useFinderStore } from '../../stores/finderStore';
import { calculateVisibleBounds } from '../../utils/mapCamera';
import { formatCount } from '../../utils/text';
import { MapMarker } from '../map/MapMarker';
import { ClusterPin, PlacePin } from '../places/PlacePin';

/** Markers are mounted this far beyond the screen, so that a short pan reveals them at once. */
const OVERSCAN_MARGIN = 180;

const SinglePlaceMarker = memo(function SinglePlaceMarkerView({
  place,
  isSelected,
}: {
  place: Place;
  isSelected: boolean;
}): ReactElement {
  return (
    <MapMarker
      point={place}
      accessibilityLabel={`${place.name}, ${formatPlaceCategory(place)}`}
      zIndex={isSelected ? 3 : 2}
      onPress={() => selectPlaces([place])}
    >
      <PlacePin kind={place.kind} isSelected={isSelected} />
    </MapMarker>
  );
});

interface ClusterMarkerProps {
  marker: PlaceMarker;
  onOpen(marker: PlaceMarker): void;
}

/** Each clustering run creates new marker objects, so they are compared by value. */
function hasEqualMarker(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

const ClusterMarker = memo(function ClusterMarkerView({
  marker,
  onOpen,
}: ClusterMarkerProps): ReactElement {
  return (
    <MapMarker
      point={marker}
      accessibilityLabel={`Group of ${formatCount(marker.placeCount, 'place')}`}
      onPress={() => onOpen(marker)}
    >
      <ClusterPin placeCount={marker.placeCount} />
    </MapMarker>
  );
}, hasEqualMarker);

export function ResultMarkers({ clusters }: { clusters: PlaceCluster[] }): ReactElement[] {
  const { width, height } = useSafeAreaFrame();
  const openMarker = useOpenMarker();
  const viewport = useFinderStore((state) => state.viewport);
  const selectedPlace = useFinderStore((state) => state.selectedPlaces[0]);

  const markers = useMemo(() => {
    if (!viewport) {
      return [];
    }
    const size = { width: width + 2 * OVERSCAN_MARGIN, height: height + 2 * OVERSCAN_MARGIN };
    const otherClusters = clusters.filter(({ place }) => !place || place.id !== selectedPlace?.id);
    return createPlaceMarkers(otherClusters, viewport.zoom, calculateVisibleBounds(viewport, size));
  }, [clusters, viewport, selectedPlace, width, height]);

  const singlePlaces = markers.flatMap(({ placeCount, places }) =>
    placeCount === 1 ? places : [],
  );
  return [
    ...markers
      .filter(({ placeCount }) => placeCount > 1)
      .map((marker) => (
        <ClusterMarker key={`${marker.lat},${marker.lon}`} marker={marker} onOpen={openMarker} />
      )),
    ...singlePlaces
      .concat(selectedPlace ?? [])
      .map((place) => (
        <SinglePlaceMarker key={place.id} place={place} isSelected={place === selectedPlace} />
      )),
  ];
}
