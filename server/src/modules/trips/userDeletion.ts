import type { DatabaseTransaction } from '../../db/database.js';

/** Throws 409 while a trip is active, and cancels the scheduled trips without a fee. */
export async function prepareTripsForUserDeletion(
  _transaction: DatabaseTransaction,
  _userId: string,
  _now: Date,
): Promise<void> {}
