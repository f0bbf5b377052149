import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../lib/toast';
import { getAlertQueue } from '../../offline/alertQueue';
import { useServices } from '../../services/appServices';
import { useLocationStore } from '../../stores/locationStore';
import { useSessionStore } from '../../stores/sessionStore';

const EMERGENCY_PHONE_NUMBER = '911';

interface EmergencyCall {
  hasDialerFailed: boolean;
  startEmergencyCall(): void;
}

export function useEmergencyCall(tripId: string | null): EmergencyCall {
  const { links, storage } = useServices();
  const [hasDialerFailed, setHasDialerFailed] = useState(false);

  async function enqueueEmergencyAlert(): Promise<void> {
    const { session } = useSessionStore.getState();
    if (session) {
      await getAlertQueue(storage).addItem({
        clientId: createUuid(),
        userId: session.user.id,
        emergencyToken: session.emergencyToken,
        createdAt: new Date().toISOString(),
        tripId,
        position: useLocationStore.getState().lastKnownPosition,
        sentLocatedAt: null,
        status: 'queued',
      });
    }
  }

  return {
    hasDialerFailed,
    // Neither step waits for the other, and neither waits for GPS or the network.
    startEmergencyCall() {
      setHasDialerFailed(false);
      links.openDialer(EMERGENCY_PHONE_NUMBER).catch(() => setHasDialerFailed(true));
      enqueueEmergencyAlert().catch(() =>
        showToast(
          'We couldn’t save your alert on this phone. Keep the app open until it’s delivered.',
        ),
      );
    },
  };
}
