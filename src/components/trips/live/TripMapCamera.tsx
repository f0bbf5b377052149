import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useGuideLocation } from '../../../hooks/trips/useGuideLocation';
import { calculateTripBounds } from '../../../lib/tripBounds';
import type { Trip } from '../../../lib/trips';
import type { MapPadding } from '../../../utils/mapCamera';
import type { MapCanvasHandle } from '../../map/MapCanvas';

const MAX_ZOOM = 14;

interface TripMapCameraProps {
  trip: Trip;
  mapRef: RefObject<MapCanvasHandle | null>;
  padding: MapPadding;
}

/** Keeps the trip in view while mounted. It is a component so that the map does not re-render. */
export function TripMapCamera({ trip, mapRef, padding }: TripMapCameraProps): null {
  const bounds = calculateTripBounds(trip, useGuideLocation(trip));
  const fitBounds = useEffectEvent(() =>
    mapRef.current?.fitBounds({ bounds, padding, maxZoom: MAX_ZOOM }),
  );
  // Steps of about 100 m keep GPS noise from moving the camera.
  const roundedBounds = bounds.map((degrees) => degrees.toFixed(3)).join();
  useEffect(() => {
    fitBounds();
  }, [roundedBounds]);
  return null;
}
