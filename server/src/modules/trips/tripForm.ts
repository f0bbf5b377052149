import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { createValidationError, ProblemError } from '../../http/problem.js';
import { isInUnitedStates } from '../catalog/unitedStates.js';
import { formatGeography } from '../guides/expressions.js';
import { findGuideByReferralCode, findGuides } from '../guides/queries.js';
import type { Guide } from '../guides/schemas.js';
import type { MatchCriteria } from '../matching/eligibility.js';
import type { Coordinates } from '../routing/distance.js';
import type { TripForm } from './requestSchemas.js';

export interface ResolvedTripForm {
  placePosition: Coordinates;
  criteria: MatchCriteria;
  /** Undefined when the form has no referral code or an unknown one. */
  referralGuide: Guide | undefined;
  requestedGuide: Guide | undefined;
}

function assertInServiceArea({ lat, lon }: Pick<TripForm, 'lat' | 'lon'>, subject: string): void {
  if (typeof lat === 'number' && typeof lon === 'number' && !isInUnitedStates({ lat, lon })) {
    throw new ProblemError(422, 'outside_service_area', `${subject} is outside the United States`, {
      userMessage: 'Not available in this area',
    });
  }
}

const listedPlaceQuery = prepareQuery((db, { placeId }: Placeholders<{ placeId: number }>) =>
  db
    .selectFrom('places')
    .select(['lat', 'lon', 'activities'])
    .where('id', '=', placeId)
    .where('deletedAt', 'is', null),
);

async function getBookablePlace(
  db: Database,
  { placeId, activity }: TripForm,
): Promise<Coordinates> {
  const place = await listedPlaceQuery.executeTakeFirst(db, { placeId });
  if (!place) {
    throw createValidationError([
      {
        field: 'placeId',
        message: `must identify a listed place, received ${placeId}`,
        userMessage: 'This place is no longer listed. Choose another one.',
      },
    ]);
  }
  if (!place.activities.includes(activity)) {
    throw createValidationError([
      {
        field: 'activity',
        message: `must be one of ${place.activities.join(', ')}, received ${activity}`,
        userMessage: 'That activity isn’t offered at this place.',
      },
    ]);
  }
  return place;
}

/** Looks up what the form refers to, for both the estimate and the request. */
export async function resolveTripForm(
  db: Database,
  userId: string,
  form: TripForm,
): Promise<ResolvedTripForm> {
  const { lat, lon } = await getBookablePlace(db, form);
  assertInServiceArea({ lat, lon }, `place ${form.placeId}`);
  assertInServiceArea(form, 'the position in lat and lon');

  const viewer = { userId, lat, lon };
  const referralGuide = form.referralCode
    ? await findGuideByReferralCode(db, viewer, form.referralCode)
    : undefined;
  const [requestedGuide] = form.requestedGuideId
    ? await findGuides(db, viewer, [form.requestedGuideId])
    : [];
  return {
    referralGuide,
    requestedGuide,
    placePosition: { lat, lon },
    criteria: {
      userId,
      placeLocation: formatGeography({ lat, lon }),
      activity: form.activity,
      referralGuideId: referralGuide?.id ?? null,
      requestedGuideId: requestedGuide?.id ?? null,
      maxRateCents: form.acceptHigherTier ? (form.maxRateCents ?? null) : null,
    },
  };
}
