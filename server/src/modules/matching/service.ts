import { addMilliseconds } from '../../clock.js';
import type { DatabaseTransaction } from '../../db/database.js';
import { publishOffer } from '../../realtime/events.js';
import type { TripRow } from '../trips/tables.js';
import {
  postponeDeadline,
  transitionTrip,
  type TripChanges,
  updateTrip,
} from '../trips/updates.js';
import {
  findBestCandidate,
  insertPendingOffer,
  retryMatchingNearGuide,
  updatePendingOffer,
} from './queries.js';
import { serializeOffer } from './schemas.js';
import { MATCHING_TIMEOUT_MS, OFFER_TIMEOUT_MS, RETRY_INTERVAL_MS } from './timeouts.js';

/** Starts the ten minutes of matching for a locked trip and makes its first offer. */
export async function startMatching(
  transaction: DatabaseTransaction,
  trip: TripRow,
  action: 'start_matching' | 'withdraw',
  now: Date,
  changes: TripChanges = {},
): Promise<TripRow> {
  const matchingTrip = await transitionTrip(transaction, trip, action, now, {
    ...changes,
    matchingExpiresAt: addMilliseconds(now, MATCHING_TIMEOUT_MS),
    offerCount: 0,
    eligibleGuideCount: 0,
  });
  return makeNextOffer(transaction, matchingTrip, now);
}

/** Ends the pending offer of a locked trip, if it has one, which frees its guide for other trips. */
export async function closePendingOffer(
  transaction: DatabaseTransaction,
  trip: TripRow,
  status: 'declined' | 'expired' | 'revoked',
  now: Date,
): Promise<void> {
  if (trip.offerExpiresAt) {
    const { guideId } = await updatePendingOffer(transaction, trip.id, status);
    await retryMatchingNearGuide(transaction, guideId, now);
  }
}

/**
 * Continues a locked trip that has no pending offer: offers it to the next guide, waits for a
 * guide to become free, or ends it as `no_match`.
 */
export async function makeNextOffer(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<TripRow> {
  const remainingMs = Number(trip.matchingExpiresAt) - now.getTime();
  if (remainingMs <= 0) {
    return transitionTrip(transaction, trip, 'expire_matching', now);
  }

  const candidate = await findBestCandidate(transaction, trip);
  const eligibleGuideCount = trip.offerCount + (candidate?.candidateCount ?? 0);
  if (!candidate || candidate.hasPendingOffer) {
    const nextDeadlineAt = addMilliseconds(now, Math.min(RETRY_INTERVAL_MS, remainingMs));
    const isUnchanged = !trip.offerExpiresAt && eligibleGuideCount === trip.eligibleGuideCount;
    return isUnchanged
      ? postponeDeadline(transaction, trip, nextDeadlineAt)
      : updateTrip(transaction, trip, { eligibleGuideCount, offerExpiresAt: null, nextDeadlineAt });
  }

  const offer = await insertPendingOffer(transaction, {
    tripId: trip.id,
    guideId: candidate.guideId,
    createdAt: now,
    expiresAt: addMilliseconds(now, Math.min(OFFER_TIMEOUT_MS, remainingMs)),
  });
  if (!offer) {
    return makeNextOffer(transaction, trip, now);
  }
  await publishOffer(transaction, serializeOffer(offer));
  return updateTrip(transaction, trip, {
    eligibleGuideCount,
    offerCount: trip.offerCount + 1,
    offerExpiresAt: offer.expiresAt,
    nextDeadlineAt: offer.expiresAt,
  });
}
