import { addMinutes } from 'date-fns/addMinutes';
import type { Place } from '../../lib/places';
import { saveHikePlan, useHikePlanStore, type HikePlan } from '../../stores/hikePlanStore';
import { MINUTE_MS } from '../../utils/duration';
import { estimateHikeMinutes, parseMiles } from '../../utils/hikeEstimate';
import { getSolarDay, type SolarDay } from '../../utils/sunset';
import { useServerNow } from '../trips/useServerNow';

export interface HikeSchedule extends SolarDay {
  startAt: Date;
  endAt: Date;
  estMinutes: number;
}

export interface HikePlanState {
  plan: HikePlan;
  now: Date;
  startAt: Date;
  /** Null while the mileage is unknown. */
  schedule: HikeSchedule | null;
  updatePlan(changes: Partial<HikePlan>): void;
}

/** A remembered start applies until its hike would have ended. */
function selectStart({ startAt }: HikePlan, estMinutes: number, now: Date): Date {
  return startAt && addMinutes(startAt, estMinutes) > now ? new Date(startAt) : now;
}

export function useHikePlan(place: Place): HikePlanState {
  const now = useServerNow(MINUTE_MS);
  const plans = useHikePlanStore((state) => state.plans);
  const plan = plans.find(({ placeId }) => placeId === place.id) ?? {
    placeId: place.id,
    startAt: null,
    pace: plans[0]?.pace ?? 'normal',
    milesText: '',
  };
  const trailMiles = place.trailMiles || parseMiles(plan.milesText);
  const estMinutes = trailMiles
    ? estimateHikeMinutes({ ...place, trailMiles, pace: plan.pace })
    : 0;
  const startAt = selectStart(plan, estMinutes, now);
  const endAt = addMinutes(startAt, estMinutes);
  return {
    plan,
    now,
    startAt,
    schedule: trailMiles
      ? { startAt, endAt, estMinutes, ...getSolarDay({ ...place, startAt }) }
      : null,
    updatePlan: (changes) => saveHikePlan({ ...plan, ...changes }),
  };
}
