import type { QueryClient } from '@tanstack/react-query';
import type { Place } from '../lib/places';
import { SAVED_PLACES_KEY } from '../lib/savedPlaces';
import { createListStorage, type ListStorage } from '../offline/listStorage';
import { buildUserKey } from '../offline/storageKeys';
import type { Unsubscribe } from '../services/common';
import type { KeyValueStorage } from '../services/storage';
import { useFinderStore } from './finderStore';
import { cacheListedPlaces, cacheOpenedPlaces, usePlaceCacheStore } from './placeCacheStore';
import { isSessionUser } from './sessionStore';

/** Restores the places of `userId`, then stores each change. Stopping it resets the stores. */
export function startPlacePersistence(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  userId: string,
): Unsubscribe {
  let isStopped = false;
  let subscriptions: Unsubscribe[] = [];
  // Sign-out erases the storage before React stops this persistence.
  const isActive = (): boolean => !isStopped && isSessionUser(userId);
  const createPlaceStorage = (name: string): ListStorage<Place> =>
    createListStorage(storage, buildUserKey(userId, name), isActive);
  const savedStorage = createPlaceStorage('savedPlaces');
  const openedStorage = createPlaceStorage('openedPlaces');
  const listedStorage = createPlaceStorage('listedPlaces');

  function writePlaces(): void {
    const { openedPlaces, listedPlaces } = usePlaceCacheStore.getState();
    const savedPlaces = queryClient.getQueryData<Place[]>(SAVED_PLACES_KEY);
    if (savedPlaces) {
      void savedStorage.writeItems(savedPlaces);
    }
    void openedStorage.writeItems(openedPlaces);
    void listedStorage.writeItems(listedPlaces);
  }

  void Promise.all([
    savedStorage.readItems(),
    openedStorage.readItems(),
    listedStorage.readItems(),
  ]).then(([storedSaved, storedOpened, storedListed]) => {
    if (!isActive()) {
      return;
    }
    // A response that arrived during the read is newer than the stored places.
    const { openedPlaces, listedPlaces } = usePlaceCacheStore.getState();
    cacheOpenedPlaces([...openedPlaces, ...(storedOpened ?? [])]);
    cacheListedPlaces([...listedPlaces, ...(storedListed ?? [])]);
    if (storedSaved && !queryClient.getQueryData(SAVED_PLACES_KEY)) {
      queryClient.setQueryData(SAVED_PLACES_KEY, storedSaved, { updatedAt: 0 });
    }
    subscriptions = [
      queryClient.getQueryCache().subscribe(writePlaces),
      usePlaceCacheStore.subscribe(writePlaces),
    ];
    writePlaces();
  });

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    usePlaceCacheStore.setState(usePlaceCacheStore.getInitialState());
    useFinderStore.setState(useFinderStore.getInitialState(), true);
  };
}
