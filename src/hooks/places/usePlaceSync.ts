import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/appServices';
import { startPlacePersistence } from '../../stores/placePersistence';
import { useApi } from '../useApi';
import { useUser } from '../useUser';
import { createSavedPlacesOptions } from './useSavedPlaces';

/** Keeps the saved places current and the offline place cache stored. Mount it once. */
export function usePlaceSync(): void {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const userId = useUser().id;
  useQuery({ ...createSavedPlacesOptions(useApi()), enabled: true, notifyOnChangeProps: [] });
  useEffect(
    () => startPlacePersistence(storage, queryClient, userId),
    [storage, queryClient, userId],
  );
}
