import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPlaceRoutes, rejectRequest } from '../../test/fakes/createPlaceRoutes';
import { enableFakeTimers } from '../../test/fakeTimers';
import { CAMPSITE, NEARBY_POSITION, TRAIL } from '../../test/finderSteps';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { createLandUnitFixture } from '../../test/fixtures/placeFixture';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';
import { navigationRef } from '../lib/navigationRef';

enableFakeTimers();

function openDetail(place, routes = {}) {
  return renderScreen('PlaceDetail', {
    params: { placeId: place.id },
    position: NEARBY_POSITION,
    routes: { ...createPlaceRoutes([place]), ...routes },
  });
}

async function renderDetail(place = TRAIL, routes = {}) {
  const services = await openDetail(place, routes);
  await screen.findByText(place.name);
  return services;
}

it('shows the facts of the place', async () => {
  await renderDetail();

  for (const fact of ['4.7', '4.3 mi', '18 min', '5.0 mi', '0.1 mi', 'Bureau of Land Management']) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
});

it.each([true, false])(
  'follows authorizationMayBeRequired = %s',
  async (authorizationMayBeRequired) => {
    await renderDetail({
      ...TRAIL,
      landUnit: createLandUnitFixture({ authorizationMayBeRequired }),
    });

    const notice = screen.queryByText('Guiding here may require authorization');
    expect(notice !== null).toBe(authorizationMayBeRequired);
  },
);

it('flags an old verification with its date', async () => {
  await renderDetail({
    ...TRAIL,
    landUnit: createLandUnitFixture({ lastVerifiedAt: '2020-01-02' }),
  });

  expect(screen.getByText('Verification overdue')).toBeOnTheScreen();
  expect(screen.getByText('Last verified Jan 2, 2020')).toBeOnTheScreen();
});

it('says that the manager is unknown without a land unit', async () => {
  await renderDetail({ ...TRAIL, landUnit: null, landType: null });

  expect(screen.getByText('Land manager unknown')).toBeOnTheScreen();
});

it('counts the photos as they are paged', async () => {
  await renderDetail({ ...TRAIL, photos: ['/1.jpg', '/2.jpg'] });
  const size = { width: 320, height: 230 };
  const nativeEvent = {
    contentOffset: { x: 320, y: 0 },
    contentSize: size,
    layoutMeasurement: size,
  };

  fireEvent.scroll(screen.getByTestId('photo-pager'), { nativeEvent });

  expect(screen.getByText('2 / 2', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the lowest rate of the nearby guides', async () => {
  const items = [createGuideFixture(), createGuideFixture({ id: 'june-k', baseRateCents: 4500 })];

  await renderDetail(TRAIL, { 'GET /guides/nearby': { items, nextCursor: null, totalCount: 2 } });

  expect(await screen.findByText('from $45/hr')).toBeOnTheScreen();
});

it('hands directions to the maps app', async () => {
  const { links } = await renderDetail();

  await pressButton('Directions');

  expect(links.openDirections).toHaveBeenCalledWith({
    name: TRAIL.name,
    lat: TRAIL.lat,
    lon: TRAIL.lon,
  });
});

it.each([
  ['Plan hike', 'HikePlanner'],
  ['Request guide', 'RequestTrip'],
])('"%s" opens %s for the place', async (label, name) => {
  await renderDetail();

  await pressButton(label);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { placeId: TRAIL.id } });
});

it('offers no hike plan for a place without hiking', async () => {
  await renderDetail(CAMPSITE);

  expect(screen.queryByText('Plan hike')).toBeNull();
});

it('disables requests offline and says why', async () => {
  const { network } = await renderDetail();

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Request guide' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Requesting a guide needs a signal.')).toBeOnTheScreen();
});

it('disables requests abroad', async () => {
  await renderDetail(TRAIL, { 'GET /service-area': { isAvailable: false } });

  expect(await screen.findByText('Not available in this area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request guide' })).toBeDisabled();
});

it('disables requests for a place that has left the catalog', async () => {
  await renderDetail({ ...TRAIL, isRemoved: true });

  expect(screen.getByRole('button', { name: 'Request guide' })).toBeDisabled();
});

it('loads the place on Retry', async () => {
  const { network } = await openDetail(TRAIL, { 'GET /places/1': rejectRequest });
  await screen.findByText('Couldn’t load this place');
  Object.assign(network.routes, createPlaceRoutes([TRAIL]));

  await pressButton('Retry');

  expect(await screen.findByText(TRAIL.name)).toBeOnTheScreen();
});
