import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapService,
  MapViewProps,
  MarkerViewProps,
  OverlayProps,
} from '../../src/services/mapView';
import type { MapCamera } from '../../src/utils/mapCamera';

interface FakeMapService extends MapService {
  /** The camera of every programmatic move, oldest first. */
  cameraMoves: MapCamera[];
  /** The props of the mounted overlays, by ID. */
  overlays: Map<string, OverlayProps>;
  /** The props of the mounted markers. */
  markers: Set<MarkerViewProps>;
  /** Returns the props of the map that rendered last. */
  getViewProps(): MapViewProps;
  /** Simulates a pan or zoom gesture. Call it inside `act`. */
  moveByGesture(camera: MapCamera): void;
  /** Simulates a press on the empty map. Call it inside `act`. */
  pressMap(): void;
}

/** The map mounts asynchronously, so query its markers with `findBy`. */
export function createFakeMapService(): FakeMapService {
  const cameraMoves: MapCamera[] = [];
  const overlays = new Map<string, OverlayProps>();
  const markers = new Set<MarkerViewProps>();
  let viewProps: MapViewProps | undefined;

  function getViewProps(): MapViewProps {
    if (!viewProps) {
      throw new Error("No map has mounted; await findByTestId('map-view') first");
    }
    return viewProps;
  }

  function MapView(props: MapViewProps): ReactElement {
    viewProps = props;
    useImperativeHandle(props.ref, () => ({
      moveCamera(camera) {
        cameraMoves.push(camera);
        props.onCameraIdle(camera, false);
      },
    }));
    const notifyReady = useEffectEvent(props.onReady);
    useEffect(() => notifyReady(), []);
    return <View testID="map-view">{props.children}</View>;
  }

  function MarkerView(props: MarkerViewProps): ReactElement {
    useEffect(() => {
      markers.add(props);
      return () => {
        markers.delete(props);
      };
    }, [props]);
    return (
      <Pressable accessible={false} onPress={() => props.onPress?.()}>
        {props.children}
      </Pressable>
    );
  }

  function Overlay(props: OverlayProps): ReactElement {
    useEffect(() => {
      overlays.set(props.id, props);
      return () => {
        overlays.delete(props.id);
      };
    }, [props]);
    return <View testID={`map-overlay-${props.id}`} />;
  }

  return {
    prepareAssets: () => Promise.resolve('file:///map'),
    MapView,
    MarkerView,
    Overlay,
    cameraMoves,
    overlays,
    markers,
    getViewProps,
    moveByGesture: (camera) => getViewProps().onCameraIdle(camera, true),
    pressMap: () => getViewProps().onPress?.(),
  };
}
