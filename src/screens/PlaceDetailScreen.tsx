import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PlaceDetailScreen(_props: StaticScreenProps<{ placeId: string }>): ReactElement {
  return <Screen title="PlaceDetail">{null}</Screen>;
}
