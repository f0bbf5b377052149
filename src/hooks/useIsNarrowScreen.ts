import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_SCREEN_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < NARROW_SCREEN_WIDTH;
}
