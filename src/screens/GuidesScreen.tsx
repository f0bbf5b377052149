import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function GuidesScreen(_props: StaticScreenProps<undefined>): ReactElement {
  return <Screen title="Guides">{null}</Screen>;
}
