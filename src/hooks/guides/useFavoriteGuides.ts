import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFavoriteGuides, sendFavoriteChange, type Guide } from '../../lib/guides';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { useApi } from '../useApi';
import {
  useChangeBookmark,
  useOptimisticBookmarks,
  type BookmarkChange,
  type BookmarkList,
} from '../useBookmarks';

export const FAVORITE_GUIDES: BookmarkList = {
  queryKey: ['favoriteGuides'],
  offlineMessage: 'You’re offline. Changing your favorites needs a signal.',
  sendChange: sendFavoriteChange,
};

type FavoriteGuidesQuery = Pick<UseQueryResult<Guide[]>, 'data' | 'error' | 'isPaused' | 'refetch'>;

export function useFavoriteGuides(): FavoriteGuidesQuery {
  const api = useApi();
  const { data, error, isPaused, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: FAVORITE_GUIDES.queryKey,
    queryFn: () => fetchFavoriteGuides(api),
  });
  return { data: useOptimisticBookmarks(FAVORITE_GUIDES, data), error, isPaused, refetch };
}

export function useChangeFavorite(): (change: BookmarkChange<Guide>) => void {
  return useChangeBookmark(FAVORITE_GUIDES);
}
