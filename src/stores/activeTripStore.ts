import { create } from 'zustand';
import type { Schemas } from '../lib/apiTypes';

type GuideLocationFrame = Schemas['GuideLocationFrame'];

interface ActiveTripState {
  /** Kept apart from the trip, so that a new point re-renders only what displays it. */
  locationFrame: GuideLocationFrame | null;
  /** The trip that was active last, until the explorer has seen how it ended. */
  followedTripId: string | null;
}

export const useActiveTripStore = create<ActiveTripState>(() => ({
  locationFrame: null,
  followedTripId: null,
}));

export function setLocationFrame(locationFrame: GuideLocationFrame): void {
  useActiveTripStore.setState({ locationFrame });
}

export function followTrip(tripId: string): void {
  useActiveTripStore.setState({ followedTripId: tripId });
}

export function unfollowTrip(tripId: string): void {
  if (useActiveTripStore.getState().followedTripId === tripId) {
    useActiveTripStore.setState({ followedTripId: null });
  }
}
