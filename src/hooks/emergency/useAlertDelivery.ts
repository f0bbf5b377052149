import { useEffect, useMemo } from 'react';
import { sendAlert } from '../../lib/emergency';
import {
  getAlertQueue,
  isAlertCurrent,
  isAlertPending,
  type QueuedAlert,
} from '../../offline/alertQueue';
import { useServices } from '../../services/appServices';
import { useLocationStore } from '../../stores/locationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useApi } from '../useApi';
import { useQueueDelivery, useQueueItems } from '../useQueue';

/**
 * Sends alerts and their later positions. It ignores the session and the reported connectivity,
 * which can be wrong on a weak signal. Mount it once.
 */
export function useAlertDelivery(): void {
  const api = useApi();
  const queue = getAlertQueue(useServices().storage);
  const alerts = useQueueItems(queue);
  const userId = useSessionStore(({ session }) => session?.user.id);

  const sender = useMemo(
    () => ({
      isPending: isAlertPending,
      sendItem: (alert: QueuedAlert) => sendAlert(api, queue, alert),
    }),
    [api, queue],
  );
  useQueueDelivery(queue, sender);

  const latestClientId = alerts.filter((alert) => isAlertCurrent(alert, userId)).at(-1)?.clientId;
  const position = useLocationStore((state) => (latestClientId ? state.position : null));
  useEffect(() => {
    if (latestClientId && position) {
      void queue.updateItem(latestClientId, { position });
    }
  }, [queue, latestClientId, position]);

  const obsoleteClientId = alerts.find(
    (alert) => !isAlertPending(alert) && !isAlertCurrent(alert, userId),
  )?.clientId;
  useEffect(() => {
    if (obsoleteClientId) {
      void queue.removeItem(obsoleteClientId);
    }
  }, [queue, obsoleteClientId]);
}
