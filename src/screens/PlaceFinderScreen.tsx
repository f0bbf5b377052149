import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PlaceFinderScreen(_props: StaticScreenProps<undefined>): ReactElement {
  return <Screen title="PlaceFinder">{null}</Screen>;
}
