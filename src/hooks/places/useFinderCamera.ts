import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { calculateResultBounds } from '../../lib/placeMarkers';
import { setLastSearchedPoint, useFinderHistoryStore } from '../../stores/finderHistoryStore';
import { requestCamera, useFinderStore } from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { calculateBounds, type CameraTarget, type MapPadding } from '../../utils/mapCamera';
import type { MapCanvasHandle } from '../map/useMapCamera';
import { useIsAbroad } from './useIsAbroad';
import type { PlaceResults } from './usePlaceResults';
import { readPosition, useHasPosition } from './usePosition';

export const UNITED_STATES_CAMERA: CameraTarget = {
  bounds: [-126, 24, -66, 50],
  // The top padding keeps the northern states below the location prompt.
  padding: { top: 200, left: spacing.lg, right: spacing.lg },
};
export const REGION_ZOOM = 9;

/** Moves the map to its starting point, and then as the store's `cameraRequest` asks. */
export function useFinderCamera(
  mapRef: RefObject<MapCanvasHandle | null>,
  { mode, places, isLoading }: PlaceResults,
  padding: MapPadding,
): void {
  const isFocused = useIsFocused();
  const cameraRequest = useFinderStore((state) => state.cameraRequest);
  const lastSearchedPoint = useFinderHistoryStore((state) => state.lastSearchedPoint);
  const isAbroad = useIsAbroad();
  const startsAtPosition = useHasPosition() && !isAbroad;

  function moveCamera(target: CameraTarget): void {
    if ('bounds' in target) {
      mapRef.current?.fitBounds(target);
    } else {
      mapRef.current?.easeTo(target);
    }
  }

  // The first GPS fix can take a minute, and must not move a map that the explorer is using.
  const showStartingPoint = useEffectEvent(() => {
    if (!useFinderStore.getState().hasUserMovedMap) {
      const center = startsAtPosition ? readPosition() : lastSearchedPoint;
      moveCamera(center ? { center, zoom: REGION_ZOOM, padding } : UNITED_STATES_CAMERA);
    }
  });
  useEffect(() => showStartingPoint(), [startsAtPosition, lastSearchedPoint]);

  const fulfillRequest = useEffectEvent((request: CameraTarget | 'results') => {
    const [nearestPlace] = places;
    requestCamera(null);
    if (request !== 'results') {
      moveCamera({ ...request, padding });
    } else if (nearestPlace && mode === 'saved') {
      moveCamera({ bounds: calculateBounds(places), padding });
    } else if (nearestPlace && mode === 'name') {
      setLastSearchedPoint(nearestPlace);
      moveCamera({ bounds: calculateResultBounds(nearestPlace, places), padding });
    }
  });
  useEffect(() => {
    if (cameraRequest && isFocused && !(cameraRequest === 'results' && isLoading)) {
      fulfillRequest(cameraRequest);
    }
  }, [cameraRequest, isFocused, isLoading]);
}
