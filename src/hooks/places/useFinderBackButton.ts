import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';
import { closeTopLayer } from '../../stores/finderStore';

function subscribeToBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', closeTopLayer);
  return () => subscription.remove();
}

/** Makes Android Back close the suggestions, the preview or the list before it leaves the app. */
export function useFinderBackButton(): void {
  useFocusEffect(subscribeToBackButton);
}
