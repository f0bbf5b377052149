import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { processConcurrently } from '../../worker.js';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = MINUTE_MS;

export async function enqueueCardDetachment(
  db: Database,
  paymentMethodId: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('cardDetachments')
    .values({ paymentMethodId, nextAttemptAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Detaches replaced and deleted cards, once no pending charge needs them. */
export async function detachDueCards({ db, clock, paymentGateway }: Dependencies): Promise<void> {
  const now = clock.now();
  const idsInUse = db
    .selectFrom('charges')
    .select('paymentMethodId')
    .where('status', '=', 'pending');
  const dueIds = db
    .selectFrom('cardDetachments')
    .select('paymentMethodId')
    .where('nextAttemptAt', '<=', now)
    .where('paymentMethodId', 'not in', idsInUse)
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const detachments = await db
    .updateTable('cardDetachments')
    .set({ nextAttemptAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .where('paymentMethodId', 'in', dueIds)
    .returning('paymentMethodId')
    .execute();

  await processConcurrently(detachments, async ({ paymentMethodId }) => {
    await paymentGateway.detachCard(paymentMethodId);
    await db.deleteFrom('cardDetachments').where('paymentMethodId', '=', paymentMethodId).execute();
  });
}
