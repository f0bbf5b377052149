import { hash, randomBytes } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { TokenKind } from './tables.js';

const TOKEN_BYTE_COUNT = 32;

/** The emergency token outlives the session, so that a queued alert is always deliverable. */
export const TOKEN_LIFETIME_MS: Record<TokenKind, number> = {
  session: 90 * DAY_MS,
  emergency: 730 * DAY_MS,
};

export interface ValidToken {
  id: string;
  userId: string;
  expiresAt: Date;
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns a new random token and stores only its hash. */
export async function issueToken(
  db: Database,
  userId: string,
  kind: TokenKind,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS[kind]);
  await db
    .insertInto('authTokens')
    .values({ tokenHash: hashToken(token), userId, kind, expiresAt })
    .execute();
  return token;
}

const validTokenQuery = prepareQuery(
  (
    db,
    { tokenHash, kinds, now }: Placeholders<{ tokenHash: Buffer; kinds: TokenKind[]; now: Date }>,
  ) =>
    db
      .selectFrom('authTokens')
      .select(['id', 'userId', 'expiresAt'])
      .where('tokenHash', '=', tokenHash)
      .where('kind', '=', db.fn.any(kinds))
      .where('expiresAt', '>', now),
);

export function findValidToken(
  db: Database,
  token: string,
  acceptedKinds: TokenKind[],
  now: Date,
): Promise<ValidToken | undefined> {
  return validTokenQuery.executeTakeFirst(db, {
    tokenHash: hashToken(token),
    kinds: acceptedKinds,
    now,
  });
}
