import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { PlacePicker } from '../components/guides/PlacePicker';
import { useGuide } from '../hooks/guides/useGuide';

/** Opens from Guide Profile, which has already loaded the guide. */
export function PlacePickerScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactElement {
  const { data: guide } = useGuide(route.params.guideId);
  return (
    <Screen title="Pick a place" subtitle={guide && `For your trip with ${guide.name}`}>
      {guide && <PlacePicker guide={guide} />}
    </Screen>
  );
}
