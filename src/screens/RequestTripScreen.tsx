import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function RequestTripScreen(
  _props: StaticScreenProps<{
    placeId: string;
    activity?: string;
    requestedGuideId?: string;
    scheduledFor?: string;
    durationMinutes?: number;
  }>,
): ReactElement {
  return <Screen title="RequestTrip">{null}</Screen>;
}
