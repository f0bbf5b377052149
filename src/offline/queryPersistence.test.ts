import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createQueryClient } from '../lib/queryClient';
import {
  MAX_CACHE_CHARACTER_COUNT,
  PERSISTED_QUERY_OPTIONS,
  startQueryPersistence,
} from './queryPersistence';

const WRITE_THROTTLE_MS = 1000;

async function startCache(storage) {
  const queryClient = createQueryClient();
  const persistence = startQueryPersistence(queryClient, storage, 'user-1');
  await persistence.restoration;
  async function runQuery(name, queryFn, options = PERSISTED_QUERY_OPTIONS) {
    await queryClient.prefetchQuery({ ...options, queryKey: [name], queryFn, staleTime: 0 });
    await jest.advanceTimersByTimeAsync(3 * WRITE_THROTTLE_MS);
  }
  return { queryClient, persistence, runQuery };
}

async function readAfterRestart(storage, name) {
  return (await startCache(storage)).queryClient.getQueryData([name]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a query after 30 days', async () => {
  const storage = createFakeStorage();
  await (await startCache(storage)).runQuery('trip', () => 'data');

  jest.setSystemTime(Date.now() + 30 * 24 * 3600_000);

  expect(await readAfterRestart(storage, 'trip')).toBe('data');
});

it('keeps the data of a query whose refetch failed', async () => {
  const storage = createFakeStorage();
  const { runQuery } = await startCache(storage);
  await runQuery('trip', () => 'data');

  await runQuery('trip', () => Promise.reject(new Error('timeout')));

  expect(await readAfterRestart(storage, 'trip')).toBe('data');
});

it('omits a query that is not marked as persisted', async () => {
  const storage = createFakeStorage();

  await (await startCache(storage)).runQuery('estimate', () => 'data', {});

  expect(await readAfterRestart(storage, 'estimate')).toBeUndefined();
});

it('evicts the older query when both exceed the size limit', async () => {
  const storage = createFakeStorage();
  const { runQuery } = await startCache(storage);
  const largeData = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.6);

  await runQuery('older', () => largeData);
  await runQuery('newer', () => largeData);

  expect(await readAfterRestart(storage, 'older')).toBeUndefined();
  expect(await readAfterRestart(storage, 'newer')).toBe(largeData);
});

it('stores only the first page of an infinite query', async () => {
  const storage = createFakeStorage();
  const { queryClient } = await startCache(storage);

  await queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['trips'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    pages: 3,
  });
  await jest.advanceTimersByTimeAsync(3 * WRITE_THROTTLE_MS);

  expect(await readAfterRestart(storage, 'trips')).toEqual({ pages: ['page 1'], pageParams: [1] });
});
