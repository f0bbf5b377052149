import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../services/appServices';
import { FIRST_LABEL_LAYER_ID } from '../../styles/map/layerIds';
import {
  createRadiusLayers,
  PULSE_STEP_MS,
  RADIUS_RING_COUNT,
} from '../../styles/map/overlayLayers';
import { useTheme } from '../../styles/theme';
import type { Coordinates } from '../../utils/coordinates';
import { createConcentricCircles } from '../../utils/mapGeometry';

const OVERLAY_ID = 'radius';

interface RadiusOverlayProps {
  center: Coordinates;
  radiusMi: number;
  isPulsing?: boolean;
}

export function RadiusOverlay({
  center: { lat, lon },
  radiusMi,
  isPulsing = false,
}: RadiusOverlayProps): ReactElement {
  const { map } = useServices();
  const theme = useTheme();
  const isAnimated = !useReducedMotion() && isPulsing;
  const [stepCount, setStepCount] = useState(0);

  // MapLibre animates the opacity between steps, so React renders once per step.
  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    const timer = setInterval(() => setStepCount((count) => count + 1), PULSE_STEP_MS);
    return () => clearInterval(timer);
  }, [isAnimated]);

  // The extra step highlights no ring, which separates the pulses.
  const highlightedIndex = isAnimated ? stepCount % (RADIUS_RING_COUNT + 1) : null;
  const layers = useMemo(
    () => createRadiusLayers(OVERLAY_ID, theme, highlightedIndex),
    [theme, highlightedIndex],
  );
  const data = useMemo(
    () => createConcentricCircles({ lat, lon }, radiusMi, RADIUS_RING_COUNT),
    [lat, lon, radiusMi],
  );

  return (
    <map.Overlay id={OVERLAY_ID} data={data} layers={layers} beforeLayerId={FIRST_LABEL_LAYER_ID} />
  );
}
