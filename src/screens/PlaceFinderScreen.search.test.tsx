import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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
  typeSearch,
} from '../../test/finderSteps';
import { createLandUnitFixture } from '../../test/fixtures/placeFixture';
import { pressButton } from '../../test/interactions';
import { restartApp } from '../../test/renderApp';

enableFakeTimers();

it('shows pins while the explorer types', async () => {
  await renderFinder();

  await typeSearch('zap');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
});

it('sends no search for spaces', async () => {
  const { network } = await renderFinder();

  await submitSearch('   ');

  expect(network.listRequests('GET /places')).toEqual([]);
});

it('ignores a response that arrives after a newer one', async () => {
  const { network } = await renderFinder();
  const respondAtOnce = network.routes['GET /places'];
  let resolveLateResponse;
  network.routes['GET /places'] = () => new Promise((resolve) => (resolveLateResponse = resolve));
  await submitSearch('zapata');
  network.routes['GET /places'] = respondAtOnce;
  await submitSearch('flats');
  await screen.findByLabelText(CAMPSITE_PIN);

  await act(async () => resolveLateResponse({ items: [TRAIL], nextCursor: null }));
  await pressButton('Show list of 1 place');

  expect(await screen.findByText(CAMPSITE.name)).toBeOnTheScreen();
  expect(screen.queryByText(TRAIL.name)).toBeNull();
});

it('moves the map to the results of a submitted search', async () => {
  const { map } = await renderFinder();

  await submitSearch('flats');

  await waitFor(() => expect(map.cameraMoves.at(-1).center.lon).toBeCloseTo(CAMPSITE.lon));
});

it('previews a suggested place', async () => {
  await renderFinder();
  await typeSearch('zap');

  await pressButton(/Trail · 4\.3 mi/);

  expect(await screen.findByRole('button', { name: 'Details' })).toBeOnTheScreen();
});

it('keeps the preview of a suggestion that is pressed during the debounce delay', async () => {
  const { network } = await renderFinder();
  await typeSearch('zap');
  const suggestion = await screen.findByText(TRAIL.name);

  fireEvent.changeText(screen.getByLabelText('Search places'), 'zapa');
  fireEvent.press(suggestion);
  await waitFor(() => expect(network.listRequests('GET /places')).toHaveLength(2));

  expect(screen.getByText('Details')).toBeOnTheScreen();
});

it('moves the map to a suggested land unit', async () => {
  const landUnit = createLandUnitFixture({
    name: 'Zion National Park',
    bbox: [-113.2, 37.1, -112.8, 37.5],
  });
  const { map } = await renderFinder({ routes: { 'GET /land-units': { items: [landUnit] } } });
  await typeSearch('zion');

  await pressButton(/Zion National Park/);

  expect(map.cameraMoves.at(-1).center.lon).toBeCloseTo(-113);
});

it("puts the chip of a suggested land unit's type first", async () => {
  const landUnit = createLandUnitFixture({
    name: 'Lathrop State Park',
    type: 'state_park',
    bbox: [-104.9, 37.5, -104.8, 37.7],
  });
  await renderFinder({ routes: { 'GET /land-units': { items: [landUnit] } } });
  await typeSearch('lathrop');

  await pressButton(/Lathrop State Park/);

  const [firstChip] = screen.getAllByRole('checkbox', { name: /Parks/ });
  expect(firstChip).toHaveAccessibleName('State Parks');
});

it('offers to clear the filters when a search on the map finds nothing', async () => {
  await renderFinder();
  await pressChip('Camping');
  await submitSearch('bear lake');

  await pressButton('Clear filters');

  expect(screen.getByRole('checkbox', { name: 'Camping' })).not.toBeChecked();
});

it('searches nationwide until "Search this area"', async () => {
  const { map, network } = await renderFinder();
  await submitSearch('zapata');
  await screen.findByLabelText(TRAIL_PIN);
  await act(async () => map.moveByGesture({ center: { lat: 40, lon: -110 }, zoom: 8 }));

  await pressButton('Search this area');

  const requests = network.listRequests('GET /places');
  expect(requests.map(({ query }) => query.has('bbox'))).toEqual([false, true]);
});

it('returns from an area without matches to the nationwide results', async () => {
  const searchPlaces = ({ query }) => ({ items: query.has('bbox') ? [] : [TRAIL] });
  const { map } = await renderFinder({ routes: { 'GET /places': searchPlaces } });
  await submitSearch('zapata');
  await act(async () => map.moveByGesture({ center: { lat: 40, lon: -110 }, zoom: 8 }));
  await pressButton('Search this area');
  await screen.findByText('No matches in this area.');

  await pressButton('Search everywhere');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
});

it('clusters name results on the phone', async () => {
  await renderFinder({ places: createLakes(3) });

  await typeSearch('lake');

  expect(await screen.findByLabelText('Group of 3 places')).toBeOnTheScreen();
});

it('says when more than 150 places match', async () => {
  await renderFinder({ places: createLakes(151) });
  await submitSearch('lake');

  await pressButton('Show list of 150 places');

  expect(screen.getByText('Nearest 150 places · add a word to find others')).toBeOnTheScreen();
});

it('repeats a recent search after a restart', async () => {
  const services = await renderFinder();
  await submitSearch('zapata');
  await restartApp(services);
  await typeSearch('');

  await pressButton('zapata');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
});
