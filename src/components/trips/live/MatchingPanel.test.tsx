import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { advanceTime, enableFakeTimers } from '../../../../test/fakeTimers';
import {
  createEstimateFixture,
  createInstant,
  createTripFixture,
} from '../../../../test/fixtures/tripFixture';
import { createSessionFixture, createUserFixture } from '../../../../test/fixtures/userFixture';
import { pressButton } from '../../../../test/interactions';
import { renderTrip } from '../../../../test/renderTrip';
import { emitTripStatus } from '../../../../test/tripEvents';

enableFakeTimers();

it('shows the search radius and the pending offer', async () => {
  await renderTrip({ status: 'matching' });

  await advanceTime(12_000);

  expect(screen.getByTestId('map-overlay-radius')).toBeOnTheScreen();
  expect(screen.getByText('Searching within 25 miles · 1:12')).toBeOnTheScreen();
  expect(screen.getByText('Asking guide 1 of 4')).toBeOnTheScreen();
  expect(screen.getByText('48 s left')).toBeOnTheScreen();
});

it('says at once that no guide qualifies', async () => {
  await renderTrip({ status: 'matching', offerExpiresAt: null, eligibleGuideCount: 0 });

  expect(screen.getByText('No guides qualify right now')).toBeOnTheScreen();
});

it('warns during a long search that a fee applies once a guide accepts', async () => {
  await renderTrip({ status: 'matching', freeCancelEndsAt: createInstant(-1) });

  expect(screen.getByText(/A fee applies once a guide accepts/)).toBeOnTheScreen();
});

it('asks to keep the app open when there is no push gateway', async () => {
  const services = { ...createFakeServices(), pushGateway: undefined };
  await renderTrip({ status: 'matching' }, { services });

  expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
});

it('returns to the search when the guide withdraws', async () => {
  const services = await renderTrip({ status: 'guide_en_route' });

  const trip = createTripFixture({ status: 'matching', version: 9, hasGuideWithdrawn: true });
  await emitTripStatus(services, trip);

  expect(await screen.findByText(/Your guide had to withdraw/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Maya R. on the map')).not.toBeOnTheScreen();
});

it('says that it is reconnecting while the socket and the poll both fail', async () => {
  const { network } = await renderTrip({ status: 'matching' });
  network.routes['GET /trips'] = () => Promise.reject(new TypeError('Network request failed'));

  await advanceTime(16_000);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

it('brings the accepting guide into view after the explorer has moved the map', async () => {
  const services = await renderTrip({ status: 'matching' });
  await screen.findByTestId('map-view');
  await act(async () => services.map.moveByGesture({ center: { lat: 45, lon: -90 }, zoom: 9 }));

  await emitTripStatus(services, createTripFixture({ status: 'accepted' }));
  await advanceTime(100);

  expect(services.map.cameraMoves.at(-1).center.lat).toBeCloseTo(37.6, 1);
});

describe('a cancellation that times out after its sheet has closed', () => {
  async function cancelWhileStatusChanges(status) {
    const routes = { 'POST /trips/trip-1/cancel': () => new Promise(() => {}) };
    const services = await renderTrip({ status: 'matching' }, { routes });
    await pressButton('Cancel');
    await pressButton('Cancel for free');
    await emitTripStatus(services, createTripFixture({ status }));
    await advanceTime(100);
    await advanceTime(8000);
  }

  it('is reported when a guide has accepted meanwhile', async () => {
    await cancelWhileStatusChanges('accepted');

    expect(screen.getByText(/^Your trip isn’t cancelled yet/)).toBeOnTheScreen();
  });

  it('is not reported when only its response was lost', async () => {
    await cancelWhileStatusChanges('cancelled');

    expect(screen.queryByText(/^Your trip isn’t cancelled yet/)).not.toBeOnTheScreen();
  });
});

describe('without a match', () => {
  const FORM_FIELDS = { activity: 'camping', groupSize: 3, notes: 'We have a dog.' };
  const routes = {
    'POST /trips/estimate': () => createEstimateFixture({ higherTierMinRateCents: 11_000 }),
    'POST /trips': () => createTripFixture({ id: 'trip-2', status: 'matching' }),
  };

  async function waitForNewRequest({ network }) {
    await screen.findByText(/^Searching within/);
    return network.listRequests('POST /trips')[0].body;
  }

  it('retries with the same form', async () => {
    const services = await renderTrip({ status: 'no_match', ...FORM_FIELDS }, { routes });

    await pressButton('Retry');

    expect(await waitForNewRequest(services)).toMatchObject({
      ...FORM_FIELDS,
      acceptHigherTier: false,
    });
  });

  it('widens the tier up to the lowest higher-tier rate', async () => {
    const services = await renderTrip({ status: 'no_match', ...FORM_FIELDS }, { routes });

    await pressButton('Widen tier');
    await screen.findByText('$110/hr');
    await pressButton('Search again');

    expect(await waitForNewRequest(services)).toMatchObject({
      ...FORM_FIELDS,
      acceptHigherTier: true,
      maxRateCents: 11_000,
    });
  });

  it('opens the chat history', async () => {
    await renderTrip({ status: 'no_match' });

    await pressButton(/Chat history/);

    expect(await screen.findByText(/its chat is closed/)).toBeOnTheScreen();
  });

  it('does not offer Widen tier to a tier 3 explorer', async () => {
    const session = createSessionFixture({ user: createUserFixture({ tier: 3 }) });
    await renderTrip({ status: 'no_match' }, { session });

    expect(screen.getByText('No guide available')).toBeOnTheScreen();
    expect(screen.queryByText('Widen tier')).not.toBeOnTheScreen();
  });
});
