import { screen, waitFor } from '@testing-library/react-native';
import { createTripFixture } from './fixtures/tripFixture';
import { renderScreen } from './renderApp';
import { createTripRoutes } from './tripEvents';

/** Opens the Trip screen on a trip with `tripOverrides`, and returns the fake services. */
export async function renderTrip(tripOverrides = {}, { routes = {}, ...options } = {}) {
  const trip = createTripFixture(tripOverrides);
  const services = await renderScreen('Trip', {
    params: { tripId: trip.id },
    routes: { ...createTripRoutes(trip), ...routes },
    ...options,
  });
  await waitFor(() => expect(screen.queryByText('Your trip')).not.toBeOnTheScreen());
  return services;
}
