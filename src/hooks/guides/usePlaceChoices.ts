import type { Guide } from '../../lib/guides';
import { useCachedMatches } from '../places/useCachedMatches';
import { usePlaceSearch, type PlaceSearch } from '../places/usePlaceSearch';
import { useSavedPlaces } from '../places/useSavedPlaces';
import { useSearchOrigin } from './useSearchOrigin';

export type PlaceSource = 'nearby' | 'saved' | 'search';

type PlaceChoices = Omit<PlaceSearch, 'hasMoreMatches' | 'isQueryCorrected'>;

/** Lists the places of `source` that support one of the guide's activities, nearest first. */
export function usePlaceChoices(
  { activities }: Guide,
  source: PlaceSource,
  query: string,
): PlaceChoices {
  const center = useSearchOrigin() ?? undefined;
  const isSavedOnly = source === 'saved';
  const search = usePlaceSearch({ query, activities, center, isEnabled: !isSavedOnly });
  const savedPlaces = useCachedMatches({ activities, center, isEnabled: isSavedOnly }, 'saved');
  const { error, refetch } = useSavedPlaces();
  if (!isSavedOnly) {
    return search;
  }
  const places = savedPlaces.filter(({ isRemoved }) => !isRemoved);
  return { places, isLoading: false, isFromCache: false, error, refetch };
}
