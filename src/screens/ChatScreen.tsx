import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function ChatScreen(_props: StaticScreenProps<{ tripId: string }>): ReactElement {
  return <Screen title="Chat">{null}</Screen>;
}
