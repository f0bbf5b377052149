import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { processConcurrently } from '../../worker.js';

const RETRY_DELAY_MS = MINUTE_MS;

/** The request deletes the files after its commit. This row has the worker repeat that after a crash. */
export async function preparePhotosForUserDeletion(
  transaction: DatabaseTransaction,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('photoDeletions')
    .values({ userId, nextAttemptAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .execute();
}

export async function deleteDuePhotoFiles({
  db,
  clock,
  photoStorage,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const deletions = await db
    .updateTable('photoDeletions')
    .set({ nextAttemptAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .where('nextAttemptAt', '<=', now)
    .returning('userId')
    .execute();
  await processConcurrently(deletions, async ({ userId }) => {
    await photoStorage.deleteUserFiles(userId);
    await db.deleteFrom('photoDeletions').where('userId', '=', userId).execute();
  });
}
