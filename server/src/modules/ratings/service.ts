import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { changeTrip, updateTrip } from '../trips/updates.js';
import { addStarsToGuide, findRatings } from './queries.js';
import type { Rating } from './schemas.js';

/** Saves the one rating of a completed trip. Repeating the same rating changes nothing. */
export function rateTrip(
  dependencies: Dependencies,
  userId: string,
  rating: Rating,
): Promise<void> {
  return changeTrip(dependencies, { id: rating.tripId, userId }, async (transaction, trip, now) => {
    if (trip.status !== 'completed' || !trip.guideId) {
      throw new ProblemError(
        409,
        'trip_not_completed',
        `status must be completed, is ${trip.status}`,
        {
          userMessage: 'You can rate your guide once the trip is complete.',
        },
      );
    }
    const [savedRating] = await findRatings(transaction, [trip.id]);
    if (savedRating?.stars === rating.stars && savedRating.comment === rating.comment) {
      return;
    }
    if (savedRating) {
      throw new ProblemError(409, 'already_rated', `trip ${trip.id} has a different rating`, {
        userMessage: 'You’ve already rated this trip.',
      });
    }
    await transaction
      .insertInto('ratings')
      .values({ ...rating, createdAt: now })
      .execute();
    await addStarsToGuide(transaction, trip.guideId, rating.stars);
    await updateTrip(transaction, trip);
  });
}
