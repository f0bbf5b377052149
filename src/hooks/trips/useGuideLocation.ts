import type { GuideLocation, Trip } from '../../lib/trips';
import { getStatusLabel, isGuideTraveling } from '../../lib/tripStatus';
import { useActiveTripStore } from '../../stores/activeTripStore';
import { formatDuration, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { useServerNow } from './useServerNow';

const LOCATION_DELAY_THRESHOLD_MS = 60 * SECOND_MS;

/** Returns the guide's latest point. The caller re-renders with each point. */
export function useGuideLocation({ id, guideLocation, acceptedAt }: Trip): GuideLocation | null {
  return useActiveTripStore(({ locationFrame }) => {
    if (!guideLocation || !acceptedAt || locationFrame?.tripId !== id) {
      return guideLocation;
    }
    // A frame from before the acceptance belongs to a guide who has withdrawn.
    const isNewer = locationFrame.serverTime >= acceptedAt && locationFrame.at > guideLocation.at;
    return isNewer ? locationFrame : guideLocation;
  });
}

interface GuideProgress {
  location: GuideLocation;
  /** At least one minute, so that a guide who is still driving never reads as "0 min". */
  etaMs: number;
  ageMs: number;
  isDelayed: boolean;
}

/** Returns null unless the guide is traveling. The caller re-renders every second. */
export function useGuideProgress(trip: Trip): GuideProgress | null {
  const location = useGuideLocation(trip);
  const now = useServerNow();
  if (!location || !isGuideTraveling(trip)) {
    return null;
  }
  const ageMs = now.getTime() - Date.parse(location.at);
  return {
    location,
    etaMs: Math.max(MINUTE_MS, location.etaSeconds * SECOND_MS),
    ageMs,
    isDelayed: ageMs >= LOCATION_DELAY_THRESHOLD_MS,
  };
}

/** Returns the status with a current ETA, such as "On the way · 17 min". */
export function useLiveStatusLabel(trip: Trip): string {
  const progress = useGuideProgress(trip);
  const eta = progress && !progress.isDelayed && formatDuration(progress.etaMs);
  return joinDetails([getStatusLabel(trip), eta]);
}
