import type { ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import type { Palette } from '../../styles/colors';
import { FIRST_WATER_LAYER_ID } from '../../styles/map/layerIds';
import { createLandTintLayers } from '../../styles/map/overlayLayers';
import { useTheme } from '../../styles/theme';

interface LandTintOverlayProps {
  landTypes: readonly (keyof Palette['landType'])[];
}

/** Emphasizes the land units of `landTypes` in each type's color. */
export function LandTintOverlay({ landTypes }: LandTintOverlayProps): ReactElement | null {
  const { map } = useServices();
  const theme = useTheme();

  if (landTypes.length === 0) {
    return null;
  }
  return (
    <map.Overlay
      id="land-tint"
      layers={createLandTintLayers(theme, landTypes)}
      beforeLayerId={FIRST_WATER_LAYER_ID}
    />
  );
}
