import { randomUUID } from 'node:crypto';

import type {
  CardSetupResult,
  ChargeRequest,
  ChargeResult,
} from '../../src/gateways/paymentGateway.js';
import type { ChargeOutcome, DevDatabase } from '../devTables.js';

export const DECLINED_RESULT = {
  status: 'declined',
  declineMessage: 'Your card was declined. Try another card or contact your bank.',
} as const;

/** The fake processor's records. It approves any payment method that it has not detached. */
export class ProcessorStore {
  constructor(private readonly db: DevDatabase) {}

  async createCardSetup(): Promise<string> {
    const id = `setup_${randomUUID()}`;
    await this.db
      .insertInto('dev.cardSetups')
      .values({ id, result: { status: 'incomplete' } })
      .execute();
    return id;
  }

  async findCardSetupResult(id: string): Promise<CardSetupResult | undefined> {
    const query = this.db.selectFrom('dev.cardSetups').select('result').where('id', '=', id);
    return (await query.executeTakeFirst())?.result;
  }

  async setCardSetupResult(id: string, result: CardSetupResult): Promise<void> {
    await this.db.updateTable('dev.cardSetups').set({ result }).where('id', '=', id).execute();
  }

  /** Each queued outcome applies to one new charge, in order. */
  async enqueueChargeOutcome(outcome: ChargeOutcome): Promise<void> {
    await this.db.insertInto('dev.chargeOutcomes').values({ outcome }).execute();
  }

  /** Records a charge unless its key is known, and returns the queued outcome that it consumed. */
  async recordCharge(request: ChargeRequest): Promise<ChargeOutcome | undefined> {
    if (await this.findChargeResult(request.idempotencyKey)) {
      return undefined;
    }
    const outcome = await this.dequeueChargeOutcome();
    const isDeclined =
      outcome === 'decline' || (await this.isCardDetached(request.paymentMethodId));
    await this.db
      .insertInto('dev.charges')
      .values({ ...request, status: isDeclined ? 'declined' : 'succeeded' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return outcome;
  }

  async findChargeResult(idempotencyKey: string): Promise<ChargeResult | undefined> {
    const charge = await this.db
      .selectFrom('dev.charges')
      .select('status')
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst();
    return charge && (charge.status === 'declined' ? DECLINED_RESULT : { status: 'succeeded' });
  }

  /** Lists the charges that took money, oldest first. */
  listCaptures(tripId?: string): Promise<ChargeRequest[]> {
    const query = this.db
      .selectFrom('dev.charges')
      .select(['idempotencyKey', 'paymentMethodId', 'amountCents', 'tripId', 'kind'])
      .where('status', '=', 'succeeded')
      .orderBy('id');
    return (tripId ? query.where('tripId', '=', tripId) : query).execute();
  }

  async detachCard(paymentMethodId: string): Promise<void> {
    await this.db
      .insertInto('dev.detachedCards')
      .values({ paymentMethodId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async isCardDetached(paymentMethodId: string): Promise<boolean> {
    const rows = await this.db
      .selectFrom('dev.detachedCards')
      .selectAll()
      .where('paymentMethodId', '=', paymentMethodId)
      .execute();
    return rows.length > 0;
  }

  private async dequeueChargeOutcome(): Promise<ChargeOutcome | undefined> {
    const firstId = this.db
      .selectFrom('dev.chargeOutcomes')
      .select('id')
      .orderBy('id')
      .limit(1)
      .forUpdate()
      .skipLocked();
    const query = this.db.deleteFrom('dev.chargeOutcomes').where('id', '=', firstId);
    return (await query.returning('outcome').executeTakeFirst())?.outcome;
  }
}
