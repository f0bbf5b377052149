import type { Dependencies } from '../../dependencies.js';
import { createValidationError } from '../../http/problem.js';
import { publishTokenRevocation } from '../../realtime/events.js';
import { prepareAlertsForUserDeletion } from '../emergency/userDeletion.js';
import { preparePaymentsForUserDeletion } from '../payments/userDeletion.js';
import { preparePhotosForUserDeletion } from '../photos/userDeletion.js';
import { prepareTripsForUserDeletion } from '../trips/userDeletion.js';
import { isAdult, MINIMUM_AGE_YEARS } from './age.js';
import { lockUser, readUser, updateUser } from './queries.js';
import type { ProfileUpdate, User } from './schemas.js';

export async function updateProfile(
  { db, clock }: Dependencies,
  userId: string,
  { timeZone = 'UTC', ...changes }: ProfileUpdate,
): Promise<User> {
  if (changes.birthDate && !isAdult(changes.birthDate, clock.now(), timeZone)) {
    throw createValidationError([
      {
        field: 'birthDate',
        message: `must be at least ${MINIMUM_AGE_YEARS} years ago`,
        userMessage: `You must be ${MINIMUM_AGE_YEARS} or older to use Trailhail.`,
      },
    ]);
  }
  if (Object.keys(changes).length > 0) {
    await updateUser(db, userId, changes);
  }
  return readUser(db, userId);
}

/** Deletes the user's row, whose foreign keys cascade to the tokens and all other personal rows. */
export async function deleteUser(
  { db, clock, photoStorage, logger }: Dependencies,
  userId: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await prepareTripsForUserDeletion(transaction, userId, now);
    await prepareAlertsForUserDeletion(transaction, userId);
    await preparePaymentsForUserDeletion(transaction, user, now);
    await preparePhotosForUserDeletion(transaction, userId, now);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await publishTokenRevocation(transaction, userId);
  });
  await photoStorage.deleteUserFiles(userId).catch((error: unknown) => {
    logger.error({ err: error }, 'photo deletion failed; the worker will repeat it');
  });
}
