import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../utils/duration';

export const HOLD_DURATION_MS = 3 * SECOND_MS;

export interface HoldGesture {
  isHolding: boolean;
  startHold(): void;
  cancelHold(): void;
}

/** A timer measures the hold, because Reduce Motion can complete an animation at once. */
export function useHoldGesture(onComplete: () => void): HoldGesture {
  const [isHolding, setIsHolding] = useState(false);
  const completeHold = useEffectEvent(() => {
    setIsHolding(false);
    onComplete();
  });

  useEffect(() => {
    if (!isHolding) {
      return undefined;
    }
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        setIsHolding(false);
      }
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [isHolding]);

  return { isHolding, startHold: () => setIsHolding(true), cancelHold: () => setIsHolding(false) };
}
