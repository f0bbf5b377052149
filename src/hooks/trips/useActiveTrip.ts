import type { Trip } from '../../lib/trips';
import { useOpenTrips } from './useOpenTrips';

/** Returns the trip that is between `requested` and `in_progress`, offline too. */
export function useActiveTrip(): Trip | null {
  return useOpenTrips().data?.activeTrip ?? null;
}
