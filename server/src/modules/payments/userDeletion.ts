import type { DatabaseTransaction } from '../../db/database.js';
import type { UserRow } from '../users/tables.js';
import { enqueueCardDetachment } from './cardDetachment.js';
import { retryUnpaidCharges } from './charges.js';

/** Queues one last attempt at each unpaid charge, after which the worker detaches the card. */
export async function preparePaymentsForUserDeletion(
  transaction: DatabaseTransaction,
  user: UserRow,
  now: Date,
): Promise<void> {
  if (user.paymentMethodId) {
    await retryUnpaidCharges(transaction, { userId: user.id, isFinalAttempt: true }, now);
    await enqueueCardDetachment(transaction, user.paymentMethodId, now);
  }
}
