import assert from 'node:assert';

import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Tables } from '../../db/tables.js';
import { buildIsWithin, NEARBY_RADIUS_MI } from '../guides/expressions.js';
import type { TripRow } from '../trips/tables.js';

export const SEARCH_RADIUS_MI = 25;

export const INELIGIBILITY_REASONS = [
  'unavailable',
  'activity_not_offered',
  'too_far',
  'on_trip',
  'higher_tier',
  'rate_above_maximum',
] as const;

export type IneligibilityReason = (typeof INELIGIBILITY_REASONS)[number];

export type MatchCriteria = Pick<
  TripRow,
  'userId' | 'placeLocation' | 'activity' | 'referralGuideId' | 'requestedGuideId' | 'maxRateCents'
>;

/** Values, or references to the columns of an outer query that hold them. */
export type SqlOperands<Values> = { [Key in keyof Values]: Values[Key] | Expression<Values[Key]> };

interface GuideRateSummary {
  eligibleGuideCount: number;
  minRateCents: number | null;
  maxRateCents: number | null;
  higherTierGuideCount: number;
  higherTierMinRateCents: number | null;
}

type GuideQuery = SelectQueryBuilder<Tables, 'guides', object>;

function buildIsPreferred({
  referralGuideId,
  requestedGuideId,
}: SqlOperands<MatchCriteria>): RawBuilder<boolean> {
  return sql`guides.id = ANY (array_remove(ARRAY[${referralGuideId}, ${requestedGuideId}], NULL))`;
}

/**
 * The eligibility rule for a row of `guides`: null when the guide is eligible. A check that has
 * not passed reads `unavailable`, because explorers see this value.
 */
function buildIneligibilityReason(
  criteria: SqlOperands<MatchCriteria>,
): RawBuilder<IneligibilityReason | null> {
  const { userId, placeLocation, activity, maxRateCents } = criteria;
  return sql`CASE
    WHEN guides.background_check <> 'passed' OR NOT guides.is_available OR guides.lat IS NULL
      THEN 'unavailable'
    WHEN ${activity} <> ALL (guides.activities) THEN 'activity_not_offered'
    WHEN ${buildIsPreferred(criteria)} AND NOT ${buildIsWithin(placeLocation, NEARBY_RADIUS_MI)}
      THEN 'too_far'
    WHEN guides.is_on_trip THEN 'on_trip'
    WHEN guides.tier <= (SELECT tier FROM users WHERE id = ${userId}) THEN NULL
    WHEN ${maxRateCents}::integer IS NULL THEN 'higher_tier'
    WHEN guides.base_rate_cents > ${maxRateCents} THEN 'rate_above_maximum'
  END`;
}

/**
 * Selects the guides within the search radius, and the referral and chosen guides at any distance.
 * Two cheap conditions of the eligibility rule are repeated, so that they precede the distance.
 */
function selectConsideredGuides(db: Database, criteria: SqlOperands<MatchCriteria>): GuideQuery {
  const isInRadius = buildIsWithin(criteria.placeLocation, SEARCH_RADIUS_MI);
  return db
    .selectFrom('guides')
    .where(sql<boolean>`guides.is_available AND ${criteria.activity} = ANY (guides.activities)`)
    .where((eb) => eb.or([isInRadius, buildIsPreferred(criteria)]));
}

export function selectEligibleGuides(
  db: Database,
  criteria: SqlOperands<MatchCriteria>,
): GuideQuery {
  return selectConsideredGuides(db, criteria).where(buildIneligibilityReason(criteria), 'is', null);
}

/** Summarizes the eligible guides, and those whom only the tier and rate rule excludes. */
export function summarizeGuideRates(
  db: Database,
  criteria: MatchCriteria,
): Promise<GuideRateSummary> {
  const isEligible = sql<boolean>`reason IS NULL`;
  const isExcludedByTier = sql<boolean>`reason IN ('higher_tier', 'rate_above_maximum')`;
  return db
    .with(
      (cte) => cte('considered').materialized(),
      () =>
        selectConsideredGuides(db, criteria).select([
          'baseRateCents',
          buildIneligibilityReason(criteria).as('reason'),
        ]),
    )
    .selectFrom('considered')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isEligible).as('eligibleGuideCount'),
      fn.min('baseRateCents').filterWhere(isEligible).as('minRateCents'),
      fn.max('baseRateCents').filterWhere(isEligible).as('maxRateCents'),
      fn.countAll<number>().filterWhere(isExcludedByTier).as('higherTierGuideCount'),
      fn.min('baseRateCents').filterWhere(isExcludedByTier).as('higherTierMinRateCents'),
    ])
    .executeTakeFirstOrThrow();
}

const eligibilityQuery = prepareQuery(
  (db, { guideId, ...criteria }: Placeholders<MatchCriteria & { guideId: string }>) =>
    db
      .selectFrom('guides')
      .select([buildIneligibilityReason(criteria).as('ineligibilityReason'), 'baseRateCents'])
      .where('id', '=', guideId),
);

/** Reads the rate in the same statement, so it is the rate that passed the check. */
export async function checkEligibility(
  db: Database,
  criteria: MatchCriteria,
  guideId: string,
): Promise<{ ineligibilityReason: IneligibilityReason | null; baseRateCents: number }> {
  const eligibility = await eligibilityQuery.executeTakeFirst(db, { ...criteria, guideId });
  assert(eligibility, `guide ${guideId} does not exist`);
  return eligibility;
}
