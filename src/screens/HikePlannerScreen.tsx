import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function HikePlannerScreen(_props: StaticScreenProps<{ placeId: string }>): ReactElement {
  return <Screen title="HikePlanner">{null}</Screen>;
}
