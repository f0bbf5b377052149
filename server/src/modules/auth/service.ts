import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { publishTokenRevocation } from '../../realtime/events.js';
import { readUser } from '../users/queries.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { Credentials, Session } from './schemas.js';
import { issueToken } from './tokens.js';

function createInvalidCredentialsError(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'email or password is incorrect', {
    userMessage: 'That email and password don’t match. Try again, or reset your password.',
  });
}

export async function createSession(db: Database, userId: string, now: Date): Promise<Session> {
  return {
    token: await issueToken(db, userId, 'session', now),
    emergencyToken: await issueToken(db, userId, 'emergency', now),
    user: await readUser(db, userId),
  };
}

export async function signUpUser(
  { db, clock }: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, passwordHash, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new ProblemError(409, 'email_taken', 'a user with this email exists', {
        userMessage: 'That email already has an account. Sign in instead.',
      });
    }
    return createSession(transaction, user.id, clock.now());
  });
}

export async function logInUser(
  { db, clock }: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  const userQuery = db.selectFrom('users').select('passwordHash').where('email', '=', email);
  const passwordHash = (await userQuery.executeTakeFirst())?.passwordHash;
  const isPasswordCorrect = await verifyPassword(passwordHash, password);
  if (!passwordHash || !isPasswordCorrect) {
    throw createInvalidCredentialsError();
  }
  return db.transaction().execute(async (transaction) => {
    // A reset or a deletion may have committed during the verification.
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => createInvalidCredentialsError());
    return createSession(transaction, user.id, clock.now());
  });
}

export function revokeSession(db: Database, userId: string, tokenId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('authTokens').where('id', '=', tokenId).execute();
    await publishTokenRevocation(transaction, userId);
  });
}
