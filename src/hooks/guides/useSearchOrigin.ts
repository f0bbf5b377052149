import { useFinderHistoryStore } from '../../stores/finderHistoryStore';
import { useLocationStore } from '../../stores/locationStore';
import type { Coordinates } from '../../utils/coordinates';

/** Returns the device's position, or else the last searched place. */
export function useSearchOrigin(): Coordinates | null {
  const position = useLocationStore((state) => state.position);
  const lastSearchedPoint = useFinderHistoryStore((state) => state.lastSearchedPoint);
  return position ?? lastSearchedPoint;
}
