import { randomInt, randomUUID } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { lockTrip } from '../../src/modules/trips/updates.js';
import {
  completeTrip,
  declinePendingCharge,
  listCapturedAmounts,
} from '../payments/paymentScenario.js';
import { waitForBlockedConnection } from '../support/databaseLocks.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { listPhotoFiles, postPhoto } from '../support/photoFixture.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';
import { createUserFixture, type UserFixture } from '../support/userFixture.js';

const app = await setUpTestApp();

// A charge left pending would consume the next test's queued outcome.
afterEach(() => app.runJobs());

function deleteAccount({ token }: UserFixture) {
  return app.request('DELETE', '/me', { token });
}

/** Uses every feature that stores something, and returns the values that identify the user. */
async function createUserWithHistory() {
  const name = `Name ${randomUUID()}`;
  const phone = `+1719${randomInt(2_000_000, 9_999_999)}`;
  const text = `Text ${randomUUID()}`;
  const user = await createUserFixture(app, { name, phone });
  const { token, email } = user;
  const trip = await createTripFixture(app, { user, status: 'accepted', request: { notes: text } });
  const message = await app.requestAsPartner('POST', `/partner/trips/${trip.id}/messages`, {
    clientId: randomUUID(),
    body: text,
  });
  const alert = await app.request('POST', '/emergency', {
    token,
    body: { clientId: randomUUID(), createdAt: app.clock.now(), tripId: trip.id },
  });
  await trip.advanceTo('completed');
  const photo = await postPhoto(app, trip);
  await app.request('POST', '/ratings', {
    token,
    body: { tripId: trip.id, stars: 5, comment: text },
  });
  await app.request('PUT', `/saved/${trip.place.id}`, { token });
  await app.request('PUT', `/favorites/${trip.guide.id}`, { token });
  await app.request('POST', '/me/card-setups', { token });
  await app.request('POST', '/auth/password-reset', { body: { email } });
  await app.runJobs();
  const personalValues = [name, email, phone, text, message.body.id, photo.body.id];
  return { user, tripId: trip.id, alertId: alert.body.id, personalValues };
}

function acknowledgeAlert(alertId: string) {
  return app.requestAsPartner('POST', `/partner/emergency-alerts/${alertId}/acknowledge`);
}

describe('personal data', () => {
  it('is found by the search before deletion', async () => {
    const { user, personalValues } = await createUserWithHistory();

    expect(await findTablesContaining(app.db, [user.id, ...personalValues])).toEqual(
      expect.arrayContaining([
        'users',
        'trips',
        'messages',
        'photos',
        'ratings',
        'favorites',
        'saved_places',
      ]),
    );
  });

  it('remains in no table', async () => {
    const { user, alertId, personalValues } = await createUserWithHistory();
    await acknowledgeAlert(alertId);

    await deleteAccount(user);

    expect(await findTablesContaining(app.db, personalValues)).toEqual([]);
  });

  it('remains in an alert only until the operator acknowledges it', async () => {
    const { user, alertId, personalValues } = await createUserWithHistory();

    await deleteAccount(user);
    expect(await findTablesContaining(app.db, personalValues)).toEqual(['emergency_alerts']);

    await acknowledgeAlert(alertId);
    expect(await findTablesContaining(app.db, personalValues)).toEqual([]);
  });

  it('remains in no row that is written while the deletion waits for its trip', async () => {
    const trip = await completeTrip(app);
    const rating = { tripId: trip.id, stars: 5, comment: randomUUID(), createdAt: app.clock.now() };
    const transaction = await app.db.startTransaction().execute();
    await lockTrip(transaction, trip.id);
    const deletion = deleteAccount(trip.user);
    await waitForBlockedConnection(app.db);

    await transaction.insertInto('ratings').values(rating).execute();
    await transaction.commit().execute();
    await deletion;

    expect(await findTablesContaining(app.db, [rating.comment])).toEqual([]);
  });

  it('remains in no photo file', async () => {
    const { user } = await createUserWithHistory();

    await deleteAccount(user);

    expect(await listPhotoFiles(app, user.id)).toEqual([]);
  });

  it('remains in no file of an upload that finishes after the deletion', async () => {
    const user = await createUserFixture(app);
    await deleteAccount(user);
    await app.dependencies.photoStorage.writeFile(user.id, 'late.jpg', Buffer.from('late'));

    app.clock.advance(MINUTE_MS);
    await app.runJobs();

    expect(await listPhotoFiles(app, user.id)).toEqual([]);
  });
});

describe('DELETE /me', () => {
  it('returns 409 while a trip is active', async () => {
    const { user } = await createTripFixture(app);

    expect((await deleteAccount(user)).body).toMatchObject({ status: 409, code: 'trip_active' });
  });

  it.each(['token', 'emergencyToken'] as const)('revokes the %s', async (tokenField) => {
    const user = await createUserFixture(app);

    await deleteAccount(user);

    const response = await app.request('POST', '/emergency', { token: user[tokenField], body: {} });
    expect(response.status).toBe(401);
  });

  it('leaves only the charges of a trip', async () => {
    const { user, tripId, alertId } = await createUserWithHistory();
    await acknowledgeAlert(alertId);

    await deleteAccount(user);

    // The fake processor's table has the same name.
    expect(await findTablesContaining(app.db, [tripId])).toEqual(['charges', 'charges']);
  });

  it('makes an upload in progress return 404', async () => {
    const trip = await completeTrip(app);
    vi.spyOn(app.dependencies.photoStorage, 'writeFile').mockImplementationOnce(async () => {
      await deleteAccount(trip.user);
    });

    expect((await postPhoto(app, trip)).status).toBe(404);
  });

  it('cancels a scheduled trip without a fee', async () => {
    const scheduledFor = addMilliseconds(app.clock.now(), 2 * HOUR_MS);
    const trip = await createTripFixture(app, { request: { scheduledFor } });
    app.clock.advance(10 * MINUTE_MS);

    const response = await deleteAccount(trip.user);
    await app.runJobs();

    expect(response.status).toBe(204);
    expect(await listCapturedAmounts(app, trip)).toEqual([]);
  });
});

describe('the worker, after deletion', () => {
  it("removes the last row with the user's ID", async () => {
    const { user } = await createUserWithHistory();
    await deleteAccount(user);

    app.clock.advance(MINUTE_MS);
    await app.runJobs();

    expect(await findTablesContaining(app.db, [user.id])).toEqual([]);
  });

  it('captures a pending fare and then detaches the card', async () => {
    const trip = await completeTrip(app);

    await deleteAccount(trip.user);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
    expect(await app.processor.store.isCardDetached(trip.user.paymentMethodId!)).toBe(true);
  });

  it('retries a fare that failed earlier', async () => {
    const trip = await completeTrip(app);
    await declinePendingCharge(app);

    await deleteAccount(trip.user);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });

  it('keeps the card to retry a pending fare that fails', async () => {
    const trip = await completeTrip(app);
    await deleteAccount(trip.user);

    await declinePendingCharge(app);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });

  it('retries only once, and keeps both records without identity', async () => {
    const trip = await completeTrip(app);
    await declinePendingCharge(app);
    await deleteAccount(trip.user);

    await declinePendingCharge(app);
    await app.runJobs();

    const charges = await app.db
      .selectFrom('charges')
      .select(['userId', 'status'])
      .where('tripId', '=', trip.id)
      .execute();
    expect(charges).toEqual([
      { userId: null, status: 'failed' },
      { userId: null, status: 'failed' },
    ]);
  });
});
