import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChargeResult, PaymentGateway } from '../../gateways/paymentGateway.js';
import { processConcurrently } from '../../worker.js';
import { lockUserIfPresent } from '../users/queries.js';
import type { UserRow } from '../users/tables.js';
import { publishChargeChange } from './chargeEvents.js';
import { insertCharge, markChargeSuperseded } from './charges.js';
import type { ChargeRow } from './tables.js';

const BATCH_SIZE = 50;

/** 10 s after the first attempt, doubling to about 10 minutes. */
const RETRY_DELAY = sql`interval '10 seconds' * 2 ^ least(attempt_count, 6)`;

/** Schedules the next attempt before making this one, so that a killed instance loses no charge. */
function claimDueCharges(db: Database, now: Date): Promise<ChargeRow[]> {
  const dueIds = db
    .selectFrom('charges')
    .select('id')
    .where('status', '=', 'pending')
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('charges')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      nextAttemptAt: sql`${now}::timestamptz + ${RETRY_DELAY}`,
    }))
    .where('id', 'in', dueIds)
    .returningAll()
    .execute();
}

async function fetchChargeResult(
  gateway: PaymentGateway,
  charge: ChargeRow,
): Promise<ChargeResult> {
  const { id: idempotencyKey, paymentMethodId, amountCents, tripId, kind } = charge;
  // The reply to an earlier attempt may have been lost after the capture.
  const earlierResult = charge.attemptCount > 1 ? await gateway.findCharge(idempotencyKey) : null;
  return (
    earlierResult ??
    gateway.createCharge({ idempotencyKey, paymentMethodId, amountCents, tripId, kind })
  );
}

/** Applies the retry of a card update or a deletion that happened while `charge` was pending. */
async function retryAfterAccountChange(
  transaction: DatabaseTransaction,
  charge: ChargeRow,
  user: UserRow | undefined,
  now: Date,
): Promise<void> {
  const { tripId, kind, amountCents, paymentMethodId, cardBrand, cardLast4 } = charge;
  if (user && user.paymentMethodId !== paymentMethodId) {
    await markChargeSuperseded(transaction, charge.id);
    await insertCharge(transaction, { userId: user.id, tripId, kind, amountCents }, now);
  }
  if (!user && !charge.isFinalAttempt) {
    await markChargeSuperseded(transaction, charge.id);
    const copy = { tripId, kind, amountCents, paymentMethodId, cardBrand, cardLast4 };
    await transaction
      .insertInto('charges')
      .values({
        ...copy,
        isFinalAttempt: true,
        status: 'pending',
        nextAttemptAt: now,
        createdAt: now,
      })
      .execute();
  }
}

async function recordChargeResult(
  transaction: DatabaseTransaction,
  charge: ChargeRow,
  result: ChargeResult,
  now: Date,
): Promise<void> {
  const user = charge.userId ? await lockUserIfPresent(transaction, charge.userId) : undefined;
  const isDeclined = result.status === 'declined';
  const { numUpdatedRows } = await transaction
    .updateTable('charges')
    .set(
      isDeclined
        ? { status: 'failed', declineMessage: result.declineMessage }
        : { status: 'succeeded', userId: null },
    )
    .where('id', '=', charge.id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    return;
  }
  if (isDeclined && charge.kind !== 'tip') {
    await retryAfterAccountChange(transaction, charge, user, now);
  }
  await publishChargeChange(transaction, charge.tripId);
}

/** Sends the pending charges that are due. No row is locked while the processor is called. */
export async function sendDueCharges({ db, clock, paymentGateway }: Dependencies): Promise<void> {
  await processConcurrently(await claimDueCharges(db, clock.now()), async (charge) => {
    const result = await fetchChargeResult(paymentGateway, charge);
    await db
      .transaction()
      .execute((transaction) => recordChargeResult(transaction, charge, result, clock.now()));
  });
}
