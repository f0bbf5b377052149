import { screen } from '@testing-library/react-native';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createTripFixture } from '../../test/fixtures/tripFixture';
import { createSessionFixture, createUserFixture } from '../../test/fixtures/userFixture';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';
import { renderTrip } from '../../test/renderTrip';

enableFakeTimers('2027-01-09T16:05:00Z');

it('offers Retry when an uncached trip fails to load', async () => {
  const { network } = await renderScreen('Trip', {
    params: { tripId: 'trip-1' },
    routes: { 'GET /trips/trip-1': () => Promise.reject(new TypeError('Network request failed')) },
  });
  await screen.findByText('Couldn’t load this trip');
  network.routes['GET /trips/trip-1'] = createTripFixture();

  await pressButton('Retry');

  expect(await screen.findByText('Maya is on the way')).toBeOnTheScreen();
});

it('shows the start and the matching time of an upcoming trip in the zone of the place', async () => {
  await renderTrip({ status: 'scheduled' });

  expect(screen.getByText(/^Tomorrow, 9:05 AM/)).toBeOnTheScreen();
  expect(screen.getByText(/^Matching starts at 8:35 AM/)).toBeOnTheScreen();
});

it('warns that a failed charge blocks an upcoming trip', async () => {
  const session = createSessionFixture({ user: createUserFixture({ isPaymentBlocked: true }) });

  await renderTrip({ status: 'scheduled' }, { session });

  expect(screen.getByText('A payment didn’t go through')).toBeOnTheScreen();
});
