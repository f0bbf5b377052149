import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../src/dependencies.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import type { UserRow } from '../../src/modules/users/tables.js';
import { createUniqueEmail } from './accountFlows.js';

/** Inserts a signed-in adult with a card that the fake processor approves. */
export async function createUserFixture(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  overrides: Partial<UserRow> = {},
) {
  const user = await db
    .insertInto('users')
    .values({
      email: createUniqueEmail(),
      passwordHash: 'unusable',
      name: 'Riley Morgan',
      phone: '+17195550142',
      birthDate: '1990-07-04',
      paymentMethodId: `pm_${randomUUID()}`,
      cardBrand: 'Visa',
      cardLast4: '4242',
      createdAt: clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    ...user,
    token: await issueToken(db, user.id, 'session', clock.now()),
    emergencyToken: await issueToken(db, user.id, 'emergency', clock.now()),
  };
}

export type UserFixture = Awaited<ReturnType<typeof createUserFixture>>;
