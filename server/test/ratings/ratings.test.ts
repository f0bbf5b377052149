import { expect, it } from 'vitest';

import { setUpTripScenario, type TripClient } from '../trips/tripScenario.js';

const { app, createExplorer, createGuide, createTripInStatus } = await setUpTripScenario();

function postRating({ id, token }: Pick<TripClient, 'id' | 'token'>, fields: object) {
  return app.request('POST', '/ratings', { token, body: { tripId: id, ...fields } });
}

it('adds the rating to a new version of the trip', async () => {
  const trip = await createTripInStatus('completed');
  const { version } = await trip.getState();

  const response = await postRating(trip, { stars: 5, comment: 'Great pace.' });

  const rating = { tripId: trip.id, stars: 5, comment: 'Great pace.' };
  expect(response.body).toEqual(rating);
  expect(await trip.getState()).toMatchObject({ rating, version: version + 1 });
});

it("updates the guide's mean and count", async () => {
  await createGuide({ id: 'maya', rating: 4, ratingCount: 3 });
  const trip = await createTripInStatus('completed');

  await postRating(trip, { stars: 5 });

  expect((await trip.getState()).guide).toMatchObject({ rating: 4.25, ratingCount: 4 });
});

it('counts a repeated request once', async () => {
  const trip = await createTripInStatus('completed');

  const responses = await Promise.all([
    postRating(trip, { stars: 4 }),
    postRating(trip, { stars: 4 }),
  ]);

  expect(responses.map((response) => response.status)).toEqual([201, 201]);
  expect((await trip.getState()).guide).toMatchObject({ rating: 4, ratingCount: 1 });
});

it('returns 409 for a second, different rating', async () => {
  const trip = await createTripInStatus('completed');
  await postRating(trip, { stars: 4 });

  expect((await postRating(trip, { stars: 1 })).body).toMatchObject({
    status: 409,
    code: 'already_rated',
  });
});

it('returns 409 before the trip is completed', async () => {
  const trip = await createTripInStatus('in_progress');

  expect((await postRating(trip, { stars: 5 })).body).toMatchObject({
    status: 409,
    code: 'trip_not_completed',
  });
});

it("returns 404 for another user's trip", async () => {
  const { id } = await createTripInStatus('completed');
  const { token } = await createExplorer();

  expect((await postRating({ id, token }, { stars: 5 })).status).toBe(404);
});

it.each([0, 6, 4.5])('refuses %s stars', async (stars) => {
  const trip = await createTripInStatus('completed');

  expect((await postRating(trip, { stars })).body.errors).toMatchObject([{ field: 'stars' }]);
});

it.each([
  { codePointCount: 500, expectedStatus: 201 },
  { codePointCount: 501, expectedStatus: 400 },
])(
  'returns $expectedStatus for a comment of $codePointCount emoji',
  async ({ codePointCount, expectedStatus }) => {
    const trip = await createTripInStatus('completed');

    const response = await postRating(trip, { stars: 5, comment: '🥾'.repeat(codePointCount) });

    expect(response.status).toBe(expectedStatus);
  },
);

it("names the limit of a comment that is too long, in the explorer's words", async () => {
  const trip = await createTripInStatus('completed');

  const response = await postRating(trip, { stars: 5, comment: 'a'.repeat(501) });

  expect(response.body.errors).toMatchObject([
    { field: 'comment', userMessage: 'Use at most 500 characters.' },
  ]);
});
