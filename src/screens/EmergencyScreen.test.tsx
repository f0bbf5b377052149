import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { createTripFixture } from '../../test/fixtures/tripFixture';
import {
  createPositionFixture,
  createSessionFixture,
  createUserFixture,
} from '../../test/fixtures/userFixture';
import { advanceTime, enableFakeTimers } from '../../test/fakeTimers';
import { pressButton } from '../../test/interactions';
import { openScreen, renderScreen, restartApp } from '../../test/renderApp';
import { createTripRoutes } from '../../test/tripEvents';
import { endSession, expireSession, startSession } from '../stores/sessionStore';

const ALERT_ROUTE = 'POST /emergency';

function renderEmergency(options = {}) {
  return renderScreen('Emergency', {
    routes: { [ALERT_ROUTE]: { acknowledgedAt: null } },
    ...options,
  });
}

function getRing() {
  return screen.getByRole('button', { name: 'Hold to dial 911' });
}

async function holdRing(durationMs = 3000) {
  fireEvent(getRing(), 'pressIn');
  await advanceTime(durationMs);
  fireEvent(getRing(), 'pressOut');
  await advanceTime(100);
}

async function reconnectNetwork(network) {
  await act(async () => network.setOnline(true));
  await advanceTime(100);
}

enableFakeTimers();

it('does nothing when the hold ends before 3 s', async () => {
  const { links, network } = await renderEmergency();

  await holdRing(2999);
  await advanceTime(3000);

  expect(links.openDialer).not.toHaveBeenCalled();
  expect(network.listRequests(ALERT_ROUTE)).toEqual([]);
});

it('dials 911 at 3 s while storage hangs and there is no position or network', async () => {
  const { links, storage } = await renderEmergency({ isOnline: false });
  storage.setItem.mockReturnValue(new Promise(() => {}));

  await holdRing();

  expect(links.openDialer.mock.calls).toEqual([['911']]);
});

it('cancels the hold when the app goes to the background', async () => {
  const { links } = await renderEmergency();
  fireEvent(getRing(), 'pressIn');
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => onAppStateChange('background'));
  await advanceTime(3000);

  expect(links.openDialer).not.toHaveBeenCalled();
});

it('lets a screen reader dial after a confirmation', async () => {
  const { links } = await renderEmergency();
  fireEvent(getRing(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(links.openDialer).not.toHaveBeenCalled();

  await pressButton('Dial 911');

  expect(links.openDialer).toHaveBeenCalledWith('911');
});

it('says so when the dialer does not open', async () => {
  const { links } = await renderEmergency();
  links.openDialer.mockRejectedValue(new Error('no dialer'));

  await holdRing();

  expect(screen.getByText('The call didn’t start')).toBeOnTheScreen();
});

it('shows the coordinates to read aloud', async () => {
  await renderEmergency({ position: createPositionFixture() });

  expect(await screen.findByText('37.62150° N, 105.55950° W')).toBeOnTheScreen();
});

it('sends the position of an earlier launch when there is no fix', async () => {
  const position = createPositionFixture({ locatedAt: '2027-01-01T10:00:00.000Z' });
  const services = await renderEmergency({ position });
  services.location.position = null;
  await restartApp(services);
  await openScreen('Emergency');

  await holdRing();

  expect(services.network.listRequests(ALERT_ROUTE)[0].body).toMatchObject(position);
});

it('updates the same alert when a position arrives later', async () => {
  const { location, network } = await renderEmergency();
  await pressButton('Turn on location');
  await holdRing();

  await act(async () => location.reportPosition(createPositionFixture()));
  await advanceTime(100);

  const [first, second] = network.listRequests(ALERT_ROUTE).map(({ body }) => body);
  expect(first).toMatchObject({ lat: null, lon: null });
  expect(second).toMatchObject({ clientId: first.clientId, lat: 37.6215 });
});

it('shows the queued, delivered and acknowledged states in turn', async () => {
  const { network } = await renderEmergency({ isOnline: false });
  await holdRing();
  expect(screen.getByText(/Alert queued/)).toBeOnTheScreen();

  await reconnectNetwork(network);
  expect(screen.getByText(/Alert delivered/)).toBeOnTheScreen();

  network.routes[ALERT_ROUTE] = { acknowledgedAt: '2027-01-09T16:00:00.000Z' };
  await advanceTime(5100);
  expect(screen.getByText(/Alert acknowledged/)).toBeOnTheScreen();
});

it.each([400, 429, 503])('keeps the alert queued after status %s', async (status) => {
  await renderEmergency({ routes: { [ALERT_ROUTE]: createProblemResponse(status) } });

  await holdRing();

  expect(screen.getByText(/Alert queued/)).toBeOnTheScreen();
});

it('sends a queued alert as the user who raised it after another user signs in', async () => {
  const { network } = await renderEmergency({ isOnline: false });
  await holdRing();
  const user = createUserFixture({ id: 'user-2' });
  await act(async () => endSession());
  await act(async () => startSession(createSessionFixture({ user, emergencyToken: 'other' })));

  await reconnectNetwork(network);

  expect(network.listRequests(ALERT_ROUTE)).toMatchObject([{ token: 'emergency-token' }]);
});

it('closes to the Welcome screen after the session expires underneath it', async () => {
  await renderEmergency();
  await act(async () => expireSession());

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('during a trip', () => {
  async function renderDuringTrip() {
    const routes = createTripRoutes(createTripFixture({ status: 'in_progress' }));
    const services = await renderEmergency({ routes });
    await advanceTime(100);
    return services;
  }

  it('names the place where the trip started', async () => {
    await renderDuringTrip();

    expect(screen.getByText('Your trip started at Zapata Falls Trail.')).toBeOnTheScreen();
  });

  it('links the alert to the trip, even with an expired session', async () => {
    const { network } = await renderDuringTrip();
    await act(async () => expireSession());

    await holdRing();

    expect(network.listRequests(ALERT_ROUTE)[0].body.tripId).toBe('trip-1');
  });
});
