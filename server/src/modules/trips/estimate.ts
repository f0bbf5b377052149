import { MINUTE_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import type { Guide } from '../guides/schemas.js';
import {
  checkEligibility,
  type MatchCriteria,
  SEARCH_RADIUS_MI,
  summarizeGuideRates,
} from '../matching/eligibility.js';
import { calculateFare } from './fare.js';
import type { EstimateRequest } from './requestSchemas.js';
import type { GuideEligibility, TripEstimate } from './schemas.js';
import { resolveTripForm } from './tripForm.js';

async function describeEligibility(
  db: Database,
  criteria: MatchCriteria,
  guide: Guide | undefined,
): Promise<GuideEligibility | null> {
  if (!guide) {
    return null;
  }
  const { ineligibilityReason } = await checkEligibility(db, criteria, guide.id);
  return { guide, isEligible: ineligibilityReason === null, ineligibilityReason };
}

function estimateFareCents(
  { durationMinutes, groupSize }: EstimateRequest,
  hourlyRateCents: number | null,
): number | null {
  if (hourlyRateCents === null) {
    return null;
  }
  const durationMs = durationMinutes * MINUTE_MS;
  return calculateFare({ durationMs, hourlyRateCents, groupSize }).totalCents;
}

/** Describes the guides who are eligible now, for a scheduled trip too. */
export async function estimateTrip(
  db: Database,
  userId: string,
  request: EstimateRequest,
  now: Date,
): Promise<TripEstimate> {
  const form = await resolveTripForm(db, userId, request);
  const [{ minRateCents, maxRateCents, ...guideCounts }, referralGuide, requestedGuide] =
    await Promise.all([
      summarizeGuideRates(db, form.criteria),
      describeEligibility(db, form.criteria, form.referralGuide),
      describeEligibility(db, form.criteria, form.requestedGuide),
    ]);
  return {
    serverTime: now.toISOString(),
    durationMinutes: request.durationMinutes,
    searchRadiusMi: SEARCH_RADIUS_MI,
    ...guideCounts,
    minFareCents: estimateFareCents(request, minRateCents),
    maxFareCents: estimateFareCents(request, maxRateCents),
    referralGuide,
    requestedGuide,
  };
}
