import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Tables } from '../../db/tables.js';
import { buildDistanceM } from '../guides/expressions.js';
import type { TripRow } from '../trips/tables.js';
import { type MatchCriteria, selectEligibleGuides, type SqlOperands } from './eligibility.js';

interface CandidateRanking {
  candidateCount: number;
  /** The first candidate in match order who holds no other trip's offer. */
  bestGuideId: string | null;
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

const rankingQuery = prepareQuery((db, trip: Placeholders<TripRow>) => {
  const orderedIds = selectCandidates(db, trip).orderBy(sql`
    guides.id = ${trip.referralGuideId} DESC,
    guides.id = ${trip.requestedGuideId} DESC,
    round(${buildDistanceM(trip.placeLocation)}),
    guides.rating DESC,
    guides.id COLLATE "C"
  `);
  // Reading the array in order looks up pending offers only until a free guide is found.
  return sql<CandidateRanking>`
    WITH ranking AS MATERIALIZED (SELECT ARRAY${orderedIds} AS ids)
    SELECT cardinality(ids) AS candidate_count, (
      SELECT candidate.id FROM unnest(ids) WITH ORDINALITY AS candidate (id, rank)
      WHERE (SELECT id FROM offers WHERE guide_id = candidate.id AND status = 'pending') IS NULL
      ORDER BY rank
      LIMIT 1
    ) AS best_guide_id
    FROM ranking
  `;
});

export async function rankCandidates(db: Database, trip: TripRow): Promise<CandidateRanking> {
  const [ranking] = await rankingQuery.execute(db, trip);
  return ranking!;
}
