import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Tables } from '../../db/tables.js';
import { buildDistanceM } from '../guides/expressions.js';
import type { TripRow } from '../trips/tables.js';
import { type MatchCriteria, selectEligibleGuides, type SqlOperands } from './eligibility.js';

interface RankedCandidate {
  guideId: string;
  hasPendingOffer: boolean;
  candidateCount: number;
}

/** Selects the eligible guides who have had no offer for `trip`. */
export function selectCandidates(
  db: Database,
  trip: SqlOperands<MatchCriteria & { id: string }>,
): SelectQueryBuilder<Tables, 'guides', { guideId: string }> {
  return selectEligibleGuides(db, trip)
    .select('guides.id as guideId')
    .where(
      sql<boolean>`guides.id <> ALL (ARRAY(SELECT guide_id FROM offers WHERE trip_id = ${trip.id}))`,
    );
}

/** Returns the first candidate in match order. Those who hold another trip's offer come last. */
export function findBestCandidate(
  db: Database,
  trip: TripRow,
): Promise<RankedCandidate | undefined> {
  return selectCandidates(db, trip)
    .select([
      sql<boolean>`EXISTS (
        SELECT FROM offers WHERE guide_id = guides.id AND status = 'pending'
      )`.as('hasPendingOffer'),
      sql<number>`count(*) OVER ()`.as('candidateCount'),
    ])
    .orderBy('hasPendingOffer')
    .orderBy(sql`guides.id = ${trip.referralGuideId}`, 'desc')
    .orderBy(sql`guides.id = ${trip.requestedGuideId}`, 'desc')
    .orderBy(sql`round(${buildDistanceM(trip.placeLocation)})`)
    .orderBy('guides.rating', 'desc')
    .orderBy(sql`guides.id COLLATE "C"`)
    .limit(1)
    .executeTakeFirst();
}
