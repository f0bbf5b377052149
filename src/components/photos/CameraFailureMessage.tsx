import type { ReactElement } from 'react';
import { StateMessage } from '../common/StateMessage';

export function CameraFailureMessage({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="The camera isn’t responding"
      message="Another app may be using it. Close that app and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
