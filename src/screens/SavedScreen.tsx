import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function SavedScreen(_props: StaticScreenProps<undefined>): ReactElement {
  return <Screen title="Saved">{null}</Screen>;
}
