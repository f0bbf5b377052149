import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../lib/apiErrors';
import { StateMessage } from './StateMessage';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …", as in "your trips". */
  subject: string;
  skeleton: ReactElement;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included, or else its offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  subject,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title="No signal"
        message={`We’ll load ${subject} as soon as you’re back online.`}
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
