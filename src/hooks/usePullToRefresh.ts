import { useState } from 'react';
import { useIsOnline } from './useIsOnline';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns a list's props for a spinner that follows the pull, and not background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshProps {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();
  return {
    // An offline refetch stays pending until the connection returns.
    refreshing: isRefetching && isOnline,
    onRefresh() {
      setIsRefetching(true);
      void refetch().finally(() => setIsRefetching(false));
    },
  };
}
