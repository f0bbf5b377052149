import { addMilliseconds } from '../../clock.js';
import { SEARCH_RADIUS_MI } from '../matching/eligibility.js';
import { MATCHING_TIMEOUT_MS } from '../matching/timeouts.js';
import { summarizeTripCharges } from '../payments/charges.js';
import { calculateTipDeadline, calculateTipPresets } from '../payments/tipRules.js';
import type { TripTracking } from '../tracking/queries.js';
import { calculateFreeCancelDeadline, calculateLateCancelFeeCents } from './cancelFee.js';
import { calculateFare, calculateRunningFare } from './fare.js';
import type { TripRelations } from './relations.js';
import { calculateMatchingStart } from './schedule.js';
import type { Trip } from './schemas.js';
import type { TripRow } from './tables.js';
import { getNextStatus } from './transitions.js';

function formatInstant(instant: Date | null): string | null {
  return instant && instant.toISOString();
}

function serializeMatching(
  trip: TripRow,
): Pick<Trip, 'matchingStartsAt' | 'matchingExpiresAt' | 'eligibleGuideCount'> {
  if (trip.status === 'matching' && trip.matchingExpiresAt) {
    return {
      matchingStartsAt: formatInstant(
        addMilliseconds(trip.matchingExpiresAt, -MATCHING_TIMEOUT_MS),
      ),
      matchingExpiresAt: formatInstant(trip.matchingExpiresAt),
      eligibleGuideCount: trip.eligibleGuideCount,
    };
  }
  const startsAt = trip.status === 'scheduled' ? calculateMatchingStart(trip.plannedStartAt) : null;
  return {
    matchingStartsAt: formatInstant(startsAt),
    matchingExpiresAt: null,
    eligibleGuideCount: null,
  };
}

function serializeFare(
  { startedAt, endedAt, hourlyRateCents, groupSize }: TripRow,
  now: Date,
): Pick<Trip, 'runningFare' | 'fareBreakdown'> {
  if (!startedAt || hourlyRateCents === null) {
    return { runningFare: null, fareBreakdown: null };
  }
  const terms = { hourlyRateCents, groupSize };
  if (endedAt) {
    const durationMs = endedAt.getTime() - startedAt.getTime();
    return { runningFare: null, fareBreakdown: calculateFare({ ...terms, durationMs }) };
  }
  const { fareCents, nextStepAt } = calculateRunningFare(terms, startedAt, now);
  return { runningFare: { fareCents, nextStepAt: nextStepAt.toISOString() }, fareBreakdown: null };
}

export function serializeTripFields(
  trip: TripRow,
  tracking: TripTracking | null,
  { charges, ratings }: TripRelations,
  now: Date,
): Omit<Trip, 'place' | 'guide' | 'requestedGuide'> {
  return {
    id: trip.id,
    clientId: trip.clientId,
    userId: trip.userId,
    version: trip.version,
    serverTime: now.toISOString(),
    status: trip.status,

    placeId: String(trip.placeId),
    activity: trip.activity,
    groupSize: trip.groupSize,
    scheduledFor: formatInstant(trip.scheduledFor),
    referralCode: trip.referralCode,
    requestedGuideId: trip.requestedGuideId,
    acceptHigherTier: trip.acceptHigherTier,
    maxRateCents: trip.maxRateCents,
    notes: trip.notes,

    searchRadiusMi: SEARCH_RADIUS_MI,
    ...serializeMatching(trip),
    offerIndex: trip.offerExpiresAt ? trip.offerCount : null,
    offerExpiresAt: formatInstant(trip.offerExpiresAt),
    hasGuideWithdrawn: trip.hasGuideWithdrawn,

    guideId: trip.guideId,
    guideLocation: tracking?.guideLocation ?? null,
    routeGeometry: tracking?.routeGeometry ?? null,

    createdAt: trip.createdAt.toISOString(),
    acceptedAt: formatInstant(trip.acceptedAt),
    departedAt: formatInstant(trip.departedAt),
    arrivedAt: formatInstant(trip.arrivedAt),
    startedAt: formatInstant(trip.startedAt),
    endedAt: formatInstant(trip.endedAt),
    cancelledAt: formatInstant(trip.cancelledAt),

    canCancel: getNextStatus(trip.status, 'cancel') !== null,
    freeCancelEndsAt: calculateFreeCancelDeadline(trip.createdAt).toISOString(),
    lateCancelFeeCents: calculateLateCancelFeeCents(trip),
    cancelFeeCents: trip.cancelFeeCents,
    cancelReason: trip.cancelReason,

    hourlyRateCents: trip.hourlyRateCents,
    fareCents: trip.fareCents,
    ...serializeFare(trip, now),
    ...summarizeTripCharges(charges, trip.id),

    rating: ratings.find(({ tripId }) => tripId === trip.id) ?? null,
    tipPresets: trip.fareCents === null ? [] : calculateTipPresets(trip.fareCents),
    tipDeadlineAt: formatInstant(trip.endedAt && calculateTipDeadline(trip.endedAt)),
  };
}
