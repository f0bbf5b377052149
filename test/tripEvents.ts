import { act, waitFor } from '@testing-library/react-native';
import { isTripEnded } from '../src/lib/tripStatus';
import { createGuideLocationFixture, createInstant } from './fixtures/tripFixture';

/** Returns the fake network's routes that list and read `trips`. */
export function createTripRoutes(...trips) {
  const createdAtMs = Date.now();
  const advanceServerTime = (trip) => ({
    ...trip,
    serverTime: createInstant(Date.parse(trip.serverTime) - createdAtMs),
  });
  return {
    'GET /trips': ({ query }) => ({
      items: trips
        .filter((trip) => query.get('filter') === (isTripEnded(trip) ? 'past' : 'open'))
        .map(advanceServerTime),
      nextCursor: null,
    }),
    ...Object.fromEntries(
      trips.flatMap((trip) => [
        [`GET /trips/${trip.id}`, () => advanceServerTime(trip)],
        [`GET /trips/${trip.id}/photos`, { items: [], nextCursor: null }],
      ]),
    ),
  };
}

/** Returns the app's open socket, and first accepts its connection if that is pending. */
export async function connectSocket({ network }) {
  await waitFor(() => expect(network.sockets.at(-1)?.readyState).toBeLessThanOrEqual(1));
  const socket = network.sockets.at(-1);
  if (socket.readyState === 0) {
    await act(async () => socket.acceptConnection());
  }
  return socket;
}

export async function emitFrame(services, frame: object) {
  const socket = await connectSocket(services);
  await act(async () => socket.receiveFrame({ serverTime: createInstant(), ...frame }));
}

/** Makes `trip` the server's only trip, and sends its `trip.status` frame. */
export async function emitTripStatus(services, trip, notification: object | null = null) {
  await connectSocket(services);
  Object.assign(services.network.routes, createTripRoutes(trip));
  const { id: tripId, serverTime } = trip;
  await emitFrame(services, { type: 'trip.status', tripId, serverTime, trip, notification });
}

export function emitGuideLocation(services, overrides = {}) {
  const location = createGuideLocationFixture(overrides);
  return emitFrame(services, { type: 'guide.location', tripId: 'trip-1', ...location });
}
