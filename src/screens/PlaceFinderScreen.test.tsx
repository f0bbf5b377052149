import { act, screen, waitFor } from '@testing-library/react-native';
import { CLUSTER_BBOX, rejectRequest } from '../../test/fakes/createPlaceRoutes';
import { enableFakeTimers } from '../../test/fakeTimers';
import {
  CAMPSITE,
  createLakes,
  pressChip,
  reachListEnd,
  renderFinder,
  TRAIL,
  TRAIL_PIN,
} from '../../test/finderSteps';
import { pressButton } from '../../test/interactions';
import { MAX_MAP_ZOOM } from '../utils/mapCamera';

enableFakeTimers();

function createCellRoute(placeCount: number) {
  const items = [{ lat: TRAIL.lat, lon: TRAIL.lon, placeCount, place: null }];
  return { 'GET /places/clusters': { bbox: CLUSTER_BBOX, totalCount: placeCount, items } };
}

describe('map', () => {
  it('starts without pins, even with saved places', async () => {
    const { map } = await renderFinder({ savedPlaces: [TRAIL] });

    expect(screen.getByText('Search or pick an activity to see places')).toBeOnTheScreen();
    expect(map.markers.size).toBe(0);
  });

  it('explains the pins in the help overlay', async () => {
    await renderFinder();

    await pressButton('Map help');

    expect(screen.getByText('Water access')).toBeOnTheScreen();
  });

  it('sends every selected chip', async () => {
    const { network } = await renderFinder();

    await pressChip('Hiking');
    await pressChip('Camping');
    await pressChip('BLM land');

    const { query } = network.listRequests('GET /places/clusters').at(-1);
    expect(query.getAll('activity')).toEqual(['hiking', 'camping']);
    expect(query.getAll('landType')).toEqual(['blm']);
  });

  it('removes the pins with the last chip', async () => {
    const { map } = await renderFinder();
    await pressChip('Hiking');
    await screen.findByLabelText(TRAIL_PIN);

    await pressChip('Hiking');

    expect(map.markers.size).toBe(0);
  });

  it('tints the land of a selected chip', async () => {
    const { map } = await renderFinder();

    await pressChip('National Forests');

    expect(JSON.stringify(map.overlays.get('land-tint').layers[0].filter)).toContain(
      'national_forest',
    );
  });

  it('zooms into a pressed cluster', async () => {
    const { map } = await renderFinder({ routes: createCellRoute(12) });
    await pressChip('Hiking');

    await pressButton('Group of 12 places');

    expect(map.cameraMoves.slice(-2).map(({ zoom }) => zoom)).toEqual([9, 11]);
  });

  it('previews a pin with its distance and drive time', async () => {
    await renderFinder();
    await pressChip('Hiking');

    await pressButton(TRAIL_PIN);

    expect(await screen.findByText(/4\.3 mi · 18 min/)).toBeOnTheScreen();
  });

  it('closes the preview on a press of the map', async () => {
    const { map } = await renderFinder();
    await pressChip('Hiking');
    await pressButton(TRAIL_PIN);

    await act(async () => map.pressMap());

    expect(screen.queryByText('Details')).toBeNull();
  });

  it('steps through places that share coordinates', async () => {
    await renderFinder({ places: [TRAIL, { ...CAMPSITE, lat: TRAIL.lat, lon: TRAIL.lon }] });
    await pressChip('Camping');
    await pressButton('Group of 2 places');

    await pressButton('Next of 2 places here');

    expect(screen.getByText(CAMPSITE.name)).toBeOnTheScreen();
  });

  it('previews the places of a server cluster at the maximum zoom', async () => {
    const { map } = await renderFinder({ routes: createCellRoute(2) });
    await act(async () => map.moveByGesture({ center: TRAIL, zoom: MAX_MAP_ZOOM }));
    await pressChip('Camping');

    await pressButton('Group of 2 places');

    expect(await screen.findByText('Next of 2 places here')).toBeOnTheScreen();
  });

  it('keeps the filters after opening a place and going back', async () => {
    await renderFinder();
    await pressChip('Hiking');
    await pressButton(TRAIL_PIN);
    await pressButton('Details');

    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Hiking' })).toBeChecked();
  });
});

describe('list', () => {
  async function renderList(options = {}) {
    const services = await renderFinder({ places: createLakes(45), ...options });
    await pressChip('Hiking');
    await pressButton('Show list of 45 places');
    await screen.findByText('Lake 1');
    return services;
  }

  it("requests 30 places within the map's cells", async () => {
    const { network } = await renderList();

    const [{ query }] = network.listRequests('GET /places');
    expect(Object.fromEntries(query)).toMatchObject({ bbox: CLUSTER_BBOX.join(), limit: '30' });
  });

  it('counts the places of every page', async () => {
    await renderList();

    expect(screen.getByText('45 places · nearest first')).toBeOnTheScreen();
  });

  it("requests the next page from the first page's origin after the phone has moved", async () => {
    const { network, location } = await renderList();
    await act(async () => location.reportPosition({ ...location.position, lat: 37.9 }));

    await reachListEnd();

    const { query } = network.listRequests('GET /places').at(-1);
    expect(Object.fromEntries(query)).toMatchObject({ cursor: '30', lat: '37.57' });
  });

  it('keeps the cards and offers Retry when the next page fails', async () => {
    const { network } = await renderList();
    network.routes['GET /places'] = rejectRequest;

    await reachListEnd();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Lake 1')).toBeOnTheScreen();
  });

  it('opens the emergency screen', async () => {
    await renderList();

    await pressButton('SOS');

    await waitFor(() => expect(screen.getByLabelText('Hold to dial 911')).toBeOnTheScreen());
  });
});
