import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import type { TripRow } from '../trips/tables.js';
import { lockTrip, updateTrip } from '../trips/updates.js';
import { lockUser } from '../users/queries.js';
import { insertCharge, markChargeSuperseded } from './charges.js';
import type { TipRequest } from './schemas.js';
import { calculateTipDeadline } from './tipRules.js';

function assertTipAllowed({ status, endedAt }: TripRow, now: Date): void {
  if (status !== 'completed' || !endedAt) {
    throw new ProblemError(
      409,
      'trip_not_completed',
      `status must be completed, received ${status}`,
      {
        userMessage: 'You can add a tip once the trip has ended.',
      },
    );
  }
  const deadline = calculateTipDeadline(endedAt);
  if (now > deadline) {
    throw new ProblemError(409, 'tip_deadline_passed', `deadline was ${deadline.toISOString()}`, {
      userMessage: 'Tips can be added for 48 hours after a trip.',
    });
  }
}

/** Queues the tip's charge. After a decline, another attempt needs a new `clientId`. */
export function addTip(
  { db, clock }: Dependencies,
  userId: string,
  tripId: string,
  request: TipRequest,
): Promise<TripRow> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const trip = await lockTrip(transaction, tripId);
    if (trip?.userId !== userId) {
      throw createNotFoundError('trip', tripId);
    }
    const earlierTips = await transaction
      .selectFrom('charges')
      .selectAll()
      .where('tripId', '=', tripId)
      .where('kind', '=', 'tip')
      .execute();
    if (earlierTips.some((tip) => tip.clientId === request.clientId)) {
      return trip;
    }

    assertTipAllowed(trip, clock.now());
    const currentTip = earlierTips.find((tip) => !tip.isSuperseded);
    if (currentTip?.status === 'failed') {
      await markChargeSuperseded(transaction, currentTip.id);
    } else if (currentTip) {
      throw new ProblemError(409, 'already_tipped', `trip has a ${currentTip.status} tip`, {
        userMessage: 'You’ve already added a tip for this trip.',
      });
    }
    await insertCharge(transaction, { userId, tripId, kind: 'tip', ...request }, clock.now());
    return updateTrip(transaction, trip);
  });
}
