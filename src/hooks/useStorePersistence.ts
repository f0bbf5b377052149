import { useEffect } from 'react';
import type { StoreApi } from 'zustand';
import { buildUserKey, readJson } from '../offline/storageKeys';
import { useServices } from '../services/appServices';
import { isSessionUser } from '../stores/sessionStore';
import { useUser } from './useUser';

/** Keeps the user's `store` across restarts, and resets it on unmount. Mount it once per store. */
export function useStorePersistence<State extends object>(
  store: StoreApi<State>,
  name: string,
): void {
  const { storage } = useServices();
  const userId = useUser().id;

  useEffect(() => {
    const storageKey = buildUserKey(userId, name);
    const initialState = store.getInitialState();
    let isMounted = true;
    void readJson<State>(storage, storageKey).then((storedState) => {
      // A field that was set during the read is newer than its stored value.
      const changedEntries = Object.entries(store.getState()).filter(
        ([key, value]) => value !== initialState[key as keyof State],
      );
      if (isMounted && storedState) {
        store.setState({ ...storedState, ...Object.fromEntries(changedEntries) });
      }
    });
    const unsubscribe = store.subscribe((state) => {
      // Sign-out erases the storage before React runs this effect's cleanup.
      if (isSessionUser(userId)) {
        void storage.setItem(storageKey, JSON.stringify(state));
      }
    });
    return () => {
      isMounted = false;
      unsubscribe();
      store.setState(initialState);
    };
  }, [store, name, storage, userId]);
}
