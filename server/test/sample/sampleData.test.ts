import { describe, expect, it } from 'vitest';

import guides from '../../dev/sample/guides.json' with { type: 'json' };
import { loadSampleData } from '../../dev/sample/loadSampleData.js';
import { sampleImageRouter } from '../../dev/sample/routes.js';
import testLogins from '../../dev/sample/testLogins.json' with { type: 'json' };
import { DAY_MS } from '../../src/clock.js';
import { LAND_TYPES, PLACE_KINDS } from '../../src/modules/places/tables.js';
import type { Coordinates } from '../../src/modules/routing/distance.js';
import { findSnapPoints } from '../../src/modules/routing/queries.js';
import { findRoute } from '../../src/modules/routing/service.js';
import type { Trip } from '../../src/modules/trips/schemas.js';
import { setUpTestApp } from '../support/testApp.js';

const PREVIEW_POSITION = { lat: 37.57, lon: -105.605 };

const app = await setUpTestApp();
await loadSampleData(app.dependencies);

const placeQuery = app.db.selectFrom('places').selectAll();
const places = await placeQuery.execute();
const trailhead = await placeQuery
  .where('name', '=', 'Zapata Falls Trailhead')
  .executeTakeFirstOrThrow();
const landUnits = await app.db.selectFrom('landUnits').selectAll().execute();

function isInLaunchRegion({ lat, lon }: Coordinates) {
  return lat >= 37 && lat <= 38 && lon >= -106 && lon <= -104;
}

/** Signs in with a test login and returns a function that reads a path as that user. */
async function createReader(label: string) {
  const login = testLogins.find((testLogin) => testLogin.label === label);
  const { token } = (await app.request('POST', '/auth/login', { body: login })).body;
  return async (path: string) => (await app.request('GET', path, { token })).body;
}

const readAsNewExplorer = await createReader('New explorer');
const readAsReturningExplorer = await createReader('Returning explorer');

describe('catalog', () => {
  it('imports every place, in the launch region and across the US', () => {
    expect(places.filter(isInLaunchRegion)).toHaveLength(106);
    expect(places.filter((place) => !isInLaunchRegion(place))).toHaveLength(52);
  });

  it('has places of every kind', () => {
    expect(new Set(places.map((place) => place.kind))).toEqual(new Set(PLACE_KINDS));
  });

  it('has places on every land type, and on none', () => {
    expect(new Set(places.map((place) => place.landType))).toEqual(new Set([...LAND_TYPES, null]));
  });

  it('has places for all twelve activities', () => {
    expect(new Set(places.flatMap((place) => place.activities)).size).toBe(12);
  });

  it('has one overdue land unit', () => {
    const overdueBeforeMs = app.clock.now().getTime() - 40 * DAY_MS;

    const overdueUnits = landUnits.filter(
      (unit) => Date.parse(unit.lastVerifiedAt) < overdueBeforeMs,
    );

    expect(overdueUnits).toMatchObject([{ name: 'Blanca Wetlands' }]);
  });

  it('has one land unit that needs no authorization', () => {
    expect(landUnits.filter((unit) => !unit.authorizationMayBeRequired)).toHaveLength(1);
  });

  it('puts Zapata Falls Trailhead on BLM land that may require authorization', async () => {
    const { landUnit } = await readAsNewExplorer(`/places/${trailhead.id}`);

    expect(landUnit).toMatchObject({ type: 'blm', authorizationMayBeRequired: true });
  });

  it('serves every photo and portrait', async () => {
    const urls = new Set([
      ...places.flatMap((place) => place.photos),
      ...guides.map((guide) => guide.photoUrl),
    ]);

    for (const url of urls) {
      const response = await sampleImageRouter.request(url, { method: 'HEAD' });
      expect(response.headers.get('Content-Type'), url).toMatch(/^image\/(jpeg|png)$/);
    }
  });
});

