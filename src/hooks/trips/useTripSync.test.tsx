import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createGuideLocationFixture,
  createInstant,
  createTripFixture,
} from '../../../test/fixtures/tripFixture';
import { advanceTime, enableFakeTimers } from '../../../test/fakeTimers';
import { pressButton } from '../../../test/interactions';
import { renderApp, renderScreen, restartApp } from '../../../test/renderApp';
import {
  connectSocket,
  createTripRoutes,
  emitGuideLocation,
  emitTripStatus,
} from '../../../test/tripEvents';
import { HOUR_MS, MINUTE_MS } from '../../utils/duration';

const PERSISTENCE_THROTTLE_MS = 2000;

enableFakeTimers();
afterEach(() => focusManager.setFocused(undefined));

async function renderActiveTrip(overrides = {}) {
  const services = await renderApp({ routes: createTripRoutes(createTripFixture(overrides)) });
  await screen.findByText('Maya is on the way');
  return services;
}

function setServerTrip({ network }, overrides) {
  Object.assign(network.routes, createTripRoutes(createTripFixture(overrides)));
}

async function restartOffline(services) {
  await advanceTime(PERSISTENCE_THROTTLE_MS);
  await act(async () => services.network.setOnline(false));
  await restartApp(services);
}

it('shows the status and ETA of the active trip in the banner', async () => {
  await renderActiveTrip();

  expect(screen.getByRole('button', { name: /^Open trip/ })).toHaveTextContent(/17 min/);
});

it('ignores a frame with an older version', async () => {
  const services = await renderActiveTrip();

  await emitTripStatus(services, createTripFixture({ status: 'matching' }));
  await advanceTime(100);

  expect(screen.getByText('Maya is on the way')).toBeOnTheScreen();
});

it('keeps a new trip that a slower list response does not contain', async () => {
  const services = await renderApp();
  const emptyPage = { items: [], nextCursor: null };
  services.network.routes['GET /trips'] = () =>
    new Promise((resolve) => setTimeout(resolve, 3000, emptyPage));
  await connectSocket(services);
  await advanceTime(100);

  await emitTripStatus(services, createTripFixture({ status: 'matching' }));
  await advanceTime(4000);

  expect(screen.getByText('Finding your guide')).toBeOnTheScreen();
});

it('announces a status change', async () => {
  const services = await renderActiveTrip();

  await emitTripStatus(services, createTripFixture({ status: 'arrived' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Maya has arrived');
});

it('refetches when the socket connects', async () => {
  const services = await renderActiveTrip();
  setServerTrip(services, { status: 'arrived' });

  await connectSocket(services);

  expect(await screen.findByText('Maya has arrived')).toBeOnTheScreen();
});

it('opens a new connection on returning to the foreground', async () => {
  const services = await renderActiveTrip();
  const firstSocket = await connectSocket(services);

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(await connectSocket(services)).not.toBe(firstSocket);
});

it('polls while the socket cannot connect', async () => {
  const routes = createTripRoutes(createTripFixture());
  const services = await renderScreen('Trip', { params: { tripId: 'trip-1' }, routes });
  await screen.findByText('Maya is on the way');

  setServerTrip(services, { status: 'completed' });
  await advanceTime(15_000);

  expect(await screen.findByText('Trip summary')).toBeOnTheScreen();
});

it('expires the session when the socket closes with 4401', async () => {
  const socket = await connectSocket(await renderActiveTrip());

  await act(async () => socket.close(4401));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('restores the active trip and its last point after an offline restart', async () => {
  const services = await renderActiveTrip();
  await emitGuideLocation(services, { distanceMi: 4.2 });

  await restartOffline(services);
  await pressButton(/^Open trip/);

  expect(await screen.findByText(/4\.2 mi by road/)).toBeOnTheScreen();
});

it('ages a point by server time after an offline restart with a wrong device clock', async () => {
  const serverTime = createInstant(3 * HOUR_MS);
  const guideLocation = createGuideLocationFixture({ at: serverTime });
  const services = await renderActiveTrip({ serverTime, guideLocation });

  await restartOffline(services);
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Last update 2 min ago')).toBeOnTheScreen();
});

it('shows the outcome in the banner until the explorer opens it', async () => {
  const services = await renderActiveTrip();
  await emitTripStatus(services, createTripFixture({ status: 'completed' }));

  await pressButton(/^Open trip: Trip complete/);
  await pressButton('Back');

  await screen.findByRole('tab', { name: 'Map' });
  expect(screen.queryByText('Trip complete')).not.toBeOnTheScreen();
});

it('shows the outcome of a trip that ended while the app was closed', async () => {
  const services = await renderActiveTrip();
  await advanceTime(PERSISTENCE_THROTTLE_MS);
  setServerTrip(services, { status: 'completed' });

  await connectSocket(await restartApp(services));

  expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
});

it('hides a dismissed outcome', async () => {
  const services = await renderActiveTrip();
  await emitTripStatus(services, createTripFixture({ status: 'no_match' }));

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('No guide available')).not.toBeOnTheScreen());
});
