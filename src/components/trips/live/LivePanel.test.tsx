import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../test/fakes/createFakeNetwork';
import { advanceTime, enableFakeTimers } from '../../../../test/fakeTimers';
import {
  createGuideLocationFixture,
  createInstant,
  createTripFixture,
} from '../../../../test/fixtures/tripFixture';
import { pressButton } from '../../../../test/interactions';
import { renderTrip } from '../../../../test/renderTrip';
import { connectSocket, createTripRoutes, emitGuideLocation } from '../../../../test/tripEvents';
import { MINUTE_MS } from '../../../utils/duration';
import * as AppTextModule from '../../common/AppText';
import * as TouchableModule from '../../common/Touchable';
import * as MapCanvasModule from '../../map/MapCanvas';
import * as MapMarkerModule from '../../map/MapMarker';

const CANCEL_ROUTE = 'POST /trips/trip-1/cancel';

enableFakeTimers('2027-01-09T16:41:00Z');

const getGuideMarker = ({ map }) => [...map.markers].find(({ zIndex }) => zIndex === 2);

describe('tracking', () => {
  it('updates the distance and the ETA with each point', async () => {
    const services = await renderTrip();

    await emitGuideLocation(services, { distanceMi: 4.2, etaSeconds: 480 });

    expect(screen.getByText(/^4\.2 mi by road · arrives 9:49 AM/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Arrives in 8 minutes')).toBeOnTheScreen();
  });

  it('moves the marker gradually to a new point', async () => {
    const services = await renderTrip();
    await screen.findByLabelText('Maya R. on the map');

    await emitGuideLocation(services, { lat: 37.54 });
    await advanceTime(2500);

    expect(getGuideMarker(services).point.lat).toBeCloseTo(37.535, 4);
  });

  it('re-renders only the marker and the figures for a point', async () => {
    const spies = [
      jest.spyOn(MapCanvasModule, 'MapCanvas'),
      jest.spyOn(TouchableModule, 'Touchable'),
      jest.spyOn(MapMarkerModule, 'MapMarker'),
      jest.spyOn(AppTextModule, 'AppText'),
    ];
    const services = await renderTrip();
    await connectSocket(services);
    await advanceTime(1000);
    spies.forEach((spy) => spy.mockClear());

    await emitGuideLocation(services, { lat: 37.54, etaSeconds: 480 });

    const [maps, controls, markers, texts] = spies.map((spy) =>
      spy.mock.calls.map(([props]) => props),
    );
    spies.forEach((spy) => spy.mockRestore());
    expect([maps.length, controls.length]).toEqual([0, 0]);
    expect(markers.map((props) => props.accessibilityLabel)).toEqual(['Maya R. on the map']);
    expect(texts.map((props) => props.children)).toEqual(['M', 8, 'min']);
  });

  it('shows "Location delayed" after 60 s without a point, until the next one', async () => {
    const services = await renderTrip();
    await emitGuideLocation(services);

    await advanceTime(59_000);
    expect(screen.queryByText('Location delayed')).not.toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText('Location delayed')).toBeOnTheScreen();
    await emitGuideLocation(services);
    expect(screen.queryByText('Location delayed')).not.toBeOnTheScreen();
  });

  it('blames the explorer’s own signal while offline', async () => {
    const guideLocation = createGuideLocationFixture({ at: createInstant(-2 * MINUTE_MS) });
    const { network } = await renderTrip({ guideLocation });

    await act(async () => network.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Location delayed')).not.toBeOnTheScreen();
  });

  it('does not report a delay after the guide has arrived', async () => {
    const guideLocation = createGuideLocationFixture({ at: createInstant(-2 * MINUTE_MS) });
    await renderTrip({ status: 'arrived', guideLocation });

    expect(screen.getByText('Maya has arrived')).toBeOnTheScreen();
    expect(screen.queryByText('Location delayed')).not.toBeOnTheScreen();
  });

  it('shows an estimated distance as "about" with a dashed route', async () => {
    const guideLocation = createGuideLocationFixture({ isDistanceEstimated: true });
    const { map } = await renderTrip({ guideLocation });
    await screen.findByTestId('map-overlay-route');

    expect(screen.getByText(/^about 9\.8 mi/)).toBeOnTheScreen();
    expect(JSON.stringify(map.overlays.get('route').layers)).toContain('line-dasharray');
  });

  it('zooms in on the remaining route as the guide approaches', async () => {
    const services = await renderTrip();
    await screen.findByTestId('map-view');
    const initialZoom = services.map.cameraMoves.at(-1).zoom;

    await emitGuideLocation(services, { lat: 37.628, lon: -105.577, distanceMi: 1 });

    expect(services.map.cameraMoves.at(-1).zoom).toBeGreaterThan(initialZoom + 1);
  });

  it('leaves the camera alone after a gesture, until the explorer recenters', async () => {
    const services = await renderTrip();
    await screen.findByTestId('map-view');
    await act(async () => services.map.moveByGesture({ center: { lat: 38, lon: -105 }, zoom: 9 }));
    const moveCount = services.map.cameraMoves.length;

    await emitGuideLocation(services, { lat: 37.4 });
    expect(services.map.cameraMoves).toHaveLength(moveCount);
    await pressButton('Recenter the map');
    expect(services.map.cameraMoves).toHaveLength(moveCount + 1);
  });
});

describe('cancelling', () => {
  const routes = { [CANCEL_ROUTE]: () => createTripFixture({ status: 'cancelled' }) };
  const listExpectedFees = ({ network }) =>
    network.listRequests(CANCEL_ROUTE).map(({ body }) => body.expectedFeeCents);

  it('counts down the free window and then names the fee', async () => {
    await renderTrip({ freeCancelEndsAt: createInstant(30_900) });
    expect(screen.getByText('Cancel trip · free for 0:30')).toBeOnTheScreen();

    await advanceTime(32_000);

    expect(screen.getByText('Cancel trip · $15.00 fee')).toBeOnTheScreen();
  });

  it('sends the fee that the explorer confirmed', async () => {
    const services = await renderTrip({ freeCancelEndsAt: createInstant(-1000) }, { routes });

    await pressButton(/^Cancel trip/);
    await pressButton('Cancel and pay $15.00');

    await screen.findByText('You cancelled this trip.');
    expect(listExpectedFees(services)).toEqual([1500]);
  });

  it('asks again when the free window ends while the confirmation is open', async () => {
    const refusal = createProblemResponse(409, {
      code: 'cancel_fee_changed',
      cancelFeeCents: 1500,
    });
    const services = await renderTrip(
      { freeCancelEndsAt: createInstant(2000) },
      { routes: { [CANCEL_ROUTE]: refusal } },
    );
    await pressButton(/^Cancel trip/);
    await advanceTime(5000);

    await pressButton('Cancel for free');

    expect(await screen.findByText('Cancel and pay $15.00')).toBeOnTheScreen();
    expect(listExpectedFees(services)).toEqual([0]);
  });
});

describe('a trip in progress', () => {
  it('shows the elapsed time and fetches the fare of each new quarter hour', async () => {
    const startedAt = createInstant(-15 * MINUTE_MS);
    const createFields = (fareCents, nextStepInMs) => ({
      status: 'in_progress',
      startedAt,
      runningFare: { fareCents, nextStepAt: createInstant(nextStepInMs) },
    });
    const { network } = await renderTrip(createFields(1500, 1000));
    Object.assign(
      network.routes,
      createTripRoutes(createTripFixture(createFields(3000, 15 * MINUTE_MS))),
    );

    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(screen.getByText('$15.00')).toBeOnTheScreen();
    expect(await screen.findByText('$30.00')).toBeOnTheScreen();
  });

  it('ends after a confirmation and shows the summary', async () => {
    const routes = { 'POST /trips/trip-1/end': () => createTripFixture({ status: 'completed' }) };
    await renderTrip({ status: 'in_progress' }, { routes });

    await pressButton('End trip');
    await pressButton('End trip and pay');

    expect(await screen.findByText('Trip summary')).toBeOnTheScreen();
  });
});

it('shares the place, its coordinates, the guide and the start time', async () => {
  const { share } = await renderTrip();

  await pressButton('Share trip');

  expect(share.shareText.mock.calls[0][0].split('\n').slice(1)).toEqual([
    'Place: Zapata Falls Trail',
    'Coordinates: 37.62150° N, 105.55950° W',
    'Guide: Maya R.',
    'Start: Sat, Jan 9, 9:40 AM MST',
  ]);
});

it('hands directions to the maps app', async () => {
  const { links } = await renderTrip();

  await pressButton('Directions');

  expect(links.openDirections).toHaveBeenCalledWith({
    name: 'Zapata Falls Trail',
    lat: 37.6215,
    lon: -105.5595,
  });
});
