import { useLocationStore } from '../../stores/locationStore';
import type { Coordinates } from '../../utils/coordinates';
import { calculateDistanceMi } from '../../utils/distance';
import { formatMiles } from '../../utils/text';

/** Reads the position without subscribing, so that results keep their order during a drive. */
export function readPosition(): Coordinates | null {
  return useLocationStore.getState().position;
}

export function useHasPosition(): boolean {
  return useLocationStore(({ position }) => position !== null);
}

/** Returns a query key part that changes about once per kilometer of movement. */
export function usePositionKey(): string | null {
  return useLocationStore(
    ({ position }) => position && `${position.lat.toFixed(2)},${position.lon.toFixed(2)}`,
  );
}

/** Returns the distance to `point` as "6.2 mi", or null without a position. */
export function useDistanceLabel(point: Coordinates): string | null {
  return useLocationStore(
    ({ position }) => position && formatMiles(calculateDistanceMi(position, point)),
  );
}
