import type { ReactElement } from 'react';
import { StateMessage } from '../common/StateMessage';

export function NoCachedMatches(): ReactElement {
  return (
    <StateMessage
      icon="cloud-off-outline"
      title="No matches on your phone"
      message="The full search needs a signal."
    />
  );
}
