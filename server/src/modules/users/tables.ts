import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: Generated<string>;
  /** Trimmed and lowercased. */
  email: string;
  passwordHash: string;
  name: string | null;
  /** E.164. */
  phone: string | null;
  /** A calendar date, YYYY-MM-DD. */
  birthDate: string | null;
  tier: Generated<number>;
  paymentMethodId: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  createdAt: Date;
}

export type UserRow = Selectable<UserTable>;

export interface UserTables {
  users: UserTable;
}
