import type { QueryClient } from '@tanstack/react-query';
import type { Place } from '../lib/places';
import { SAVED_PLACES_KEY } from '../lib/savedPlaces';
import { createListStorage, type ListStorage } from '../offline/listStorage';
import { buildUserKey, readJson } from '../offline/storageKeys';
import type { Unsubscribe } from '../services/common';
import type { KeyValueStorage } from '../services/storage';
import { useFinderHistoryStore, type FinderHistory } from './finderHistoryStore';
import { useFinderStore } from './finderStore';
import { cacheListedPlaces, cacheOpenedPlaces, usePlaceCacheStore } from './placeCacheStore';
import { useSessionStore } from './sessionStore';

/**
 * Restores the places and search history of `userId`, then stores each change. Stopping it resets
 * the stores for the next user.
 */
export function startPlacePersistence(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  userId: string,
): Unsubscribe {
  let isStopped = false;
  let subscriptions: Unsubscribe[] = [];
  // Sign-out erases the storage before React stops this persistence.
  const isActive = (): boolean =>
    !isStopped && useSessionStore.getState().session?.user.id === userId;
  const createPlaceStorage = (name: string): ListStorage<Place> =>
    createListStorage(storage, buildUserKey(userId, name), isActive);
  const savedStorage = createPlaceStorage('savedPlaces');
  const openedStorage = createPlaceStorage('openedPlaces');
  const listedStorage = createPlaceStorage('listedPlaces');
  const historyKey = buildUserKey(userId, 'finderHistory');

  function writePlaces(): void {
    const { openedPlaces, listedPlaces } = usePlaceCacheStore.getState();
    const savedPlaces = queryClient.getQueryData<Place[]>(SAVED_PLACES_KEY);
    if (savedPlaces) {
      void savedStorage.writeItems(savedPlaces);
    }
    void openedStorage.writeItems(openedPlaces);
    void listedStorage.writeItems(listedPlaces);
  }

  function writeHistory(history: FinderHistory): void {
    if (isActive()) {
      void storage.setItem(historyKey, JSON.stringify(history));
    }
  }

  void Promise.all([
    savedStorage.readItems(),
    openedStorage.readItems(),
    listedStorage.readItems(),
    readJson<FinderHistory>(storage, historyKey).catch(() => null),
  ]).then(([storedSaved, storedOpened, storedListed, history]) => {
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
    useFinderHistoryStore.setState(history ?? {});
    subscriptions = [
      queryClient.getQueryCache().subscribe(writePlaces),
      usePlaceCacheStore.subscribe(writePlaces),
      useFinderHistoryStore.subscribe(writeHistory),
    ];
    writePlaces();
  });

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    usePlaceCacheStore.setState(usePlaceCacheStore.getInitialState());
    useFinderHistoryStore.setState(useFinderHistoryStore.getInitialState());
    useFinderStore.setState(useFinderStore.getInitialState(), true);
  };
}
