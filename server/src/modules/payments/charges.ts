import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { ChargeKind, ChargeRow, ChargeStatus } from './tables.js';

interface NewCharge {
  userId: string;
  tripId: string;
  kind: ChargeKind;
  amountCents: number;
  clientId?: string;
  isFinalAttempt?: boolean;
}

/** A trip's fare or cancellation fee, and its tip. */
interface TripChargeSummary {
  chargeStatus: ChargeStatus | 'none';
  chargedCard: { brand: string; last4: string } | null;
  declineMessage: string | null;
  tipStatus: ChargeStatus | 'none';
  /** Null unless a tip is pending or has succeeded. */
  tipCents: number | null;
  tipDeclineMessage: string | null;
}

/** Inserts a pending charge on the user's current card. The worker sends it after the commit. */
export async function insertCharge(db: Database, charge: NewCharge, now: Date): Promise<void> {
  const card = await db
    .selectFrom('users')
    .select(['paymentMethodId', 'cardBrand', 'cardLast4'])
    .where('id', '=', charge.userId)
    .where('paymentMethodId', 'is not', null)
    .$narrowType<{ paymentMethodId: string; cardBrand: string; cardLast4: string }>()
    .executeTakeFirstOrThrow(() => new Error(`user ${charge.userId} has no payment method`));
  await db
    .insertInto('charges')
    .values({ ...charge, ...card, status: 'pending', nextAttemptAt: now, createdAt: now })
    .execute();
}

const unpaidChargesQuery = prepareQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectFrom('charges')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'failed')
    .where('kind', '!=', 'tip')
    .where('isSuperseded', '=', false)
    .orderBy('tripId'),
);

/** Lists the declined fares and fees that no retry has replaced. */
export function listUnpaidCharges(db: Database, userId: string): Promise<ChargeRow[]> {
  return unpaidChargesQuery.execute(db, { userId });
}

export async function isPaymentBlocked(db: Database, userId: string): Promise<boolean> {
  return (await listUnpaidCharges(db, userId)).length > 0;
}

/** Lists the newest charge of each kind for each of `tripIds`. */
export function listCurrentCharges(db: Database, tripIds: string[]): Promise<ChargeRow[]> {
  return db
    .selectFrom('charges')
    .selectAll()
    .where((eb) => eb('tripId', '=', eb.fn.any(eb.val(tripIds))))
    .where('isSuperseded', '=', false)
    .execute();
}

/** Summarizes one trip's rows in the result of `listCurrentCharges`. */
export function summarizeTripCharges(charges: ChargeRow[], tripId: string): TripChargeSummary {
  const payment = charges.find((charge) => charge.tripId === tripId && charge.kind !== 'tip');
  const tip = charges.find((charge) => charge.tripId === tripId && charge.kind === 'tip');
  return {
    chargeStatus: payment?.status ?? 'none',
    chargedCard: payment ? { brand: payment.cardBrand, last4: payment.cardLast4 } : null,
    declineMessage: payment?.declineMessage ?? null,
    tipStatus: tip?.status ?? 'none',
    tipCents: tip && tip.status !== 'failed' ? tip.amountCents : null,
    tipDeclineMessage: tip?.declineMessage ?? null,
  };
}

export async function markChargeSuperseded(db: Database, chargeId: string): Promise<void> {
  await db.updateTable('charges').set({ isSuperseded: true }).where('id', '=', chargeId).execute();
}

/** Replaces each unpaid charge with a pending one on the current card, and returns their trip IDs. */
export async function retryUnpaidCharges(
  db: Database,
  retry: Pick<NewCharge, 'userId' | 'isFinalAttempt'>,
  now: Date,
): Promise<string[]> {
  const unpaidCharges = await listUnpaidCharges(db, retry.userId);
  for (const { id, tripId, kind, amountCents } of unpaidCharges) {
    await markChargeSuperseded(db, id);
    await insertCharge(db, { ...retry, tripId, kind, amountCents }, now);
  }
  return unpaidCharges.map((charge) => charge.tripId);
}
