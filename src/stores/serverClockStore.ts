import { create } from 'zustand';
import { SECOND_MS } from '../utils/duration';

/** A timestamp is late by its time in transit, which must not move the countdowns backward. */
const LATENCY_TOLERANCE_MS = 3 * SECOND_MS;
const PRECISION_MS = 0.25 * SECOND_MS;

/** `offsetMs` is the server's clock minus the device's. */
export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function getServerNow(): Date {
  return new Date(Date.now() + useServerClockStore.getState().offsetMs);
}

/** Corrects the offset with the `serverTime` of a response or frame that has just arrived. */
export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  const correctionMs = offsetMs - useServerClockStore.getState().offsetMs;
  if (correctionMs > PRECISION_MS || correctionMs < -LATENCY_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
