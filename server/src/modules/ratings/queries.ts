import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Rating } from './schemas.js';

export function findRatings(db: Database, tripIds: string[]): Promise<Rating[]> {
  return db
    .selectFrom('ratings')
    .select(['tripId', 'stars', 'comment'])
    .where('tripId', 'in', tripIds)
    .execute();
}

export async function addStarsToGuide(db: Database, guideId: string, stars: number): Promise<void> {
  await db
    .updateTable('guides')
    .set({
      rating: sql`(rating * rating_count + ${stars}) / (rating_count + 1)`,
      ratingCount: sql`rating_count + 1`,
    })
    .where('id', '=', guideId)
    .execute();
}
