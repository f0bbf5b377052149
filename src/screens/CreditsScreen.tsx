import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function CreditsScreen(): ReactElement {
  return <Screen title="Credits and licenses">{null}</Screen>;
}
