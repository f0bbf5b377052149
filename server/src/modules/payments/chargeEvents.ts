import type { DatabaseTransaction } from '../../db/database.js';
import { lockTrip, updateTrip } from '../trips/updates.js';

/** Sends the trip's next version to the app. The trip of a deleted account no longer exists. */
export async function publishChargeChange(
  transaction: DatabaseTransaction,
  tripId: string,
): Promise<void> {
  const trip = await lockTrip(transaction, tripId);
  if (trip) {
    await updateTrip(transaction, trip);
  }
}
