import { create } from 'zustand';
import type { Pace } from '../utils/hikeEstimate';

const MAX_PLAN_COUNT = 100;

export interface HikePlan {
  placeId: string;
  /** Null until the explorer picks a time, which means "now". */
  startAt: string | null;
  pace: Pace;
  /** The mileage as typed, for a place whose own is unknown. */
  milesText: string;
}

export const useHikePlanStore = create<{ plans: HikePlan[] }>(() => ({ plans: [] }));

export function saveHikePlan(plan: HikePlan): void {
  useHikePlanStore.setState(({ plans }) => {
    const otherPlans = plans.filter(({ placeId }) => placeId !== plan.placeId);
    return { plans: [plan, ...otherPlans].slice(0, MAX_PLAN_COUNT) };
  });
}
