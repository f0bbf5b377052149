import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useMemo, type ReactElement } from 'react';
import { useOpenMarker } from '../../hooks/places/useOpenMarker';
import { formatPlaceCategory } from '../../lib/placeFacts';
import { addOverscan, createPlaceMarkers, type PlaceMarker } from '../../lib/placeMarkers';
import type { Place, PlaceCluster } from '../../lib/places';
import { selectPlaces, useFinderStore } from '../../stores/finderStore';
import { formatCount } from '../../utils/text';
import { MapMarker } from '../map/MapMarker';
import { ClusterPin, PlacePin } from '../places/PlacePin';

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
  const openMarker = useOpenMarker();
  const viewport = useFinderStore((state) => state.viewport);
  const selectedPlace = useFinderStore((state) => state.selectedPlaces[0]);

  const markers = useMemo(() => {
    if (!viewport) {
      return [];
    }
    const otherClusters = clusters.filter(({ place }) => !place || place.id !== selectedPlace?.id);
    return createPlaceMarkers(otherClusters, viewport.zoom, addOverscan(viewport.bbox));
  }, [clusters, viewport, selectedPlace]);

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
