import { HOUR_MS, SECOND_MS } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../worker.js';
import { sendDueResetCodes } from './passwordReset.js';

async function deleteExpiredCredentials({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('authTokens').where('expiresAt', '<=', clock.now()).execute();
  await db.deleteFrom('passwordResets').where('expiresAt', '<=', clock.now()).execute();
}

export const authJobs: Job[] = [
  { name: 'sendDueResetCodes', intervalMs: SECOND_MS, run: sendDueResetCodes },
  { name: 'deleteExpiredCredentials', intervalMs: HOUR_MS, run: deleteExpiredCredentials },
];
