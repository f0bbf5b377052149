import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/appServices';
import { startSessionPersistence } from '../stores/sessionPersistence';
import { restoreThemePreference } from '../stores/themeStore';

/** Connects the query cache to the device, and returns whether the stored state is restored. */
export function useAppStartup(services: AppServices, queryClient: QueryClient): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(
    () => services.network.watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    // iOS reports `inactive` under a permission prompt or share sheet, while the app still runs.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const persistence = startSessionPersistence(services, queryClient);
    void Promise.allSettled([persistence, restoreThemePreference(services.storage)]).then(() =>
      setIsRestored(true),
    );
    return () => {
      void persistence.then((stopPersistence) => stopPersistence());
    };
  }, [services, queryClient]);

  return isRestored;
}
