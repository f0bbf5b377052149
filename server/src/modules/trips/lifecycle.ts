import assert from 'node:assert';

import type { DatabaseTransaction } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { closePendingOffer, startMatching } from '../matching/service.js';
import { insertCharge } from '../payments/charges.js';
import { calculateCancelFeeCents } from './cancelFee.js';
import { calculateFare } from './fare.js';
import type { ReportedStatus } from './requestSchemas.js';
import { calculateArrivalExpiry } from './schedule.js';
import type { CancelReason } from './status.js';
import type { TripRow } from './tables.js';
import { requireNextStatus, transitionTrip } from './updates.js';

// Every function here takes a trip that the caller's transaction has locked.

async function completeTrip(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<TripRow> {
  requireNextStatus(trip, 'complete');
  const { id: tripId, userId, startedAt, hourlyRateCents, groupSize } = trip;
  assert(startedAt && hourlyRateCents, `trip ${tripId} lacks startedAt or hourlyRateCents`);
  const durationMs = now.getTime() - startedAt.getTime();
  const fareCents = calculateFare({ durationMs, hourlyRateCents, groupSize }).totalCents;
  await insertCharge(transaction, { userId, tripId, kind: 'fare', amountCents: fareCents }, now);
  return transitionTrip(transaction, trip, 'complete', now, { endedAt: now, fareCents });
}

/** Moves the trip one step to `status`. Repeating the current status changes nothing. */
export async function advanceTrip(
  transaction: DatabaseTransaction,
  trip: TripRow,
  status: ReportedStatus,
  now: Date,
): Promise<TripRow> {
  if (trip.status === status) {
    return trip;
  }
  switch (status) {
    case 'guide_en_route':
      return transitionTrip(transaction, trip, 'depart', now, { departedAt: now });
    case 'arrived':
      return transitionTrip(transaction, trip, 'arrive', now, {
        arrivedAt: now,
        nextDeadlineAt: calculateArrivalExpiry(now, trip.plannedStartAt),
      });
    case 'in_progress':
      return transitionTrip(transaction, trip, 'start', now, { startedAt: now });
    case 'completed':
      return completeTrip(transaction, trip, now);
  }
}

/** Returns the trip to matching. The guide's accepted offer excludes them from another. */
export function withdrawGuide(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<TripRow> {
  return startMatching(transaction, trip, 'withdraw', now, {
    hasGuideWithdrawn: true,
    guideId: null,
    hourlyRateCents: null,
    acceptedAt: null,
    departedAt: null,
    arrivedAt: null,
  });
}

/** Never charges more than `expectedFeeCents`. Cancelling a cancelled trip changes nothing. */
export async function cancelTripAsExplorer(
  transaction: DatabaseTransaction,
  trip: TripRow,
  expectedFeeCents: number,
  now: Date,
): Promise<TripRow> {
  if (trip.status === 'cancelled') {
    return trip;
  }
  requireNextStatus(trip, 'cancel');
  const cancelFeeCents = calculateCancelFeeCents(trip, now);
  if (cancelFeeCents > expectedFeeCents) {
    throw new ProblemError(
      409,
      'cancel_fee_changed',
      `expectedFeeCents must be at least ${cancelFeeCents}, received ${expectedFeeCents}`,
      {
        cancelFeeCents,
        userMessage: 'Cancelling this trip now has a fee.',
      },
    );
  }
  await closePendingOffer(transaction, trip, 'revoked', now);
  if (cancelFeeCents > 0) {
    const { id: tripId, userId } = trip;
    await insertCharge(
      transaction,
      { userId, tripId, kind: 'cancel_fee', amountCents: cancelFeeCents },
      now,
    );
  }
  return transitionTrip(transaction, trip, 'cancel', now, {
    cancelledAt: now,
    cancelReason: 'explorer',
    cancelFeeCents,
  });
}

/** Cancels without a fee. */
export function cancelTripAsSystem(
  transaction: DatabaseTransaction,
  trip: TripRow,
  cancelReason: Exclude<CancelReason, 'explorer'>,
  now: Date,
): Promise<TripRow> {
  const action = cancelReason === 'arrival_expired' ? 'expire_arrival' : 'cancel';
  return transitionTrip(transaction, trip, action, now, {
    cancelledAt: now,
    cancelReason,
    cancelFeeCents: 0,
  });
}
