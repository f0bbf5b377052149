import { nativeModules } from '../../../test/native/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import ReactNative, { Text } from 'react-native';
import { describePlatform } from '../../../test/native/describePlatform';
import { createLandTintLayers, createRadiusLayers } from '../../styles/map/overlayLayers';
import { themes } from '../../styles/theme';
import { createConcentricCircles } from '../../utils/mapGeometry';
import { createNativeMapService } from './createNativeMapService';

const { MapView, MarkerView, Overlay } = createNativeMapService();
const CAMERA = { center: { lat: 37.6, lon: -105.5 }, zoom: 9 };

function renderMapView(props = {}) {
  render(
    <MapView
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={CAMERA}
      isInteractive
      {...props}
    />,
  );
  // MapLibre mounts its native view after the first layout.
  fireEvent(screen.root, 'layout');
}

function getNativeProps(componentName) {
  return screen.root.findAllByType(componentName).map((instance) => instance.props);
}

function emitRegionChange(flags) {
  const onCameraIdle = jest.fn();
  renderMapView({ onCameraIdle });
  fireEvent(screen.getByTestId('map-view'), 'regionDidChange', {
    nativeEvent: { center: [-105.5, 37.6], zoom: 9, ...flags },
  });
  return onCameraIdle;
}

it('passes the initial camera as longitude, then latitude', () => {
  renderMapView();

  expect(getNativeProps('MLRNCamera')).toMatchObject([
    { initialViewState: { center: [-105.5, 37.6], zoom: 9 } },
  ]);
});

it('calls onReady when the style has loaded', () => {
  const onReady = jest.fn();
  renderMapView({ onReady });

  fireEvent(screen.getByTestId('map-view'), 'didFinishLoadingStyle');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('disables the gestures of a non-interactive map', () => {
  renderMapView({ isInteractive: false });

  expect(screen.getByTestId('map-view').props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    doubleTapZoom: false,
  });
});

it('sends a camera move to the native module', () => {
  // The test renderer's views have no native tags.
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValueOnce(() => 7);
  const ref = createRef();
  renderMapView({ ref });

  ref.current.moveCamera(CAMERA, 600);

  expect(nativeModules.MLRNCameraModule.setStop).toHaveBeenCalledWith(7, {
    center: [-105.5, 37.6],
    zoom: 9,
    duration: 600,
    easing: 'ease',
  });
});

it('reports the camera after a gesture', () => {
  const onCameraIdle = emitRegionChange({ userInteraction: true, animated: false });

  expect(onCameraIdle).toHaveBeenCalledWith(CAMERA, true);
});

describePlatform('android', () => {
  it('does not report a programmatic animation as a gesture', () => {
    const onCameraIdle = emitRegionChange({ userInteraction: true, animated: true });

    expect(onCameraIdle).toHaveBeenCalledWith(CAMERA, false);
  });
});

describePlatform('ios', () => {
  it('reports an animated fling as a gesture', () => {
    const onCameraIdle = emitRegionChange({ userInteraction: true, animated: true });

    expect(onCameraIdle).toHaveBeenCalledWith(CAMERA, true);
  });
});

it('handles a marker press without letting it bubble to the map', () => {
  const onPress = jest.fn();
  const stopPropagation = jest.fn();
  renderMapView({
    children: (
      <MarkerView point={CAMERA.center} zIndex={1} onPress={onPress}>
        <Text>12</Text>
      </MarkerView>
    ),
  });

  fireEvent.press(screen.getByText('12'), { stopPropagation });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalledTimes(1);
});

it('renders an overlay as a GeoJSON source with its layers', () => {
  const data = createConcentricCircles(CAMERA.center, 25, 3);
  const layers = createRadiusLayers('radius', themes.light, null);

  renderMapView({
    children: <Overlay id="radius" data={data} layers={layers} beforeLayerId="labels" />,
  });

  expect(getNativeProps('MLRNGeoJSONSource')).toMatchObject([
    { id: 'radius', data: JSON.stringify(data) },
  ]);
  expect(getNativeProps('MLRNLayer')).toMatchObject(
    layers.map(({ id }) => ({ id, source: 'radius', beforeId: 'labels' })),
  );
});

it("renders an overlay without data from the style's source", () => {
  const layers = createLandTintLayers(themes.light, ['blm']);

  renderMapView({ children: <Overlay id="land-tint" layers={layers} /> });

  expect(getNativeProps('MLRNLayer')).toMatchObject(
    layers.map(({ id }) => ({ id, source: 'catalog', sourceLayer: 'land_units' })),
  );
});
