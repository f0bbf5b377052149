import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Tables } from '../../db/tables.js';
import { readOrigin } from '../../http/coordinateSchemas.js';
import { createPage } from '../../http/pagination.js';
import {
  buildIsWithin,
  buildPublicDistanceMi,
  formatGeography,
  NEARBY_RADIUS_MI,
  roundedRating,
} from './expressions.js';
import type { Guide, GuideInput, GuideList, NearbyGuidesQuery, PartnerGuide } from './schemas.js';

/** The explorer who reads a guide, and the position that `distanceMi` is measured from. */
export interface Viewer {
  userId: string;
  lat?: number;
  lon?: number;
}

const PROFILE_COLUMNS = [
  'guides.id',
  'guides.name',
  'guides.bio',
  'guides.photoUrl',
  'guides.tier',
  'guides.activities',
  'guides.baseRateCents',
  'guides.ratingCount',
  roundedRating.as('rating'),
] as const;

const PARTNER_COLUMNS = [
  ...PROFILE_COLUMNS,
  'backgroundCheck',
  'isAvailable',
  'referralCode',
  'lat',
  'lon',
] as const;

/** Selects what an explorer may see: no coordinates, referral code or unpassed check result. */
function selectGuides(db: Database, viewer: Viewer): SelectQueryBuilder<Tables, 'guides', Guide> {
  const origin = readOrigin(viewer);
  const distanceMi = origin ? buildPublicDistanceMi(origin) : sql`NULL`;
  return db.selectFrom('guides').select([
    ...PROFILE_COLUMNS,
    sql<'passed' | null>`CASE background_check WHEN 'passed' THEN 'passed' END`.as(
      'backgroundCheck',
    ),
    sql<boolean>`background_check = 'passed' AND is_available AND NOT is_on_trip`.as('isAvailable'),
    sql<boolean>`EXISTS (
      SELECT FROM favorites WHERE user_id = ${viewer.userId} AND guide_id = guides.id
    )`.as('isFavorite'),
    sql<number | null>`round(${distanceMi})`.as('distanceMi'),
  ]);
}

export async function findGuides(db: Database, viewer: Viewer, ids: string[]): Promise<Guide[]> {
  return ids.length === 0 ? [] : selectGuides(db, viewer).where('id', 'in', ids).execute();
}

export function findGuideByReferralCode(
  db: Database,
  viewer: Viewer,
  referralCode: string,
): Promise<Guide | undefined> {
  return selectGuides(db, viewer).where('referralCode', '=', referralCode).executeTakeFirst();
}

export async function listNearbyGuides(
  db: Database,
  userId: string,
  { lat, lon, activity: activityKeys, cursor: offset = 0, limit }: NearbyGuidesQuery,
): Promise<GuideList> {
  const distanceMi = buildPublicDistanceMi({ lat, lon });
  const query = selectGuides(db, { userId, lat, lon })
    .where('backgroundCheck', '=', 'passed')
    // The wider test uses the index, and excludes no guide that the next one admits.
    .where(buildIsWithin(formatGeography({ lat, lon }), NEARBY_RADIUS_MI + 1))
    .where(distanceMi, '<=', NEARBY_RADIUS_MI)
    .$if(activityKeys.length > 0, (guides) =>
      guides.where('activities', '&&', sql.val(activityKeys)),
    );
  const [rows, { totalCount }] = await Promise.all([
    query
      .orderBy(distanceMi)
      .orderBy('id')
      .offset(offset)
      .limit(limit + 1)
      .execute(),
    query.clearSelect().select(db.fn.countAll<number>().as('totalCount')).executeTakeFirstOrThrow(),
  ]);
  return { ...createPage(rows, limit, () => offset + limit), totalCount };
}

/** Lists the newest favorite first. */
export function listFavoriteGuides(db: Database, viewer: Viewer): Promise<Guide[]> {
  return selectGuides(db, viewer)
    .innerJoin('favorites', 'favorites.guideId', 'guides.id')
    .where('favorites.userId', '=', viewer.userId)
    .orderBy('favorites.createdAt', 'desc')
    .orderBy('guides.id')
    .execute();
}

export async function insertFavorite(
  db: Database,
  userId: string,
  guideId: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('favorites')
    .values({ userId, guideId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFavorite(db: Database, userId: string, guideId: string): Promise<void> {
  await db
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('guideId', '=', guideId)
    .execute();
}

export async function hasTripWithGuide(
  db: Database,
  userId: string,
  guideId: string,
): Promise<boolean> {
  const trip = await db
    .selectFrom('trips')
    .select('id')
    .where('userId', '=', userId)
    .where('guideId', '=', guideId)
    .limit(1)
    .executeTakeFirst();
  return trip !== undefined;
}

export function findPartnerGuide(db: Database, id: string): Promise<PartnerGuide | undefined> {
  return db.selectFrom('guides').select(PARTNER_COLUMNS).where('id', '=', id).executeTakeFirst();
}

export async function upsertGuide(
  db: Database,
  id: string,
  { rating, ratingCount, ...profile }: GuideInput,
): Promise<PartnerGuide> {
  // ON CONFLICT locks the row's keys even when they stay the same, which blocks offers to the guide.
  const updatedGuide = await db
    .updateTable('guides')
    .set(profile)
    .where('id', '=', id)
    .returning(PARTNER_COLUMNS)
    .executeTakeFirst();
  if (updatedGuide) {
    return updatedGuide;
  }
  return db
    .insertInto('guides')
    .values({ id, ...profile, rating, ratingCount })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .returning(PARTNER_COLUMNS)
    .executeTakeFirstOrThrow();
}
