import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../../utils/coordinates';
import { interpolatePoint } from '../../utils/mapCamera';

/** A vehicle moves under one point per frame at this rate, up to street zoom. */
const FRAME_INTERVAL_MS = 50;

/** Returns a point that moves to each new `target` at constant speed in `durationMs`. */
export function useInterpolatedPoint(target: Coordinates, durationMs: number): Coordinates {
  const { lat, lon } = target;
  const isAnimated = !useReducedMotion() && durationMs > 0;
  const [point, setPoint] = useState(target);
  const getPoint = useEffectEvent(() => point);

  useEffect(() => {
    const startPoint = getPoint();
    if (!isAnimated || (startPoint.lat === lat && startPoint.lon === lon)) {
      return undefined;
    }
    const startedAtMs = Date.now();
    const timer = setInterval(() => {
      const fraction = (Date.now() - startedAtMs) / durationMs;
      if (fraction < 1) {
        setPoint(interpolatePoint(startPoint, { lat, lon }, fraction));
      } else {
        clearInterval(timer);
        setPoint({ lat, lon });
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lon, durationMs, isAnimated]);

  return isAnimated ? point : target;
}
