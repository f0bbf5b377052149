import { screen } from '@testing-library/react-native';
import { createTripFixture } from './fixtures/tripFixture';
import { pressButton } from './interactions';
import { renderScreen } from './renderApp';
import { createTripRoutes } from './tripEvents';

export const TRIP_PARAMS = { tripId: 'trip-1' };
export const LIST_ROUTE = 'GET /trips/trip-1/photos';
export const UPLOAD_ROUTE = 'POST /trips/trip-1/photos';

/** A photo with a higher `index` is newer. */
export function createPhotoFixture(index: number, overrides = {}) {
  return {
    id: `photo-${index}`,
    tripId: 'trip-1',
    clientId: `client-${index}`,
    takenAt: new Date(Date.UTC(2027, 0, 2, 18, index)).toISOString(),
    ...overrides,
  };
}

/** Returns the routes of a server that has `photos` and accepts more. */
export function createPhotoRoutes(photos = []) {
  const items = [...photos];
  const downloadRoutes = photos.flatMap(({ id }) => [
    [`GET /photos/${id}/full`, () => new Response('jpeg')],
    [`GET /photos/${id}/thumbnail`, () => new Response('jpeg')],
  ]);
  return {
    ...Object.fromEntries(downloadRoutes),
    [LIST_ROUTE]: () => ({ items, nextCursor: null }),
    [UPLOAD_ROUTE]: ({ body: { clientId, takenAt } }) => {
      items.push(createPhotoFixture(items.length + 1, { clientId, takenAt }));
      return items.at(-1);
    },
  };
}

/** Opens the screen `name` for a trip in progress. */
export function renderPhotoScreen(name: string, { photos = [], routes = {}, ...options } = {}) {
  const tripRoutes = createTripRoutes(createTripFixture({ status: 'in_progress' }));
  return renderScreen(name, {
    params: TRIP_PARAMS,
    routes: { ...tripRoutes, ...createPhotoRoutes(photos), ...routes },
    ...options,
  });
}

export async function pressShutter() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

export async function takePhoto() {
  await pressShutter();
  await screen.findByText('Your photo');
}

export async function takeAndSavePhoto() {
  await takePhoto();
  await pressButton('Save to trip');
}
