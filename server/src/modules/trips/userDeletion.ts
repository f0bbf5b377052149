import type { DatabaseTransaction } from '../../db/database.js';
import { ProblemError } from '../../http/problem.js';
import { cancelTripAsSystem } from './lifecycle.js';
import { hasActiveTrip } from './queries.js';

/**
 * Throws 409 while a trip is active, and cancels the scheduled trips without a fee. The caller
 * holds the user's lock, without which no trip can become active.
 */
export async function prepareTripsForUserDeletion(
  transaction: DatabaseTransaction,
  userId: string,
  now: Date,
): Promise<void> {
  if (await hasActiveTrip(transaction, userId)) {
    throw new ProblemError(409, 'trip_active', 'the user has an active trip', {
      userMessage: 'Finish or cancel your current trip before you delete your account.',
    });
  }
  const scheduledTrips = await transaction
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'scheduled')
    .forNoKeyUpdate()
    .execute();
  for (const trip of scheduledTrips) {
    await cancelTripAsSystem(transaction, trip, 'account_deleted', now);
  }
}
