import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../src/clock.js';
import type { GuideList } from '../../src/modules/guides/schemas.js';
import { TRAILHEAD } from '../support/guideFixture.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, createExplorer, createGuide, createTripInStatus } = await setUpTripScenario();

const NEARBY_PATH = `/guides/nearby?lat=${TRAILHEAD.lat}&lon=${TRAILHEAD.lon}`;

async function getAsExplorer(path: string) {
  return (await (await createExplorer()).request('GET', path)).body;
}

function listGuideIds({ items }: GuideList) {
  return items.map((guide) => guide.id);
}

describe('GET /guides/nearby', () => {
  it('lists the guides within 50 miles, nearest first', async () => {
    await createGuide({ id: 'far', distanceMi: 49.5 });
    await createGuide({ id: 'near', distanceMi: 4 });
    await createGuide({ id: 'outside', distanceMi: 50.5 });

    expect(listGuideIds(await getAsExplorer(NEARBY_PATH))).toEqual(['near', 'far']);
  });

  it('shows whole miles, and no coordinates or referral code', async () => {
    await createGuide({ id: 'maya', distanceMi: 4.2, rating: 4.9, ratingCount: 212 });

    expect((await getAsExplorer(NEARBY_PATH)).items).toEqual([
      {
        id: 'maya',
        name: 'Maya R.',
        bio: 'Knows every creek crossing in the valley.',
        photoUrl: 'https://example.com/maya.jpg',
        tier: 1,
        activities: ['hiking'],
        rating: 4.9,
        ratingCount: 212,
        baseRateCents: 6000,
        backgroundCheck: 'passed',
        isAvailable: true,
        isFavorite: false,
        distanceMi: 4,
      },
    ]);
  });

  it.each(['pending', 'failed'] as const)(
    'omits a guide whose check is %s',
    async (backgroundCheck) => {
      await createGuide({ backgroundCheck });

      expect(await getAsExplorer(NEARBY_PATH)).toMatchObject({ items: [], totalCount: 0 });
    },
  );

  it('shows a guide on a trip as unavailable', async () => {
    await createTripInStatus('accepted');

    expect((await getAsExplorer(NEARBY_PATH)).items).toMatchObject([{ isAvailable: false }]);
  });

  it('filters by any of the given activities', async () => {
    for (const activity of ['camping', 'hiking', 'rafting']) {
      await createGuide({ id: activity, activities: [activity] });
    }

    const list = await getAsExplorer(`${NEARBY_PATH}&activity=camping&activity=rafting`);

    expect(listGuideIds(list)).toEqual(['camping', 'rafting']);
  });

  it('pages with the total count', async () => {
    for (const distanceMi of [1, 2, 3]) {
      await createGuide({ id: `mile-${distanceMi}`, distanceMi });
    }

    const { nextCursor } = await getAsExplorer(`${NEARBY_PATH}&limit=2`);
    const lastPage = await getAsExplorer(`${NEARBY_PATH}&limit=2&cursor=${nextCursor}`);

    expect(lastPage).toMatchObject({ items: [{ id: 'mile-3' }], nextCursor: null, totalCount: 3 });
  });

  it('finds a guide across the antimeridian', async () => {
    await createGuide({ id: 'aleutian', lat: 51.9, lon: 179.8 });

    expect(listGuideIds(await getAsExplorer('/guides/nearby?lat=51.9&lon=-179.8'))).toEqual([
      'aleutian',
    ]);
  });
});

describe('GET /guides/:id', () => {
  it('has no distance without lat and lon', async () => {
    await createGuide({ id: 'maya' });

    expect(await getAsExplorer('/guides/maya')).toMatchObject({ id: 'maya', distanceMi: null });
  });

  it('returns 404 for a guide whose check has failed', async () => {
    await createGuide({ id: 'maya', backgroundCheck: 'failed' });

    expect((await getAsExplorer('/guides/maya')).status).toBe(404);
  });

  it("shows the guide of one of the user's trips as unavailable after a failed check", async () => {
    const { token } = await createTripInStatus('completed');
    await createGuide({ id: 'maya', backgroundCheck: 'failed' });

    const response = await app.request('GET', '/guides/maya', { token });

    expect(response.body).toMatchObject({ backgroundCheck: null, isAvailable: false });
  });
});

describe('a move within one cell of 0.01 degrees', () => {
  async function readBeforeAndAfterMove(path: string) {
    await createGuide({ id: 'maya', lat: 37.996, lon: -105 });
    const before = await getAsExplorer(path);
    await createGuide({ id: 'maya', lat: 38.004, lon: -105 });
    return { before, after: await getAsExplorer(path) };
  }

  it('does not change distanceMi from 10.5 miles away', async () => {
    const { before, after } = await readBeforeAndAfterMove('/guides/maya?lat=37.849&lon=-105');

    expect([before.distanceMi, after.distanceMi]).toEqual([10, 10]);
  });

  it('does not change the nearby list from 50 miles away', async () => {
    const { before, after } = await readBeforeAndAfterMove('/guides/nearby?lat=37.277&lon=-105');

    expect([before.totalCount, after.totalCount]).toEqual([1, 1]);
  });

  it('does not change the order of the nearby list', async () => {
    await createGuide({ id: 'other', lat: 38, lon: -105 });

    const { before, after } = await readBeforeAndAfterMove('/guides/nearby?lat=37.9&lon=-105');

    expect(listGuideIds(after)).toEqual(listGuideIds(before));
  });
});

describe('GET /referral-codes/:code', () => {
  it('ignores case and surrounding spaces', async () => {
    await createGuide({ id: 'maya', referralCode: 'MAYA24' });

    expect((await getAsExplorer('/referral-codes/%20maya24%20')).id).toBe('maya');
  });

  it('returns 404 with "Code not found" for an unknown code', async () => {
    expect(await getAsExplorer('/referral-codes/UNKNOWN')).toMatchObject({
      status: 404,
      userMessage: 'Code not found',
    });
  });
});

describe('/favorites', () => {
  async function createExplorerWithFavorites(...guideIds: string[]) {
    const explorer = await createExplorer();
    for (const id of guideIds) {
      await createGuide({ id });
      await explorer.request('PUT', `/favorites/${id}`);
      app.clock.advance(SECOND_MS);
    }
    return {
      ...explorer,
      listFavorites: async () => (await explorer.request('GET', '/favorites')).body,
    };
  }

  it('lists each favorite once, newest first', async () => {
    const explorer = await createExplorerWithFavorites('first', 'second', 'first');

    expect(listGuideIds(await explorer.listFavorites())).toEqual(['second', 'first']);
  });

  it("removes a favorite and keeps another user's", async () => {
    const explorer = await createExplorerWithFavorites('maya');
    const otherExplorer = await createExplorerWithFavorites('maya');

    await explorer.request('DELETE', '/favorites/maya');

    expect((await explorer.listFavorites()).items).toEqual([]);
    expect((await otherExplorer.listFavorites()).items).toMatchObject([{ isFavorite: true }]);
  });

  it('shows a favorite whose check has failed as unavailable, without the result', async () => {
    const explorer = await createExplorerWithFavorites('maya');

    await createGuide({ id: 'maya', backgroundCheck: 'failed' });

    expect((await explorer.listFavorites()).items).toMatchObject([
      { backgroundCheck: null, isAvailable: false },
    ]);
  });

  it('returns 404 for an unknown guide', async () => {
    const response = await (await createExplorer()).request('PUT', '/favorites/unknown');

    expect(response.status).toBe(404);
  });
});
