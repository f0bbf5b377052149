import type { DatabaseTransaction } from '../../db/database.js';

/** Deletes the user's acknowledged alerts. The others keep their identity until acknowledged. */
export async function prepareAlertsForUserDeletion(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  // The lock makes a concurrent acknowledgment wait, so that it sees the deletion and anonymizes.
  await transaction
    .selectFrom('emergencyAlerts')
    .select('id')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  await transaction
    .deleteFrom('emergencyAlerts')
    .where('userId', '=', userId)
    .where('acknowledgedAt', 'is not', null)
    .execute();
}
