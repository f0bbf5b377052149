import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage, NetworkError } from '../../lib/apiErrors';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null | undefined;
  /** Offered as Retry when the request got no response. */
  onRetry?(): void;
}

/** Shows and announces why a request failed. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
  }, [error]);

  if (!error) {
    return null;
  }
  const action =
    onRetry && error instanceof NetworkError ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
}
