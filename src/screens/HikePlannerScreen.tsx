import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { HikePlanner } from '../components/hikes/HikePlanner';
import { usePlace } from '../hooks/places/usePlace';

/** Opens from Place Detail, which has already loaded the place. */
export function HikePlannerScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { data: place } = usePlace(route.params.placeId);
  return <Screen title="Plan your hike">{place && <HikePlanner place={place} />}</Screen>;
}
