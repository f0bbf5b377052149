import { isTooSoonToSchedule, selectNearestSlot } from '../utils/tripSchedule';
import type { Place } from './places';
import type { Trip, TripRequest } from './trips';

export const RATE_STEP_CENTS = 500;
export const MAX_DURATION_MINUTES = 7 * 24 * 60;
const DEFAULT_MAX_RATE_CENTS = 8000;
const DEFAULT_DURATION_MINUTES = 120;
const BILLING_STEP_MINUTES = 15;

/** What another screen can fill in for Request Trip. */
export type TripDraftParams = {
  placeId: string;
  activity?: string;
  groupSize?: number;
  requestedGuideId?: string;
  /** An ISO instant. One that is less than an hour ahead means Now. */
  scheduledFor?: string;
  durationMinutes?: number;
  maxRateCents?: number;
};

export interface TripDraft {
  activity: string;
  groupSize: number;
  durationMinutes: number;
  /** Null for Now. */
  scheduledFor: string | null;
  requestedGuideId: string | null;
  referralCode: string;
  /** Null while higher-tier guides are excluded. */
  maxRateCents: number | null;
  notes: string;
}

/** The fields that decide which guides qualify. */
type MatchCriteria = Omit<TripRequest, 'clientId' | 'scheduledFor' | 'notes' | 'lat' | 'lon'>;

export function createTripDraft(place: Place, params: TripDraftParams, now: Date): TripDraft {
  const start = params.scheduledFor ? new Date(params.scheduledFor) : now;
  const durationMinutes = Math.min(
    params.durationMinutes || DEFAULT_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
  );
  return {
    activity: place.activities.find((key) => key === params.activity) ?? place.activities[0] ?? '',
    groupSize: params.groupSize ?? 1,
    durationMinutes: Math.ceil(durationMinutes / BILLING_STEP_MINUTES) * BILLING_STEP_MINUTES,
    scheduledFor: isTooSoonToSchedule(start, now)
      ? null
      : selectNearestSlot(start, now).slot.toISOString(),
    requestedGuideId: params.requestedGuideId ?? null,
    referralCode: '',
    maxRateCents: params.maxRateCents ?? null,
    notes: '',
  };
}

export function getMatchCriteria(placeId: string, source: TripDraft | Trip): MatchCriteria {
  return {
    placeId,
    activity: source.activity,
    groupSize: source.groupSize,
    requestedGuideId: source.requestedGuideId,
    referralCode: source.referralCode?.trim() || null,
    acceptHigherTier: source.maxRateCents !== null,
    maxRateCents: source.maxRateCents,
  };
}

/** Returns the parameters of "Request again", which asks the same guide first. */
export function getRepeatParams(trip: Trip): TripDraftParams {
  const guideId = trip.status === 'completed' ? trip.guideId : trip.requestedGuideId;
  return {
    placeId: trip.placeId,
    activity: trip.activity,
    groupSize: trip.groupSize,
    requestedGuideId: guideId ?? undefined,
    maxRateCents: trip.maxRateCents ?? undefined,
  };
}

/** Returns the lowest step of the rate control that includes every known rate of `ratesCents`. */
export function suggestMaxRateCents(ratesCents: (number | null | undefined)[]): number {
  const highestRateCents = Math.max(...ratesCents.map((rateCents) => rateCents ?? 0));
  return highestRateCents > 0
    ? Math.ceil(highestRateCents / RATE_STEP_CENTS) * RATE_STEP_CENTS
    : DEFAULT_MAX_RATE_CENTS;
}
