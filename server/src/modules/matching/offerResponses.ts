import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import type { TripRow } from '../trips/tables.js';
import { transitionTrip } from '../trips/updates.js';
import { checkEligibility } from './eligibility.js';
import { findOffer, lockTripOfOffer, updatePendingOffer } from './queries.js';
import { continueMatching } from './service.js';

type OfferResponse<Result> = (
  transaction: DatabaseTransaction,
  trip: TripRow,
  guideId: string,
  now: Date,
) => Promise<Result>;

/** Runs `respond` with the offer's trip locked. Throws 409 unless the offer is still pending. */
function respondToOffer<Result>(
  { db, clock }: Dependencies,
  offerId: string,
  respond: OfferResponse<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const trip = await lockTripOfOffer(transaction, offerId);
    const offer = await findOffer(transaction, offerId);
    if (!trip || !offer) {
      throw createNotFoundError('offer', offerId);
    }
    const now = clock.now();
    if (offer.status !== 'pending' || now >= offer.expiresAt) {
      throw new ProblemError(409, 'offer_not_pending', `offer ${offerId} is no longer pending`);
    }
    return respond(transaction, trip, offer.guideId, now);
  });
}

async function assignGuide(
  transaction: DatabaseTransaction,
  trip: TripRow,
  guideId: string,
  now: Date,
): Promise<TripRow | ProblemError> {
  const { ineligibilityReason, baseRateCents } = await checkEligibility(transaction, trip, guideId);
  if (ineligibilityReason) {
    await continueMatching(transaction, trip, 'revoked', now);
    // Returned, because throwing here would roll back the next offer.
    return new ProblemError(
      409,
      'guide_ineligible',
      `guide ${guideId} is no longer eligible: ${ineligibilityReason}`,
    );
  }
  await updatePendingOffer(transaction, trip.id, 'accepted');
  return transitionTrip(transaction, trip, 'accept', now, {
    guideId,
    hourlyRateCents: baseRateCents,
    acceptedAt: now,
  });
}

export async function acceptOffer(dependencies: Dependencies, offerId: string): Promise<TripRow> {
  const result = await respondToOffer(dependencies, offerId, assignGuide);
  if (result instanceof ProblemError) {
    throw result;
  }
  return result;
}

export function declineOffer(dependencies: Dependencies, offerId: string): Promise<TripRow> {
  return respondToOffer(dependencies, offerId, (transaction, trip, _guideId, now) =>
    continueMatching(transaction, trip, 'declined', now),
  );
}
