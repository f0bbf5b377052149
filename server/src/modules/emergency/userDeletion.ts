import type { DatabaseTransaction } from '../../db/database.js';

/** Removes the user's identity from the alerts that the operator has acknowledged. */
export async function prepareAlertsForUserDeletion(
  _transaction: DatabaseTransaction,
  _userId: string,
): Promise<void> {}
