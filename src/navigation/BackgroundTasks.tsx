import type { ReactElement } from 'react';
import { useUserRefresh } from '../hooks/account/useAccount';
import { useChatSync } from '../hooks/chat/useChatSync';
import { useAlertDelivery } from '../hooks/emergency/useAlertDelivery';
import { useTripNotifications } from '../hooks/notifications/useTripNotifications';
import { usePhotoUploads } from '../hooks/photos/usePhotoUploads';
import { usePlaceSync } from '../hooks/places/usePlaceSync';
import { useTripSync } from '../hooks/trips/useTripSync';
import { useLocationTracking } from '../hooks/useLocationTracking';
import { useStorePersistence } from '../hooks/useStorePersistence';
import { useFinderHistoryStore } from '../stores/finderHistoryStore';
import { useHikePlanStore } from '../stores/hikePlanStore';
import { useSessionStage, useSessionStore } from '../stores/sessionStore';

/** Also runs with an expired session, which can still raise an emergency alert. */
function KnownUserTasks({ userId }: { userId: string }): null {
  useLocationTracking(userId);
  return null;
}

function SignedInTasks(): null {
  useUserRefresh();
  useTripSync();
  useChatSync();
  useTripNotifications();
  usePhotoUploads();
  usePlaceSync();
  useStorePersistence(useFinderHistoryStore, 'finderHistory');
  useStorePersistence(useHikePlanStore, 'hikePlans');
  return null;
}

/** Runs the subscriptions and queues that do not depend on the visible screen. */
export function BackgroundTasks(): ReactElement {
  const userId = useSessionStore(({ session }) => session?.user.id);
  const isReady = useSessionStage() === 'ready';
  useAlertDelivery();
  return (
    <>
      {userId !== undefined && <KnownUserTasks userId={userId} />}
      {isReady && <SignedInTasks key={userId} />}
    </>
  );
}
