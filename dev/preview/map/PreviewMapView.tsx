import { Map } from 'maplibre-gl';
import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';

import type { MapViewProps } from '../../../src/services/mapView';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../../src/utils/mapCamera';
import { toPosition } from '../../../src/utils/mapGeometry';
import { MapContext } from './mapContext';

const containerStyle: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0 };

export function PreviewMapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);

  useImperativeHandle(props.ref, () => ({
    moveCamera({ center, zoom }, durationMs) {
      loadedMap?.easeTo({ center: toPosition(center), zoom, duration: durationMs });
    },
  }));

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new Map({
        container,
        style: props.mapStyle,
        center: toPosition(props.initialCamera.center),
        zoom: props.initialCamera.zoom,
        minZoom: MIN_MAP_ZOOM,
        maxZoom: MAX_MAP_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        interactive: props.isInteractive,
        attributionControl: false,
      }),
  );
  const notifyReady = useEffectEvent(props.onReady);
  const notifyCameraIdle = useEffectEvent(props.onCameraIdle);
  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    if (event.originalEvent.target === event.target.getCanvas()) {
      props.onPress?.();
    }
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return undefined;
    }
    const map = createMap(container);
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // A phone's map takes no keyboard focus.
    map.getCanvas().tabIndex = -1;
    map.on('style.load', () => setLoadedMap(map));
    map.on('click', (event) => handleClick(event));
    map.on('moveend', (event) => {
      const { lat, lng } = map.getCenter();
      notifyCameraIdle(
        { center: { lat, lon: lng }, zoom: map.getZoom() },
        event.originalEvent !== undefined,
      );
    });
    // Browser tests wait for data-idle="true" before a screenshot.
    map.on('render', () => container.setAttribute('data-idle', 'false'));
    map.on('idle', () => container.setAttribute('data-idle', 'true'));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (loadedMap) {
      notifyReady();
    }
  }, [loadedMap]);

  return (
    <MapContext value={loadedMap}>
      <div ref={containerRef} data-testid="map-view" style={containerStyle} />
      {props.children}
    </MapContext>
  );
}
