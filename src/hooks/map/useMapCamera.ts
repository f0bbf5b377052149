import { useImperativeHandle, useRef } from 'react';
import type { Ref, RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { MapViewHandle } from '../../services/mapView';
import { calculateCamera, calculateVisibleBounds } from '../../utils/mapCamera';
import type {
  BoundsTarget,
  CameraTarget,
  CenterTarget,
  MapBounds,
  MapCamera,
  MapSize,
} from '../../utils/mapCamera';

const MOVE_DURATION_MS = 600;

export interface MapViewport extends MapCamera {
  bbox: MapBounds;
  isUserGesture: boolean;
}

/** A move that is requested before the map has loaded replaces the initial camera. */
export interface MapCanvasHandle {
  /** Keeps the current zoom when `zoom` is omitted. */
  easeTo(target: Omit<CenterTarget, 'zoom'> & { zoom?: number }): void;
  fitBounds(target: BoundsTarget): void;
}

interface MapCameraOptions {
  ref?: Ref<MapCanvasHandle>;
  initialCamera: CameraTarget;
  onViewportChange?(viewport: MapViewport): void;
}

export interface MapCameraController {
  viewRef: RefObject<MapViewHandle | null>;
  getCamera(): MapCamera;
  handleLayout(event: LayoutChangeEvent): void;
  handleReady(): void;
  handleCameraIdle(camera: MapCamera, isUserGesture: boolean): void;
}

/** Holds the camera outside the map view, so that it survives the view's remounting. */
export function useMapCamera({
  ref,
  initialCamera,
  onViewportChange,
}: MapCameraOptions): MapCameraController {
  const viewRef = useRef<MapViewHandle>(null);
  const targetRef = useRef(initialCamera);
  const sizeRef = useRef<MapSize>(useSafeAreaFrame());
  const reportedBboxRef = useRef('');

  function getCamera(): MapCamera {
    return calculateCamera(targetRef.current, sizeRef.current);
  }

  function reportViewport(isUserGesture: boolean): void {
    const camera = getCamera();
    const bbox = calculateVisibleBounds(camera, sizeRef.current);
    const roundedBbox = bbox.map((degrees) => degrees.toFixed(6)).join();
    if (roundedBbox !== reportedBboxRef.current) {
      reportedBboxRef.current = roundedBbox;
      onViewportChange?.({ ...camera, bbox, isUserGesture });
    }
  }

  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  function moveTo(target: CameraTarget): void {
    targetRef.current = target;
    viewRef.current?.moveCamera(getCamera(), durationMs);
  }

  useImperativeHandle(ref, () => ({
    easeTo: (target) => moveTo({ ...target, zoom: target.zoom ?? getCamera().zoom }),
    fitBounds: moveTo,
  }));

  return {
    viewRef,
    getCamera,
    handleLayout({ nativeEvent: { layout } }) {
      // A hidden screen can report an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        sizeRef.current = layout;
        reportViewport(false);
      }
    },
    handleReady() {
      viewRef.current?.moveCamera(getCamera(), 0);
      reportViewport(false);
    },
    handleCameraIdle(camera, isUserGesture) {
      // A loading view reports MapLibre's default camera, which must not replace the target.
      if (viewRef.current) {
        targetRef.current = camera;
        reportViewport(isUserGesture);
      }
    },
  };
}
