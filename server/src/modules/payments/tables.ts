import type { Generated, Selectable } from 'kysely';

export type ChargeKind = 'fare' | 'cancel_fee' | 'tip';
export type ChargeStatus = 'pending' | 'succeeded' | 'failed';

interface ChargeTable {
  /** Also the idempotency key at the processor, so retrying a declined charge takes a new row. */
  id: Generated<string>;
  /** The user who owes the charge. Null once it has succeeded, and after account deletion. */
  userId: string | null;
  tripId: string;
  kind: ChargeKind;
  clientId: string | null;
  amountCents: number;
  status: ChargeStatus;
  /** True for a failed charge that a newer row of the same trip and kind replaces. */
  isSuperseded: Generated<boolean>;
  /** True for the one retry that follows account deletion. */
  isFinalAttempt: Generated<boolean>;
  paymentMethodId: string;
  cardBrand: string;
  cardLast4: string;
  declineMessage: string | null;
  attemptCount: Generated<number>;
  nextAttemptAt: Date;
  createdAt: Date;
}

interface CardSetupTable {
  id: Generated<string>;
  userId: string;
  processorSetupId: string;
  isConfirmed: Generated<boolean>;
  createdAt: Date;
}

interface CardDetachmentTable {
  paymentMethodId: string;
  nextAttemptAt: Date;
}

export type ChargeRow = Selectable<ChargeTable>;

export interface PaymentTables {
  charges: ChargeTable;
  cardSetups: CardSetupTable;
  cardDetachments: CardDetachmentTable;
}
