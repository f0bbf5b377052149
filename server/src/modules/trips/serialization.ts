import assert from 'node:assert';

import { addMilliseconds } from '../../clock.js';
import type { Guide } from '../guides/schemas.js';
import { SEARCH_RADIUS_MI } from '../matching/eligibility.js';
import { MATCHING_TIMEOUT_MS } from '../matching/timeouts.js';
import { summarizeTripCharges } from '../payments/charges.js';
import type { ChargeRow } from '../payments/tables.js';
import { calculateTipDeadline, calculateTipPresets } from '../payments/tipRules.js';
import type { Place } from '../places/schemas.js';
import type { Rating } from '../ratings/schemas.js';
import type { TripTracking } from '../tracking/queries.js';
import { calculateFreeCancelDeadline, calculateLateCancelFeeCents } from './cancelFee.js';
import { calculateFare, calculateRunningFare } from './fare.js';
import { calculateMatchingStart } from './schedule.js';
import type { Trip } from './schemas.js';
import type { TripRow } from './tables.js';
import { getNextStatus } from './transitions.js';

/** What other tables hold about a batch of trips. */
export interface TripRelations {
  places: Place[];
  guides: Guide[];
  charges: ChargeRow[];
  ratings: Rating[];
  trackingByTripId: Map<string, TripTracking>;
}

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

export function serializeTrip(trip: TripRow, relations: TripRelations, now: Date): Trip {
  const { places, guides, charges, ratings, trackingByTripId } = relations;
  const place = places.find(({ id }) => id === String(trip.placeId));
  assert(place, `place ${trip.placeId} of trip ${trip.id} was not loaded`);
  const tracking = trackingByTripId.get(trip.id);
  return {
    id: trip.id,
    clientId: trip.clientId,
    userId: trip.userId,
    version: trip.version,
    serverTime: now.toISOString(),
    status: trip.status,

    placeId: place.id,
    place,
    activity: trip.activity,
    groupSize: trip.groupSize,
    scheduledFor: formatInstant(trip.scheduledFor),
    referralCode: trip.referralCode,
    requestedGuideId: trip.requestedGuideId,
    requestedGuide: guides.find(({ id }) => id === trip.requestedGuideId) ?? null,
    acceptHigherTier: trip.acceptHigherTier,
    maxRateCents: trip.maxRateCents,
    notes: trip.notes,

    searchRadiusMi: SEARCH_RADIUS_MI,
    ...serializeMatching(trip),
    offerIndex: trip.offerExpiresAt ? trip.offerCount : null,
    offerExpiresAt: formatInstant(trip.offerExpiresAt),
    hasGuideWithdrawn: trip.hasGuideWithdrawn,

    guideId: trip.guideId,
    guide: guides.find(({ id }) => id === trip.guideId) ?? null,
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
