import type { MapService } from '../../services/mapView';
import { NativeMapView } from './NativeMapView';
import { NativeMarkerView } from './NativeMarkerView';
import { NativeOverlay } from './NativeOverlay';
import { prepareMapAssets } from './prepareMapAssets';

export function createNativeMapService(): MapService {
  let assetUrlPromise: Promise<string> | undefined;

  /** Concurrent callers share one copy. The call after a failure retries. */
  function prepareAssets(): Promise<string> {
    assetUrlPromise ??= prepareMapAssets().catch((error: unknown) => {
      assetUrlPromise = undefined;
      throw error;
    });
    return assetUrlPromise;
  }

  return {
    prepareAssets,
    MapView: NativeMapView,
    MarkerView: NativeMarkerView,
    Overlay: NativeOverlay,
  };
}