describe('roads', () => {
  it("pass within 10 m of the preview's default position", async () => {
    const snapPoints = await findSnapPoints(app.db, PREVIEW_POSITION, trailhead);

    expect(snapPoints?.origin.distanceM).toBeLessThan(10);
  });

  it('reach every guide and roadside place in the launch region', async () => {
    const roadsidePlaces = places.filter((place) => (place.parkingDistanceMi ?? 0) < 0.5);

    for (const destination of [...guides, ...roadsidePlaces].filter(isInLaunchRegion)) {
      const route = await findRoute(app.db, PREVIEW_POSITION, destination);
      expect.soft(route.isDistanceEstimated, destination.name).toBe(false);
    }
  });
});

describe('guides', async () => {
  const guideRows = await app.db.selectFrom('guides').selectAll().orderBy('id').execute();
  const passedGuides = guideRows.filter((guide) => guide.backgroundCheck === 'passed');

  it('cover every tier', () => {
    expect(new Set(passedGuides.map((guide) => guide.tier))).toEqual(new Set([1, 2, 3]));
  });

  it('cover all twelve activities', () => {
    expect(new Set(passedGuides.flatMap((guide) => guide.activities)).size).toBe(12);
  });

  it('include one failed and one pending background check', () => {
    const results = guideRows.map((guide) => guide.backgroundCheck);

    expect(results.filter((result) => result !== 'passed')).toEqual(['failed', 'pending']);
  });

  it('include Maya R. under the referral code MAYA24', () => {
    const guide = guideRows.find(({ referralCode }) => referralCode === 'MAYA24');

    expect(guide).toMatchObject({ name: 'Maya R.', tier: 1, baseRateCents: 6000 });
  });

  it('list Maya R. first, available within a mile of Zapata Falls Trailhead', async () => {
    const { items } = await readAsNewExplorer(
      `/guides/nearby?lat=${trailhead.lat}&lon=${trailhead.lon}`,
    );

    expect(items[0]).toMatchObject({ name: 'Maya R.', distanceMi: 1, isAvailable: true });
  });
});

describe('new explorer', () => {
  it('has no details and no card', async () => {
    expect(await readAsNewExplorer('/me')).toMatchObject({ name: null, cardLast4: null });
  });
});

describe('returning explorer', async () => {
  const trips: Trip[] = (await readAsReturningExplorer('/trips?filter=past')).items;

  it('has details and a card', async () => {
    expect(await readAsReturningExplorer('/me')).toMatchObject({
      name: 'Alex Morgan',
      cardLast4: '4242',
    });
  });

  it('has saved places', async () => {
    expect((await readAsReturningExplorer('/saved')).items).toHaveLength(5);
  });

  it('has favorite guides', async () => {
    expect((await readAsReturningExplorer('/favorites')).items).toHaveLength(3);
  });

  it('has unrated, rated, tipped and cancelled trips', () => {
    expect(trips).toMatchObject([
      { status: 'completed', chargeStatus: 'succeeded', rating: null, tipCents: null },
      { status: 'cancelled', chargeStatus: 'none', cancelFeeCents: 0 },
      { status: 'completed', chargeStatus: 'succeeded', rating: { stars: 5 }, tipCents: 1500 },
      { status: 'cancelled', chargeStatus: 'succeeded', cancelFeeCents: 1250 },
      { status: 'completed', chargeStatus: 'succeeded', rating: { stars: 5 }, tipCents: 4000 },
      { status: 'completed', chargeStatus: 'succeeded', rating: { stars: 4 }, tipCents: null },
    ]);
  });

  it('has only trips that ended before the load', () => {
    const endTimesMs = trips.map((trip) => Date.parse(trip.endedAt ?? trip.cancelledAt ?? ''));

    expect(Math.max(...endTimesMs)).toBeLessThan(app.clock.now().getTime());
  });

  it('can still tip the latest trip', () => {
    expect(Date.parse(trips[0]?.tipDeadlineAt ?? '')).toBeGreaterThan(app.clock.now().getTime());
  });

  it('has a chat with messages from both sides', async () => {
    const { items } = await readAsReturningExplorer(`/trips/${trips[0]?.id}/messages`);

    expect(items).toContainEqual(expect.objectContaining({ senderRole: 'explorer' }));
    expect(items).toContainEqual(expect.objectContaining({ senderRole: 'guide' }));
  });
});
