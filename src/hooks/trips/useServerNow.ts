import { useEffect, useReducer } from 'react';
import { useServerClockStore } from '../../stores/serverClockStore';
import { SECOND_MS } from '../../utils/duration';

/** Returns the server's current time, and re-renders the caller every `intervalMs`. */
export function useServerNow(intervalMs = SECOND_MS): Date {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(countTick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date(Date.now() + offsetMs);
}
