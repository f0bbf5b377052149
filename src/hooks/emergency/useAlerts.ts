import { useEffect } from 'react';
import { sendAlert } from '../../lib/emergency';
import { getAlertQueue, isAlertCurrent, type QueuedAlert } from '../../offline/alertQueue';
import { useServices } from '../../services/appServices';
import { useSessionStore } from '../../stores/sessionStore';
import { SECOND_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import { useQueueItems } from '../useQueue';

const ACKNOWLEDGMENT_POLL_INTERVAL_MS = 5 * SECOND_MS;

function useAlerts(): QueuedAlert[] {
  return useQueueItems(getAlertQueue(useServices().storage));
}

/** The chat and photo queues pause while this is true, so an alert gets the whole connection. */
export function useHasQueuedAlert(): boolean {
  return useAlerts().some((alert) => alert.status === 'queued');
}

/** Returns the user's latest alert, and polls the server until the operator acknowledges it. */
export function useLatestAlert(): QueuedAlert | undefined {
  const api = useApi();
  const { storage } = useServices();
  const userId = useSessionStore(({ session }) => session?.user.id);
  const latestAlert = useAlerts()
    .filter((alert) => isAlertCurrent(alert, userId))
    .at(-1);

  useEffect(() => {
    if (latestAlert?.status !== 'delivered') {
      return undefined;
    }
    const intervalId = setInterval(
      () => Promise.allSettled([sendAlert(api, getAlertQueue(storage), latestAlert)]),
      ACKNOWLEDGMENT_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [api, storage, latestAlert]);

  return latestAlert;
}
