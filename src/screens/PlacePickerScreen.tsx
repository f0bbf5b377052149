import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PlacePickerScreen(_props: StaticScreenProps<{ guideId: string }>): ReactElement {
  return <Screen title="PlacePicker">{null}</Screen>;
}
