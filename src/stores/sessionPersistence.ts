import type { QueryClient } from '@tanstack/react-query';
import { clearUserStorage } from '../offline/clearUserStorage';
import { startQueryPersistence, type QueryPersistence } from '../offline/queryPersistence';
import { buildDeviceKey, readJson } from '../offline/storageKeys';
import type { AppServices } from '../services/appServices';
import type { Unsubscribe } from '../services/common';
import { useSessionStore, type Session } from './sessionStore';

type Storages = Pick<AppServices, 'storage' | 'secureStorage'>;
type SessionTokens = Pick<Session, 'token' | 'emergencyToken'>;

const SESSION_KEY = buildDeviceKey('session');

/** Requires both halves, because the iOS keychain outlives an uninstall. */
async function readSession({ storage, secureStorage }: Storages): Promise<Session | null> {
  const [tokens, profile] = await Promise.all([
    readJson<SessionTokens>(secureStorage, SESSION_KEY),
    readJson<Omit<Session, keyof SessionTokens>>(storage, SESSION_KEY),
  ]);
  return tokens && profile && { ...tokens, ...profile };
}

export async function writeSession(
  { storage, secureStorage }: Storages,
  session: Session | null,
): Promise<void> {
  if (!session) {
    await Promise.all([secureStorage.removeItem(SESSION_KEY), storage.removeItem(SESSION_KEY)]);
    return;
  }
  const { token, emergencyToken, ...profile } = session;
  await Promise.all([
    secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, emergencyToken })),
    storage.setItem(SESSION_KEY, JSON.stringify(profile)),
  ]);
}

/**
 * Restores the session and its cached queries, then stores each change. When the user changes, it
 * erases the previous user's data from memory and storage.
 */
export async function startSessionPersistence(
  storages: Storages & Pick<AppServices, 'photoFiles'>,
  queryClient: QueryClient,
): Promise<Unsubscribe> {
  const persistQueries = (session: Session | null): QueryPersistence | null =>
    session && startQueryPersistence(queryClient, storages.storage, session.user.id);

  // An entry that the keystore can no longer decrypt must not block the launch or a new sign-in.
  const storedSession = await readSession(storages).catch(() => null);
  useSessionStore.setState({ session: storedSession });
  let queryPersistence = persistQueries(storedSession);
  await Promise.allSettled([queryPersistence?.restoration]);

  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    void writeSession(storages, session);
    if (session?.user.id === previousSession?.user.id) {
      return;
    }
    queryPersistence?.stop();
    queryClient.clear();
    if (previousSession) {
      void clearUserStorage(storages.storage, previousSession.user.id);
      void storages.photoFiles.deleteDirectory(previousSession.user.id);
    }
    queryPersistence = persistQueries(session);
  });
  return () => {
    unsubscribe();
    queryPersistence?.stop();
  };
}
