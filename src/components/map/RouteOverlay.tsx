import type { LineString, Position } from 'geojson';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import { FIRST_LABEL_LAYER_ID } from '../../styles/map/layerIds';
import { createRouteLineLayers } from '../../styles/map/overlayLayers';
import { useTheme } from '../../styles/theme';

const OVERLAY_ID = 'route';

interface RouteOverlayProps {
  /** `[lon, lat]` pairs. Fewer than two draw nothing. */
  coordinates: Position[];
  isDashed?: boolean;
}

export function RouteOverlay({
  coordinates,
  isDashed = false,
}: RouteOverlayProps): ReactElement | null {
  const { map } = useServices();
  const theme = useTheme();
  const data = useMemo<LineString>(() => ({ type: 'LineString', coordinates }), [coordinates]);
  const layers = useMemo(
    () => createRouteLineLayers(OVERLAY_ID, theme, isDashed),
    [theme, isDashed],
  );

  if (coordinates.length < 2) {
    return null;
  }
  return (
    <map.Overlay id={OVERLAY_ID} data={data} layers={layers} beforeLayerId={FIRST_LABEL_LAYER_ID} />
  );
}
