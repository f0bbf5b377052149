import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEnableLocation } from '../../hooks/useLocationTracking';
import { useLocationStore } from '../../stores/locationStore';
import { StateMessage } from '../common/StateMessage';

/** Replaces the guide list when there is neither a position nor a searched place. */
export function NoOriginMessage(): ReactElement {
  const navigation = useNavigation();
  const permission = useLocationStore((state) => state.permission);
  const enableLocation = useEnableLocation();
  if (permission === 'granted') {
    return (
      <StateMessage
        icon="crosshairs-question"
        title="Finding your position"
        message="GPS needs a view of the sky. You can also look up a place to see its guides."
        action={{
          label: 'Explore the map',
          onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
        }}
      />
    );
  }
  return (
    <StateMessage
      icon="crosshairs-gps"
      title="Meet the guides near you"
      message="Share your location to see background-checked guides within 50 miles."
      action={{
        label: permission === 'denied' ? 'Open Settings' : 'Turn on location',
        onPress: enableLocation,
      }}
    />
  );
}
