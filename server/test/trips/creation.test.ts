import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTripScenario } from './tripScenario.js';

const { app, createExplorer, createGuide, insertFareCharge } = await setUpTripScenario();

describe('repeated requests', () => {
  it('creates one trip for simultaneous requests with one clientId', async () => {
    const explorer = await createExplorer();
    const clientId = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => explorer.postTrip({ clientId })));

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
  });

  it('returns the first trip for a repeated clientId after that trip has ended', async () => {
    const explorer = await createExplorer();
    const clientId = randomUUID();
    const trip = await explorer.requestTrip({ clientId });
    await trip.cancel();

    const response = await explorer.postTrip({ clientId });

    expect(response.body).toMatchObject({ id: trip.id, status: 'cancelled' });
  });

  it("does not return another user's trip for the same clientId", async () => {
    const clientId = randomUUID();
    const otherTrip = await (await createExplorer()).requestTrip({ clientId });

    const trip = await (await createExplorer()).requestTrip({ clientId });

    expect(trip.id).not.toBe(otherTrip.id);
  });

  it('refuses a Now request while another trip is active, even when they are simultaneous', async () => {
    const explorer = await createExplorer();

    const responses = await Promise.all([explorer.postTrip(), explorer.postTrip()]);

    expect(responses.map((response) => response.body.code).sort()).toEqual([
      'trip_active',
      undefined,
    ]);
  });
});

describe('account', () => {
  it('refuses a user without a card', async () => {
    const explorer = await createExplorer({ paymentMethodId: null });

    expect((await explorer.postTrip()).body).toMatchObject({ status: 402, code: 'card_required' });
  });

  it('refuses a user without a birth date', async () => {
    const explorer = await createExplorer({ birthDate: null });

    expect((await explorer.postTrip()).body.code).toBe('profile_incomplete');
  });

  it('refuses a user with a failed charge', async () => {
    const explorer = await createExplorer();
    await insertFareCharge(explorer.id, 'failed');

    expect((await explorer.postTrip()).body).toMatchObject({
      status: 402,
      code: 'payment_blocked',
    });
  });

  it('accepts a user with a pending charge', async () => {
    const explorer = await createExplorer();
    await insertFareCharge(explorer.id, 'pending');

    expect((await explorer.postTrip()).status).toBe(201);
  });
});

describe('fields', () => {
  it.each([
    { field: 'groupSize', fields: { groupSize: 0 } },
    { field: 'groupSize', fields: { groupSize: 9 } },
    { field: 'activity', fields: { activity: 'kayaking' } },
    { field: 'placeId', fields: { placeId: '999999' } },
    { field: 'maxRateCents', fields: { acceptHigherTier: true } },
    { field: 'requestedGuideId', fields: { requestedGuideId: 'unknown' } },
    { field: 'lon', fields: { lat: 37.6 } },
    { field: 'notes', fields: { notes: 'a\0b' } },
  ])('names $field in the refusal of $fields', async ({ field, fields }) => {
    const response = await (await createExplorer()).postTrip(fields);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it('refuses an unknown referral code with "Code not found"', async () => {
    const response = await (await createExplorer()).postTrip({ referralCode: 'UNKNOWN' });

    expect(response.body.errors).toMatchObject([
      { field: 'referralCode', userMessage: 'Code not found' },
    ]);
  });

  it('accepts the code of an ineligible guide', async () => {
    await createGuide({ referralCode: 'MAYA24', backgroundCheck: 'failed' });

    const response = await (await createExplorer()).postTrip({ referralCode: 'MAYA24' });

    expect(response.status).toBe(201);
  });

  it('reads a blank referral code and blank notes as absent', async () => {
    const response = await (await createExplorer()).postTrip({ referralCode: ' ', notes: ' ' });

    expect(response.body).toMatchObject({ status: 'matching', referralCode: null, notes: null });
  });

  it('refuses a place that the catalog has removed', async () => {
    const place = await createPlaceFixture(app.db, { deletedAt: app.clock.now() });

    const response = await (await createExplorer()).postTrip({ placeId: String(place.id) });

    expect(response.body.errors).toMatchObject([{ field: 'placeId' }]);
  });
});

describe('service area', () => {
  const BANFF = { lat: 51.18, lon: -115.57 };

  it('refuses an explorer who is abroad', async () => {
    const response = await (await createExplorer()).postTrip(BANFF);

    expect(response.body).toMatchObject({ status: 422, userMessage: 'Not available in this area' });
  });

  it('refuses a place that is abroad', async () => {
    const place = await createPlaceFixture(app.db, BANFF);

    const response = await (await createExplorer()).postTrip({ placeId: String(place.id) });

    expect(response.body.code).toBe('outside_service_area');
  });

  it('accepts an explorer in coastal waters', async () => {
    const response = await (await createExplorer()).postTrip({ lat: 25.01, lon: -80.375 });

    expect(response.status).toBe(201);
  });
});
