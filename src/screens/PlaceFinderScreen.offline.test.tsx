import { act, screen } from '@testing-library/react-native';
import { rejectRequest } from '../../test/fakes/createPlaceRoutes';
import { enableFakeTimers } from '../../test/fakeTimers';
import {
  CAMPSITE,
  CAMPSITE_PIN,
  createLakes,
  pressChip,
  renderFinder,
  submitSearch,
  TRAIL,
  TRAIL_PIN,
} from '../../test/finderSteps';
import { pressButton } from '../../test/interactions';
import { restartApp } from '../../test/renderApp';
import { MAX_LISTED_PLACE_COUNT } from '../offline/placeCache';
import { cacheListedPlaces } from '../stores/placeCacheStore';

enableFakeTimers();

/** `TRAIL` is saved, and `CAMPSITE` has appeared in a search. */
async function restartOffline() {
  const services = await renderFinder({
    places: [TRAIL, { ...CAMPSITE, landType: 'national_park' }],
    savedPlaces: [TRAIL],
  });
  await submitSearch('flats');
  await screen.findByLabelText(/^Piñon Flats/);
  await act(async () => services.network.setOnline(false));
  await restartApp(services);
}

it('finds a saved place by a misspelled name after an offline restart', async () => {
  await restartOffline();

  await submitSearch('zapta');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
});

it('opens a recently seen place after an offline restart', async () => {
  await restartOffline();
  await submitSearch('pinon');
  await pressButton(/^Piñon Flats/);

  await pressButton('Details');

  expect(screen.getByText('Bureau of Land Management')).toBeOnTheScreen();
});

it('filters cached places by chip after an offline restart', async () => {
  await restartOffline();

  await pressChip('National Parks');

  expect(await screen.findByLabelText(/^Piñon Flats/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(TRAIL_PIN)).toBeNull();
});

it('keeps saved and opened places when searches overflow the cache', async () => {
  const services = await renderFinder({ savedPlaces: [TRAIL] });
  await submitSearch('flats');
  await pressButton(CAMPSITE_PIN);
  const lakes = createLakes(2 * MAX_LISTED_PLACE_COUNT).slice(2);
  await act(async () => cacheListedPlaces(lakes));
  await act(async () => services.network.setOnline(false));
  await restartApp(services);

  await submitSearch('f');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
  expect(screen.getByLabelText(CAMPSITE_PIN)).toBeOnTheScreen();
});

it('shows cached matches while a request is unanswered', async () => {
  await renderFinder({
    savedPlaces: [TRAIL],
    routes: { 'GET /places': () => new Promise(() => {}) },
  });

  await submitSearch('zapata');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
  expect(screen.queryByText('Weak signal')).toBeNull();
});

it('says that the results are cached when a request times out', async () => {
  await renderFinder({ savedPlaces: [TRAIL], routes: { 'GET /places/clusters': rejectRequest } });

  await pressChip('Camping');

  expect(await screen.findByText('Weak signal')).toBeOnTheScreen();
  expect(screen.getByLabelText(TRAIL_PIN)).toBeOnTheScreen();
});

it("replaces cached results with the server's on reconnecting", async () => {
  const { network } = await renderFinder({ isOnline: false });
  await pressChip('BLM land');
  await screen.findByText('Showing saved and recent places.');

  await act(async () => network.setOnline(true));

  expect(await screen.findByLabelText(CAMPSITE_PIN)).toBeOnTheScreen();
});
