import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/problem.js';
import type { Activity } from './schemas.js';

export function listActivities(db: Database): Promise<Activity[]> {
  return db.selectFrom('activities').select(['key', 'label']).orderBy('sortOrder').execute();
}

export async function upsertActivity(db: Database, activity: Activity): Promise<void> {
  await db
    .insertInto('activities')
    .values(activity)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ label: activity.label }))
    .execute();
}

/** Throws a validation error for the request field `field` unless every key is an activity. */
export async function assertActivitiesExist(
  db: Database,
  keys: string[],
  field: string,
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const activities = await listActivities(db);
  const unknownKeys = keys.filter((key) => !activities.some((activity) => activity.key === key));
  if (unknownKeys.length > 0) {
    const message = `must be a key from GET /activities, received ${unknownKeys.join(', ')}`;
    throw createValidationError([{ field, message }]);
  }
}
