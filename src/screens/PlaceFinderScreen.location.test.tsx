import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { enableFakeTimers } from '../../test/fakeTimers';
import {
  NEARBY_POSITION,
  renderFinder,
  submitSearch,
  TRAIL,
  TRAIL_PIN,
} from '../../test/finderSteps';
import { pressButton } from '../../test/interactions';
import { restartApp } from '../../test/renderApp';

enableFakeTimers();

const UTAH_CAMERA = { center: { lat: 40, lon: -110 }, zoom: 8 };

function renderWithoutPosition(permission: string) {
  const services = createFakeServices();
  services.location.permission = permission;
  return renderFinder({ services, position: null });
}

it('explains location before the system asks', async () => {
  const { location } = await renderWithoutPosition('undetermined');
  await screen.findByText('See what’s near you');
  expect(location.requestPermission).not.toHaveBeenCalled();

  await pressButton('Use my location');

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

it('offers Settings again from the recenter button after a denial', async () => {
  const { links } = await renderWithoutPosition('denied');
  await pressButton('Not now');
  await pressButton('Show my position');

  await pressButton('Open Settings');

  expect(links.openSettings).toHaveBeenCalledTimes(1);
});

it('shows the whole US without permission or an earlier search', async () => {
  const { map } = await renderWithoutPosition('denied');

  expect(map.cameraMoves.at(-1).center.lon).toBeCloseTo(-96);
  expect(map.cameraMoves.at(-1).zoom).toBeLessThan(4);
});

it('starts at the last searched place without permission', async () => {
  const services = await renderWithoutPosition('denied');
  await submitSearch('zapata');
  await screen.findByLabelText(TRAIL_PIN);
  services.map.cameraMoves.length = 0;

  await restartApp(services);

  await waitFor(() => expect(services.map.cameraMoves.at(-1).center.lon).toBeCloseTo(TRAIL.lon));
});

it("sorts from the map's center without permission", async () => {
  const { map, network } = await renderWithoutPosition('denied');
  await act(async () => map.moveByGesture(UTAH_CAMERA));

  await submitSearch('zapata');

  const [{ query }] = network.listRequests('GET /places');
  expect(Number(query.get('lon'))).toBeCloseTo(-110);
});

it('hides distance and drive time without permission', async () => {
  await renderWithoutPosition('denied');
  await submitSearch('zapata');

  await pressButton(TRAIL_PIN);

  expect(await screen.findByLabelText('4.7 stars · 128 ratings')).toBeOnTheScreen();
});

it('leaves a moved map alone when the first fix arrives', async () => {
  const { map, location } = await renderWithoutPosition('granted');
  await act(async () => map.moveByGesture(UTAH_CAMERA));
  map.cameraMoves.length = 0;

  await act(async () => location.reportPosition(NEARBY_POSITION));

  expect(map.cameraMoves).toEqual([]);
});

it('recenters on the position', async () => {
  const { map } = await renderFinder();
  await act(async () => map.moveByGesture(UTAH_CAMERA));

  await pressButton('Show my position');

  expect(map.cameraMoves.at(-1).center.lon).toBeCloseTo(NEARBY_POSITION.lon);
});

it('says that the service is not available abroad', async () => {
  await renderFinder({ routes: { 'GET /service-area': { isAvailable: false } } });

  expect(await screen.findByText('Not available in this area')).toBeOnTheScreen();
});
