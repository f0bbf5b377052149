import { addMilliseconds } from '../../clock.js';
import type { DatabaseTransaction } from '../../db/database.js';
import type { TripRow } from '../trips/tables.js';
import {
  postponeDeadlines,
  requireNextStatus,
  transitionTrip,
  type TripChanges,
  updateTrip,
} from '../trips/updates.js';
import { rankCandidates } from './candidates.js';
import { insertPendingOffer, updatePendingOffer } from './queries.js';
import { retryMatchingNearGuide } from './retries.js';
import { MATCHING_TIMEOUT_MS, OFFER_TIMEOUT_MS, RETRY_INTERVAL_MS } from './timeouts.js';

// Every function here takes a trip that the caller's transaction has locked.

type OfferOutcome = 'declined' | 'expired' | 'revoked';

type MatchingProgress = Pick<
  TripRow,
  'eligibleGuideCount' | 'offerCount' | 'offerExpiresAt' | 'nextRetryAt' | 'nextDeadlineAt'
>;

/** Offers the trip to the best free guide, if there is one, and returns the trip's new progress. */
async function makeNextOffer(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<MatchingProgress> {
  const { offerCount } = trip;
  const { candidateCount, bestGuideId } = await rankCandidates(transaction, trip);
  const eligibleGuideCount = offerCount + candidateCount;
  if (bestGuideId === null) {
    return {
      eligibleGuideCount,
      offerCount,
      offerExpiresAt: null,
      nextRetryAt: addMilliseconds(now, RETRY_INTERVAL_MS),
      nextDeadlineAt: trip.matchingExpiresAt,
    };
  }

  const remainingMs = Number(trip.matchingExpiresAt) - now.getTime();
  const expiresAt = addMilliseconds(now, Math.min(OFFER_TIMEOUT_MS, remainingMs));
  const isOffered = await insertPendingOffer(transaction, {
    tripId: trip.id,
    guideId: bestGuideId,
    createdAt: now,
    expiresAt,
  });
  if (!isOffered) {
    // Another trip's offer has committed, so the next ranking skips this guide.
    return makeNextOffer(transaction, trip, now);
  }
  return {
    eligibleGuideCount,
    offerCount: offerCount + 1,
    offerExpiresAt: expiresAt,
    nextRetryAt: null,
    nextDeadlineAt: expiresAt,
  };
}

/** Starts ten minutes of matching, with the first offer. */
export async function startMatching(
  transaction: DatabaseTransaction,
  trip: TripRow,
  action: 'start_matching' | 'withdraw',
  now: Date,
  changes: TripChanges = {},
): Promise<TripRow> {
  requireNextStatus(trip, action);
  const matchingExpiresAt = addMilliseconds(now, MATCHING_TIMEOUT_MS);
  const progress = await makeNextOffer(
    transaction,
    { ...trip, matchingExpiresAt, offerCount: 0 },
    now,
  );
  return transitionTrip(transaction, trip, action, now, {
    ...changes,
    ...progress,
    matchingExpiresAt,
  });
}

/** Ends the trip's pending offer, if it has one, which frees that guide for other trips. */
export async function closePendingOffer(
  transaction: DatabaseTransaction,
  trip: TripRow,
  outcome: OfferOutcome,
  now: Date,
): Promise<void> {
  if (trip.offerExpiresAt) {
    const { guideId } = await updatePendingOffer(transaction, trip.id, outcome);
    await retryMatchingNearGuide(transaction, guideId, now);
  }
}

/** Ends any pending offer, then asks the next guide, waits for one, or ends as `no_match`. */
export async function continueMatching(
  transaction: DatabaseTransaction,
  trip: TripRow,
  outcome: OfferOutcome,
  now: Date,
): Promise<TripRow> {
  await closePendingOffer(transaction, trip, outcome, now);
  if (now.getTime() >= Number(trip.matchingExpiresAt)) {
    return transitionTrip(transaction, trip, 'expire_matching', now);
  }
  const progress = await makeNextOffer(transaction, trip, now);
  const isUnchanged =
    !trip.offerExpiresAt &&
    !progress.offerExpiresAt &&
    progress.eligibleGuideCount === trip.eligibleGuideCount;
  return isUnchanged
    ? postponeDeadlines(transaction, trip, progress)
    : updateTrip(transaction, trip, progress);
}
