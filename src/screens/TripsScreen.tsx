import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function TripsScreen(_props: StaticScreenProps<undefined>): ReactElement {
  return <Screen title="Trips">{null}</Screen>;
}
