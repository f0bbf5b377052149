import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { ServicesContext } from '../../services/appServices';
import { FIRST_LABEL_LAYER_ID } from '../../styles/map/layerIds';
import { PULSE_STEP_MS } from '../../styles/map/overlayLayers';
import { ThemeContext, themes } from '../../styles/theme';
import { LandTintOverlay } from './LandTintOverlay';
import { MapCanvas } from './MapCanvas';
import { MapMarker } from './MapMarker';
import { RadiusOverlay } from './RadiusOverlay';
import { RouteOverlay } from './RouteOverlay';

const START = { lat: 37, lon: -106 };
const END = { lat: 38, lon: -105 };

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

afterEach(() => jest.useRealTimers());

function TestMap({ scheme = 'light', ...props }) {
  return (
    <ServicesContext value={services}>
      <ThemeContext value={themes[scheme]}>
        <MapCanvas initialCamera={{ center: START, zoom: 9 }} {...props} />
      </ThemeContext>
    </ServicesContext>
  );
}

async function renderMap(props = {}) {
  render(<TestMap {...props} />);
  await screen.findByTestId('map-view');
}

function matchPoint({ lat, lon }) {
  return { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) };
}

describe('MapCanvas', () => {
  it('shows the attribution', async () => {
    await renderMap();

    expect(screen.getByText(/© OpenStreetMap/)).toBeOnTheScreen();
  });

  it('reports the initial viewport once', async () => {
    const onViewportChange = jest.fn();

    await renderMap({ onViewportChange });

    expect(onViewportChange.mock.calls).toMatchObject([
      [{ center: matchPoint(START), zoom: 9, isUserGesture: false }],
    ]);
  });

  it('reports the viewport after a gesture', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ onViewportChange });

    act(() => services.map.moveByGesture({ center: END, zoom: 11 }));

    expect(onViewportChange.mock.lastCall).toMatchObject([
      { center: matchPoint(END), zoom: 11, isUserGesture: true },
    ]);
  });

  it('keeps the zoom when easeTo omits it', async () => {
    const ref = createRef();
    await renderMap({ ref });

    act(() => ref.current.easeTo({ center: END }));

    expect(services.map.cameraMoves.at(-1)).toEqual({ center: matchPoint(END), zoom: 9 });
  });

  it('applies a move that was requested before the map loaded', async () => {
    const ref = createRef();
    render(<TestMap ref={ref} />);

    ref.current.easeTo({ center: END, zoom: 12 });
    await screen.findByTestId('map-view');

    expect(services.map.cameraMoves).toEqual([{ center: matchPoint(END), zoom: 12 }]);
  });

  it('keeps the camera when the color scheme changes', async () => {
    await renderMap();
    act(() => services.map.moveByGesture({ center: END, zoom: 11 }));

    screen.rerender(<TestMap scheme="dark" />);

    expect(services.map.getViewProps().initialCamera).toEqual({
      center: matchPoint(END),
      zoom: 11,
    });
  });

  it('loads the map on Retry after its assets failed', async () => {
    jest.spyOn(services.map, 'prepareAssets').mockRejectedValueOnce(new Error('ENOSPC'));
    render(<TestMap />);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });
});

describe('MapMarker', () => {
  const Portrait = jest.fn(() => <Text>MR</Text>);

  function createMarker(props) {
    return (
      <MapMarker point={START} accessibilityLabel="Maya" transitionMs={5000} {...props}>
        <Portrait />
      </MapMarker>
    );
  }

  function moveMarker(point, elapsedMs) {
    screen.rerender(<TestMap>{createMarker({ point })}</TestMap>);
    Portrait.mockClear();
    act(() => jest.advanceTimersByTime(elapsedMs));
    return [...services.map.markers][0].point;
  }

  it("calls onPress for a screen reader's activate action", async () => {
    const onPress = jest.fn();
    await renderMap({ children: createMarker({ onPress }) });

    fireEvent(screen.getByRole('button', { name: 'Maya' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is halfway to a new point after half of transitionMs', async () => {
    await renderMap({ children: createMarker() });

    expect(moveMarker(END, 2500)).toEqual({ lat: 37.5, lon: -105.5 });
  });

  it('stops at the new point', async () => {
    await renderMap({ children: createMarker() });

    expect(moveMarker(END, 9000)).toEqual(END);
  });

  it('continues from its displayed point when the next point arrives early', async () => {
    await renderMap({ children: createMarker() });
    moveMarker(END, 2500);

    expect(moveMarker(START, 2500)).toEqual({ lat: 37.25, lon: -105.75 });
  });

  it('does not re-render its children during a transition', async () => {
    await renderMap({ children: createMarker() });

    moveMarker(END, 2500);

    expect(Portrait).not.toHaveBeenCalled();
  });
});

describe('overlays', () => {
  function getHighlightedRingIndex() {
    const opacities = services.map.overlays
      .get('radius')
      .layers.map(({ paint }) => paint['fill-opacity'] ?? 0);
    return opacities.indexOf(Math.max(...opacities));
  }

  it('draws a route below the labels', async () => {
    await renderMap({
      children: (
        <RouteOverlay
          coordinates={[
            [-106, 37],
            [-105, 38],
          ]}
        />
      ),
    });

    expect(services.map.overlays.get('route').beforeLayerId).toBe(FIRST_LABEL_LAYER_ID);
  });

  it('draws no route for a single coordinate', async () => {
    await renderMap({ children: <RouteOverlay coordinates={[[-106, 37]]} /> });

    expect(services.map.overlays.has('route')).toBe(false);
  });

  it('extends a 25-mile radius 0.362 degrees north of its center', async () => {
    await renderMap({ children: <RadiusOverlay center={START} radiusMi={25} /> });

    const [outerRing] = services.map.overlays.get('radius').data.features.at(-1)
      .geometry.coordinates;
    expect(Math.max(...outerRing.map(([, lat]) => lat))).toBeCloseTo(37.362, 3);
  });

  it('moves the highlight of a pulsing radius outward', async () => {
    await renderMap({ children: <RadiusOverlay center={START} radiusMi={25} isPulsing /> });
    const previousIndex = getHighlightedRingIndex();

    act(() => jest.advanceTimersByTime(PULSE_STEP_MS));

    expect(getHighlightedRingIndex()).toBe(previousIndex + 1);
  });

  it('tints only the chosen land types', async () => {
    await renderMap({ children: <LandTintOverlay landTypes={['blm', 'tribal']} /> });

    const [fillLayer] = services.map.overlays.get('land-tint').layers;
    expect(fillLayer.filter).toEqual(['in', ['get', 'landType'], ['literal', ['blm', 'tribal']]]);
  });
});
