import { addMilliseconds, SECOND_MS } from '../../clock.js';
import type { DatabaseTransaction } from '../../db/database.js';
import { continueMatching, startMatching } from '../matching/service.js';
import { isPaymentBlocked } from '../payments/charges.js';
import { cancelTripAsSystem } from './lifecycle.js';
import { hasActiveTrip } from './queries.js';
import type { TripRow } from './tables.js';
import { postponeDeadlines } from './updates.js';

const ACTIVE_TRIP_POLL_INTERVAL_MS = SECOND_MS;

/** Does not wait, because other transactions lock a user before the user's trips. */
async function tryLockUser(transaction: DatabaseTransaction, userId: string): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  return user !== undefined;
}

async function activateScheduledTrip(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<TripRow> {
  if (now >= trip.plannedStartAt) {
    return cancelTripAsSystem(transaction, trip, 'start_time_passed', now);
  }
  const isUserFree =
    (await tryLockUser(transaction, trip.userId)) &&
    !(await hasActiveTrip(transaction, trip.userId));
  if (!isUserFree) {
    return postponeDeadlines(transaction, trip, {
      nextDeadlineAt: addMilliseconds(now, ACTIVE_TRIP_POLL_INTERVAL_MS),
    });
  }
  if (await isPaymentBlocked(transaction, trip.userId)) {
    return cancelTripAsSystem(transaction, trip, 'payment_blocked', now);
  }
  return startMatching(transaction, trip, 'start_matching', now);
}

/** Processes a locked trip whose `nextDeadlineAt` has passed. */
export async function processDeadline(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<TripRow> {
  switch (trip.status) {
    case 'scheduled':
      return activateScheduledTrip(transaction, trip, now);
    case 'matching':
      return continueMatching(transaction, trip, 'expired', now);
    case 'arrived':
      return cancelTripAsSystem(transaction, trip, 'arrival_expired', now);
    default:
      throw new Error(`trip ${trip.id} has a deadline in status ${trip.status}`);
  }
}
