import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { partnerTripSchema, type Trip, tripSchema } from '../../src/modules/trips/schemas.js';
import { getPositionNorthOfTrailhead } from '../support/guideFixture.js';
import { setUpTripScenario } from './tripScenario.js';

const {
  app,
  advanceTime,
  createExplorer,
  createGuide,
  createTripInStatus,
  getInstantIn,
  requestTrip,
} = await setUpTripScenario();

describe('GET /trips', () => {
  async function createHistory() {
    const explorer = await createExplorer();
    for (const notes of ['oldest', 'older', 'latest']) {
      await (await explorer.requestTrip({ notes })).cancel();
      await advanceTime(MINUTE_MS);
    }
    await explorer.requestTrip({ notes: 'tomorrow', scheduledFor: getInstantIn(24 * HOUR_MS) });
    await explorer.requestTrip({ notes: 'today', scheduledFor: getInstantIn(2 * HOUR_MS) });
    await explorer.requestTrip({ notes: 'now' });
    await requestTrip({ notes: 'another user' });
    return explorer;
  }

  it.each([
    { query: 'filter=upcoming&limit=1', expectedPages: [['today'], ['tomorrow']] },
    { query: 'filter=active', expectedPages: [['now']] },
    { query: 'filter=open', expectedPages: [['tomorrow', 'today', 'now']] },
    { query: 'filter=past&limit=2', expectedPages: [['latest', 'older'], ['oldest']] },
    {
      query: 'limit=3',
      expectedPages: [
        ['tomorrow', 'today', 'now'],
        ['latest', 'older', 'oldest'],
      ],
    },
  ])('pages through $query', async ({ query, expectedPages }) => {
    const explorer = await createHistory();

    const pages = [];
    let path = `/trips?${query}`;
    while (path) {
      const { items, nextCursor } = (await explorer.request('GET', path)).body;
      pages.push(items.map((trip: Trip) => trip.notes));
      path = nextCursor && `/trips?${query}&cursor=${nextCursor}`;
    }

    expect(pages).toEqual(expectedPages);
  });

  it('is empty for a new user', async () => {
    const response = await (await createExplorer()).request('GET', '/trips');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });
});

describe('GET /trips/:id', () => {
  it.each(['matching', 'in_progress', 'completed'] as const)(
    'matches the Trip schema while %s',
    async (status) => {
      const state = await (await createTripInStatus(status)).getState();

      expect(tripSchema.parse(state)).toEqual(state);
    },
  );

  it("has the guide's position and route from the acceptance on", async () => {
    const trip = await createTripInStatus('accepted');

    expect(await trip.getState()).toMatchObject({
      guideLocation: getPositionNorthOfTrailhead(1),
      routeGeometry: { type: 'LineString' },
    });
  });

  it.each(['matching', 'completed'] as const)(
    "has no trace of the guide's position while %s",
    async (status) => {
      const trip = await createTripInStatus(status, { requestedGuideId: 'maya' });

      const { lat } = getPositionNorthOfTrailhead(1);
      expect(JSON.stringify(await trip.getState())).not.toContain(String(lat).slice(0, 7));
    },
  );
});

it.each([
  { method: 'GET', suffix: '' },
  { method: 'POST', suffix: '/cancel', body: { expectedFeeCents: 0 } },
  { method: 'POST', suffix: '/end' },
])(
  "returns 404 for $method /trips/:id$suffix on another user's trip",
  async ({ method, suffix, body }) => {
    const trip = await requestTrip();

    const response = await (
      await createExplorer()
    ).request(method, `/trips/${trip.id}${suffix}`, body);

    expect(response.status).toBe(404);
  },
);

describe('partner routes', () => {
  it("shows the explorer's name and only the fields of the PartnerTrip schema", async () => {
    const trip = await createTripInStatus('completed');

    const { body } = await app.requestAsPartner('GET', `/partner/trips/${trip.id}`);

    expect(body).toEqual({ ...partnerTripSchema.parse(body), explorerName: 'Riley Morgan' });
  });

  it('pages through the trips that guides hold', async () => {
    await createTripInStatus('completed');
    await createTripInStatus('arrived');
    await createGuide({ id: 'other' });
    await (await requestTrip()).advanceTo('accepted');
    await requestTrip();

    const { body: firstPage } = await app.requestAsPartner('GET', '/partner/trips?limit=1');
    const { body: lastPage } = await app.requestAsPartner(
      'GET',
      `/partner/trips?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { guideId: 'maya', status: 'arrived' },
      { guideId: 'other', status: 'accepted' },
    ]);
  });
});
