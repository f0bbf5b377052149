import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import { useLocationStore } from '../../stores/locationStore';
import { createUserPositionLayers } from '../../styles/map/overlayLayers';
import { useTheme } from '../../styles/theme';
import type { Coordinates } from '../../utils/coordinates';
import type { Point } from 'geojson';

const OVERLAY_ID = 'user-position';

function PositionLayers({ point: { lat, lon } }: { point: Coordinates }): ReactElement {
  const { map } = useServices();
  const theme = useTheme();
  const data = useMemo<Point>(() => ({ type: 'Point', coordinates: [lon, lat] }), [lat, lon]);
  const layers = useMemo(() => createUserPositionLayers(OVERLAY_ID, theme), [theme]);

  return <map.Overlay id={OVERLAY_ID} data={data} layers={layers} />;
}

/** A layer rather than a marker, so that it never takes a press from a pin below it. */
export function UserPositionOverlay(): ReactElement | null {
  const position = useLocationStore((state) => state.position);
  return position && <PositionLayers point={position} />;
}
