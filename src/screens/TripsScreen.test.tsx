import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { advanceTime, enableFakeTimers } from '../../test/fakeTimers';
import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { createTripFixture } from '../../test/fixtures/tripFixture';
import { pressButton, pressControl } from '../../test/interactions';
import { renderScreen, restartApp } from '../../test/renderApp';
import { createTripRoutes, emitTripStatus } from '../../test/tripEvents';
import { navigationRef } from '../lib/navigationRef';

enableFakeTimers();

function createNamedTrip(name: string, status: string, overrides = {}) {
  return createTripFixture({ id: name, status, place: createPlaceFixture({ name }), ...overrides });
}

function renderTrips(routes = {}) {
  return renderScreen('Tabs', { params: { screen: 'Trips' }, routes });
}

it('leads to the map when there are no trips', async () => {
  await renderTrips();
  await screen.findByText('No trips yet');

  await pressButton('Explore the map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('lists the active, upcoming and past trips in sections', async () => {
  await renderTrips(
    createTripRoutes(
      createNamedTrip('Dunes', 'completed'),
      createNamedTrip('Mosca', 'scheduled'),
      createNamedTrip('Zapata', 'arrived'),
    ),
  );
  await screen.findByText('Dunes');

  expect(screen.getByTestId('trip-list')).toHaveTextContent(
    /Active.*Zapata.*Upcoming.*Mosca.*Past.*Dunes/,
  );
});

it('moves a trip to the past section when it ends', async () => {
  const services = await renderTrips(createTripRoutes(createTripFixture()));
  await screen.findByText('Active');

  await emitTripStatus(services, createTripFixture({ status: 'completed' }));

  expect(await screen.findByText('Past')).toBeOnTheScreen();
  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const pagesByCursor = {
    first: { items: [createNamedTrip('Dunes', 'completed')], nextCursor: 'second' },
    second: { items: [createNamedTrip('Mosca', 'completed')], nextCursor: null },
  };
  await renderTrips({
    'GET /trips': ({ query }) =>
      query.get('filter') === 'past'
        ? pagesByCursor[query.get('cursor') ?? 'first']
        : { items: [] },
  });
  await screen.findByText('Dunes');

  await act(async () => fireEvent(screen.getByTestId('trip-list'), 'endReached'));

  expect(await screen.findByText('Mosca')).toBeOnTheScreen();
});

it('refetches on pull to refresh', async () => {
  const { network } = await renderTrips(createTripRoutes(createNamedTrip('Dunes', 'completed')));
  await screen.findByText('Dunes');
  Object.assign(network.routes, createTripRoutes(createNamedTrip('Mosca', 'completed')));

  await act(async () => fireEvent(screen.getByTestId('trip-list'), 'refresh'));

  expect(await screen.findByText('Mosca')).toBeOnTheScreen();
});

it('recovers from an error with Retry', async () => {
  const { network } = await renderTrips({ 'GET /trips': createProblemResponse(500) });
  await screen.findByText('Couldn’t load your trips');
  Object.assign(network.routes, createTripRoutes(createNamedTrip('Dunes', 'completed')));

  await pressButton('Retry');

  expect(await screen.findByText('Dunes')).toBeOnTheScreen();
});

it('opens a listed trip after an offline restart', async () => {
  const services = await renderTrips(createTripRoutes(createNamedTrip('Dunes', 'completed')));
  await screen.findByText('Dunes');
  await advanceTime(2000);
  await act(async () => services.network.setOnline(false));
  await restartApp(services);

  await pressControl('tab', 'Trips');
  await pressButton(/Dunes/);

  expect(await screen.findByText('Charged to Visa 4242')).toBeOnTheScreen();
});

it('fills "Request again" with the place, activity, group and guide', async () => {
  const fields = { activity: 'camping', groupSize: 3 };
  await renderTrips(createTripRoutes(createNamedTrip('Dunes', 'completed', fields)));

  await pressButton('Request again');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RequestTrip',
    params: { ...fields, placeId: '1', requestedGuideId: 'maya-r' },
  });
});
