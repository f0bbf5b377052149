import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { createPage, type Page } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import type { Coordinates } from '../routing/distance.js';
import { findPlacesByIds } from './queries.js';
import type { Place } from './schemas.js';
import { getPlace } from './service.js';
import type { SavedPlaceTable } from './tables.js';

/** The app keeps every saved place in its offline cache, whose size is bounded. */
export const MAX_SAVED_PLACE_COUNT = 1000;

interface SavedPlaceSearch {
  userId: string;
  origin?: Coordinates;
  after?: Pick<SavedPlaceTable, 'createdAt' | 'placeId'>;
  limit: number;
}

/** Returns the most recently saved places first. */
export async function listSavedPlaces(
  db: Database,
  { userId, origin, after, limit }: SavedPlaceSearch,
): Promise<Page<Place>> {
  const rows = await db
    .selectFrom('savedPlaces')
    .select(['createdAt', 'placeId'])
    .where('userId', '=', userId)
    .where(
      after
        ? sql<boolean>`(created_at, place_id) < (${after.createdAt}, ${after.placeId})`
        : sql.lit(true),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('placeId', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => row);
  const placeIds = items.map((item) => item.placeId);
  return { items: await findPlacesByIds(db, placeIds, origin), nextCursor };
}

/** Saving a place that is already saved changes nothing. */
export async function savePlace(db: Database, savedPlace: SavedPlaceTable): Promise<void> {
  const { userId, placeId } = savedPlace;
  await getPlace(db, placeId);

  const { otherCount } = await db
    .selectFrom('savedPlaces')
    .select((builder) => builder.fn.countAll<number>().as('otherCount'))
    .where('userId', '=', userId)
    .where('placeId', '!=', placeId)
    .executeTakeFirstOrThrow();
  if (otherCount >= MAX_SAVED_PLACE_COUNT) {
    const limitText = MAX_SAVED_PLACE_COUNT.toLocaleString('en-US');
    throw new ProblemError(
      409,
      'saved_place_limit',
      `a user can save at most ${limitText} places`,
      {
        userMessage: `You can save up to ${limitText} places. Remove one to save this place.`,
      },
    );
  }

  await db
    .insertInto('savedPlaces')
    .values(savedPlace)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeSavedPlace(
  db: Database,
  userId: string,
  placeId: number,
): Promise<void> {
  await db
    .deleteFrom('savedPlaces')
    .where('userId', '=', userId)
    .where('placeId', '=', placeId)
    .execute();
}
