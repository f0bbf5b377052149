import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/appServices';

type MapAssetState = { status: 'loading' | 'failed' } | { status: 'ready'; assetUrl: string };

export function useMapAssets(): MapAssetState & { retry(): void } {
  const { map } = useServices();
  const [state, setState] = useState<MapAssetState>({ status: 'loading' });

  const prepareAssets = useCallback(() => {
    setState({ status: 'loading' });
    map.prepareAssets().then(
      (assetUrl) => setState({ status: 'ready', assetUrl }),
      () => setState({ status: 'failed' }),
    );
  }, [map]);
  useEffect(prepareAssets, [prepareAssets]);

  return { ...state, retry: prepareAssets };
}
