import type { Database } from '../../db/database.js';
import { PREPARED } from '../../db/preparedStatements.js';

/** Returns the name by which messages and notifications refer to a guide: the first name. */
export async function getGuideDisplayName(db: Database, guideId: string | null): Promise<string> {
  const guide = await db
    .selectFrom('guides')
    .select('name')
    .where('id', '=', guideId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return guide?.name.split(' ')[0] ?? 'Your guide';
}

/** Returns true for the first caller with this notification, on any instance. */
export async function claimPush(
  db: Database,
  userId: string,
  notificationId: string,
): Promise<boolean> {
  const claim = await db
    .insertInto('pushClaims')
    .values({ userId, notificationId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('notificationId')
    .executeTakeFirst();
  return claim !== undefined;
}
