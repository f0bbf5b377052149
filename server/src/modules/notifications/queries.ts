import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';

const guideNameQuery = prepareQuery((db, { guideId }: Placeholders<{ guideId: string | null }>) =>
  db.selectFrom('guides').select('name').where('id', '=', guideId),
);

/** Returns the name by which messages and notifications refer to a guide: the first name. */
export async function getGuideDisplayName(db: Database, guideId: string | null): Promise<string> {
  const guide = await guideNameQuery.executeTakeFirst(db, { guideId });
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
