import type { Database, DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { createNotFoundError } from '../../http/problem.js';
import { isPaymentBlocked } from '../payments/charges.js';
import type { User } from './schemas.js';
import type { UserRow } from './tables.js';

export async function readUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'phone', 'birthDate', 'tier', 'createdAt'])
    .select(['paymentMethodId', 'cardBrand', 'cardLast4'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
  return {
    ...row,
    authSubject: row.id,
    isPaymentBlocked: await isPaymentBlocked(db, userId),
    createdAt: row.createdAt.toISOString(),
  };
}

const lockUserQuery = prepareQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate(),
);

/**
 * Serializes changes to an account. Take this lock before any trip's. It admits foreign key checks,
 * so that a transaction that holds a trip can still insert a charge without a deadlock.
 */
export function lockUserIfPresent(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<UserRow | undefined> {
  return lockUserQuery.executeTakeFirst(transaction, { userId });
}

export async function lockUser(transaction: DatabaseTransaction, userId: string): Promise<UserRow> {
  const user = await lockUserIfPresent(transaction, userId);
  if (!user) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}
