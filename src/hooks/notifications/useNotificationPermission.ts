import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/appServices';
import type { PermissionStatus } from '../../services/common';
import { useOpenTrips } from '../trips/useOpenTrips';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Checks again on each return to the foreground, since Settings can change the permission. */
export function useNotificationPermission(): PermissionStatus {
  const { notifications } = useServices();
  const { data: permission = 'undetermined' } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.checkPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  return permission;
}

/** Asks for the permission once the explorer has a trip to be notified about. */
export function useNotificationPrompt(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const openTrips = useOpenTrips().data;
  const hasOpenTrip = Boolean(openTrips?.activeTrip ?? openTrips?.upcomingTrips[0]);
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });

  useEffect(() => {
    if (hasOpenTrip) {
      requestPermission();
    }
  }, [hasOpenTrip, requestPermission]);
}
