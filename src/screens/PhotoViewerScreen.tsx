import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PhotoViewerScreen(
  _props: StaticScreenProps<{ tripId: string; clientId: string }>,
): ReactElement {
  return <Screen title="PhotoViewer">{null}</Screen>;
}
