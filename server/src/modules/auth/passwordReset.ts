import { randomInt } from 'node:crypto';

import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';
import type { MailMessage } from '../../gateways/mailGateway.js';
import { ProblemError } from '../../http/problem.js';
import { publishTokenRevocation } from '../../realtime/events.js';
import { processConcurrently } from '../../worker.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { type PasswordResetConfirmation, RESET_CODE_LENGTH, type Session } from './schemas.js';
import { createSession } from './service.js';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_MS = MINUTE_MS;
const MAIL_BATCH_SIZE = 10;

function createInvalidCodeError(): ProblemError {
  return new ProblemError(400, 'invalid_reset_code', 'code is incorrect, used or expired', {
    userMessage: 'That code isn’t right or has expired. Check the email, or ask for a new code.',
  });
}

function createResetMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Trailhail password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Trailhail app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you didn’t ask for this, you can ignore this email. Your password hasn’t changed.',
    ].join('\n\n'),
  };
}

/** Queues the mail in one statement, so that the reply's timing does not reveal an account. */
export async function requestPasswordReset(
  { db, clock }: Dependencies,
  email: string,
): Promise<void> {
  const nextSendAt = clock.now();
  const expiresAt = addMilliseconds(nextSendAt, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await db
    .insertInto('passwordResets')
    .columns(['userId', 'attemptCount', 'expiresAt', 'nextSendAt'])
    .expression(
      db
        .selectFrom('users')
        .select((eb) => [
          'id',
          eb.lit(0).as('attemptCount'),
          eb.val(expiresAt).as('expiresAt'),
          eb.val(nextSendAt).as('nextSendAt'),
        ])
        .where('email', '=', email),
    )
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ codeHash: null, attemptCount: 0, expiresAt, nextSendAt }),
    )
    .execute();
}

async function sendResetCode(
  { db, mailGateway }: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = await hashPassword(code);
  const resetUpdate = db.updateTable('passwordResets').where('userId', '=', userId);
  await resetUpdate.set({ codeHash }).execute();
  await mailGateway.sendMail(createResetMail(email, code));
  // A request made during the send has cleared `codeHash`, and still needs its own mail.
  await resetUpdate.set({ nextSendAt: null }).where('codeHash', '=', codeHash).execute();
}

export async function sendDueResetCodes(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();
  const dueUserIds = db
    .selectFrom('passwordResets')
    .select('userId')
    .where('nextSendAt', '<=', now)
    .where('expiresAt', '>', now)
    .limit(MAIL_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const resets = await db
    .updateTable('passwordResets')
    .from('users')
    .set({ nextSendAt: addMilliseconds(now, RESEND_DELAY_MS) })
    .whereRef('users.id', '=', 'userId')
    .where('userId', 'in', dueUserIds)
    .returning(['userId', 'email'])
    .execute();
  await processConcurrently(resets, ({ userId, email }) =>
    sendResetCode(dependencies, userId, email),
  );
}

/** Revokes every session. Emergency tokens stay, so that a phone's queued alert still arrives. */
export async function confirmPasswordReset(
  { db, clock }: Dependencies,
  { email, code, password }: PasswordResetConfirmation,
): Promise<Session> {
  // Counting before verifying keeps simultaneous guesses within the limit.
  const reset = await db
    .updateTable('passwordResets')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  const isCodeCorrect = await verifyPassword(reset?.codeHash, code);
  if (!reset || !isCodeCorrect) {
    throw createInvalidCodeError();
  }

  const { userId, codeHash } = reset;
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await transaction
      .deleteFrom('passwordResets')
      .where('userId', '=', userId)
      .where('codeHash', '=', codeHash)
      .returning('userId')
      .executeTakeFirstOrThrow(() => createInvalidCodeError());
    await transaction
      .deleteFrom('authTokens')
      .where('userId', '=', userId)
      .where('kind', '=', 'session')
      .execute();
    await publishTokenRevocation(transaction, userId);
    return createSession(transaction, userId, clock.now());
  });
}
