import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient, QueryMeta } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/storage';
import { buildUserKey } from './storageKeys';

/** Spread into a query's options to keep its data across restarts. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } } as const;

/** Like `PERSISTED_QUERY_OPTIONS`, for an array of which only the last `maxItemCount` are kept. */
export function buildPersistedListOptions(maxItemCount: number): {
  gcTime: number;
  meta: QueryMeta;
} {
  return { ...PERSISTED_QUERY_OPTIONS, meta: { ...PERSISTED_QUERY_OPTIONS.meta, maxItemCount } };
}

/** Android cannot read a value above 2 MB, and a character takes up to three bytes. */
export const MAX_CACHE_CHARACTER_COUNT = 600_000;

type DehydratedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function selectStoredData({ meta, state: { data } }: DehydratedQuery): unknown {
  if (isInfiniteData(data)) {
    // A refetch requests every restored page, one after another.
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  }
  const maxItemCount = meta?.maxItemCount;
  return typeof maxItemCount === 'number' && Array.isArray(data) ? data.slice(-maxItemCount) : data;
}

function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const data = selectStoredData(query);
  // A failed refetch leaves an error beside the data, and errors do not survive JSON.
  return { ...query, state: { ...query.state, data, status: 'success', error: null } };
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_CHARACTER_COUNT`. */
function serializeNewestQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  for (const query of newestFirst.map(toStoredQuery)) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCharacterCount) {
      queries.push(query);
      remainingCharacterCount -= characterCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export interface QueryPersistence {
  restoration: Promise<void>;
  stop(): void;
}

/** Restores the stored queries of `userId` into `queryClient`, then stores each change. */
export function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): QueryPersistence {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: buildUserKey(userId, 'queries'),
    serialize: serializeNewestQueries,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write can fall due after sign-out has cleared the storage.
      setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  });
  return {
    restoration,
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
