import { describe, expect, it } from 'vitest';

import { getPositionNorthOfTrailhead } from '../support/guideFixture.js';
import { postPhoto } from '../support/photoFixture.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, createExplorer, createGuide, createTripInStatus, requestTrip } =
  await setUpTripScenario();

describe.each(['request-1', 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F'])('clientId %s', (clientId) => {
  it('is returned unchanged in a trip', async () => {
    const response = await (await createExplorer()).postTrip({ clientId });

    expect(response.body).toMatchObject({ status: 'matching', clientId });
  });

  it('is returned unchanged in chat.ack', async () => {
    const trip = await requestTrip();
    const socket = await openExplorerSocket(app, trip);

    socket.sendFrame({ type: 'chat.send', tripId: trip.id, clientId, body: 'Hello' });

    expect(await socket.readFrame('chat.ack')).toMatchObject({ clientId, message: { clientId } });
  });

  it('is returned unchanged in a photo', async () => {
    const { id, token } = await requestTrip();

    const response = await postPhoto(app, { id, user: { token } }, { clientId });

    expect(response.body).toMatchObject({ tripId: id, clientId });
  });

  it('is accepted in a tip', async () => {
    const { id, token } = await createTripInStatus('completed');
    const body = { clientId, amountCents: 500 };

    const response = await app.request('POST', `/trips/${id}/tip`, { token, body });

    expect(response.body).toMatchObject({ tipStatus: 'pending', tipCents: 500 });
  });
});

describe('null in an optional field', () => {
  const nullFormFields = {
    scheduledFor: null,
    referralCode: null,
    requestedGuideId: null,
    acceptHigherTier: null,
    maxRateCents: null,
    notes: null,
    lat: null,
    lon: null,
  };

  it('creates a Now trip without higher tiers', async () => {
    const response = await (await createExplorer()).postTrip(nullFormFields);

    expect(response.body).toMatchObject({ status: 'matching', acceptHigherTier: false });
  });

  it('estimates two hours', async () => {
    const response = await (await createExplorer()).postEstimate({ durationMinutes: null });

    expect(response.body.durationMinutes).toBe(120);
  });

  it("clears a guide's bio and photo", async () => {
    const guide = await createGuide();
    const input = { ...guide, bio: null, photoUrl: null };

    const response = await app.requestAsPartner('PUT', `/partner/guides/${guide.id}`, input);

    expect(response.body).toMatchObject({ bio: '', photoUrl: null });
  });
});

it.each([undefined, {}, { expectedFeeCents: null }])(
  'cancels free with the body %j',
  async (body) => {
    const { id, token } = await requestTrip();

    const response = await app.request('POST', `/trips/${id}/cancel`, { token, body });

    expect(response.body).toMatchObject({ status: 'cancelled', cancelFeeCents: 0 });
  },
);

it.each([undefined, null])('reads the speed %s as unknown', async (speedMps) => {
  const trip = await createTripInStatus('guide_en_route');
  const position = getPositionNorthOfTrailhead(0.5);
  const points = [{ guideId: 'maya', ...position, speedMps, at: app.clock.now() }];

  await app.requestAsPartner('POST', '/partner/locations', { points });

  expect((await trip.getState()).guideLocation).toMatchObject({ ...position, speedMps: -1 });
});
