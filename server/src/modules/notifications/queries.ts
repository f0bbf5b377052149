import type { Database } from '../../db/database.js';
import type { TripNotification } from './schemas.js';

/** Returns the name by which messages and notifications refer to a guide: the first name. */
export async function getGuideDisplayName(db: Database, guideId: string | null): Promise<string> {
  const guide = await db
    .selectFrom('guides')
    .select('name')
    .where('id', '=', guideId)
    .executeTakeFirst();
  return guide?.name.split(' ')[0] ?? 'Your guide';
}

/** Returns true for the first caller with this notification, on any instance. */
export async function claimPush(db: Database, { tripId, id }: TripNotification): Promise<boolean> {
  const claim = await db
    .insertInto('pushClaims')
    .values({ tripId, notificationId: id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('notificationId')
    .executeTakeFirst();
  return claim !== undefined;
}
