import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPlaceRoutes } from './fakes/createPlaceRoutes';
import { createPlaceFixture } from './fixtures/placeFixture';
import { createPositionFixture } from './fixtures/userFixture';
import { fillField, pressControl } from './interactions';
import { renderApp } from './renderApp';

export const TRAIL = createPlaceFixture();
export const CAMPSITE = createPlaceFixture({
  id: '2',
  name: 'Piñon Flats Campground',
  kind: 'campsite',
  activities: ['camping'],
  lat: 37.7452,
  lon: -105.5054,
});

export const TRAIL_PIN = 'Zapata Falls Trail, Trail · BLM land';
export const CAMPSITE_PIN = 'Piñon Flats Campground, Campsite · BLM land';

/** 4.3 miles from `TRAIL`. */
export const NEARBY_POSITION = createPositionFixture({ lat: 37.57, lon: -105.605 });

/** Returns "Lake 1" to "Lake <placeCount>", `latStep` degrees apart. */
export function createLakes(placeCount: number, latStep = 0.001) {
  return Array.from({ length: placeCount }, (_, index) =>
    createPlaceFixture({
      id: String(index + 1),
      name: `Lake ${index + 1}`,
      lat: 37.4 + index * latStep,
    }),
  );
}

export async function renderFinder({
  places = [TRAIL, CAMPSITE],
  savedPlaces = [],
  routes = {},
  ...options
} = {}) {
  const services = await renderApp({
    position: NEARBY_POSITION,
    routes: { ...createPlaceRoutes(places, { savedPlaces }), ...routes },
    ...options,
  });
  await screen.findByTestId('map-view');
  return services;
}

export async function typeSearch(text: string) {
  fireEvent(await screen.findByLabelText('Search places'), 'focus');
  await fillField('Search places', text);
}

export async function submitSearch(text: string) {
  await typeSearch(text);
  await act(async () => fireEvent(screen.getByLabelText('Search places'), 'submitEditing'));
}

export function pressChip(name: string) {
  return pressControl('checkbox', name);
}

export async function reachListEnd() {
  await act(async () => fireEvent(screen.getByTestId('place-list'), 'endReached'));
}
