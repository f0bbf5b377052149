import pg from 'pg';

import type { Database } from '../../db/database.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { assertActivitiesExist } from '../places/activities.js';
import { findGuides, hasTripWithGuide, upsertGuide, type Viewer } from './queries.js';
import type { Guide, GuideInput, PartnerGuide } from './schemas.js';

export const UNKNOWN_REFERRAL_CODE_MESSAGE = 'Code not found';

/** A guide whose check has not passed is visible only as a favorite or as a former guide. */
export async function getVisibleGuide(db: Database, viewer: Viewer, id: string): Promise<Guide> {
  const [guide] = await findGuides(db, viewer, [id]);
  if (
    guide &&
    (guide.backgroundCheck === 'passed' ||
      guide.isFavorite ||
      (await hasTripWithGuide(db, viewer.userId, id)))
  ) {
    return guide;
  }
  throw createNotFoundError('guide', id);
}

export async function saveGuide(
  db: Database,
  id: string,
  input: GuideInput,
): Promise<PartnerGuide> {
  await assertActivitiesExist(db, input.activities, 'activities');
  try {
    return await upsertGuide(db, id, { ...input, activities: [...new Set(input.activities)] });
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'guides_referral_code_key') {
      throw new ProblemError(
        409,
        'referral_code_taken',
        `referralCode ${input.referralCode} belongs to another guide`,
      );
    }
    throw error;
  }
}
