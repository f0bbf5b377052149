import { useDebounce } from 'use-debounce';
import type { Guide } from '../../lib/guides';
import type { Place } from '../../lib/places';
import { usePlaceSearch, type PlaceSearch } from '../places/usePlaceSearch';
import { useSavedPlaces } from '../places/useSavedPlaces';
import { useSearchOrigin } from './useSearchOrigin';

const SEARCH_DEBOUNCE_MS = 250;

/** A string is a section title. */
export type PlaceChoiceRow = Place | string;

interface PlaceChoices extends Pick<PlaceSearch, 'isLoading' | 'error' | 'refetch'> {
  rows: PlaceChoiceRow[];
}

export function findSharedActivity(place: Place, guide: Guide): string | undefined {
  return place.activities.find((activity) => guide.activities.includes(activity));
}

function buildSection(title: string, places: Place[]): PlaceChoiceRow[] {
  return places.length === 0 ? [] : [title, ...places];
}

/** Lists places for the guide's activities: those matching `searchText`, or else saved and nearby. */
export function usePlaceChoices(guide: Guide, searchText: string): PlaceChoices {
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const center = useSearchOrigin() ?? undefined;
  const { places, isLoading, error, refetch } = usePlaceSearch({
    query,
    activities: guide.activities,
    center,
    isEnabled: query !== '' || center !== undefined,
  });
  const savedPlaces = (useSavedPlaces().data ?? []).filter(
    (place) => !place.isRemoved && findSharedActivity(place, guide),
  );
  const savedIds = new Set(savedPlaces.map(({ id }) => id));
  const nearbyPlaces = places.filter(({ id }) => !savedIds.has(id));
  const rows = query
    ? places
    : [...buildSection('Saved', savedPlaces), ...buildSection('Nearby', nearbyPlaces)];
  return { rows, isLoading, error, refetch };
}
