import { create } from 'zustand';
import type { Coordinates } from '../utils/coordinates';

const MAX_RECENT_SEARCH_COUNT = 5;

/** The part of the place finder's state that survives a restart. */
interface FinderHistory {
  recentSearches: string[];
  lastSearchedPoint: Coordinates | null;
  isLocationPromptDismissed: boolean;
}

export const useFinderHistoryStore = create<FinderHistory>(() => ({
  recentSearches: [],
  lastSearchedPoint: null,
  isLocationPromptDismissed: false,
}));

export function addRecentSearch(query: string): void {
  useFinderHistoryStore.setState(({ recentSearches }) => {
    const otherSearches = recentSearches.filter(
      (text) => text.toLowerCase() !== query.toLowerCase(),
    );
    return { recentSearches: [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useFinderHistoryStore.setState({ recentSearches: [] });
}

export function setLastSearchedPoint({ lat, lon }: Coordinates): void {
  useFinderHistoryStore.setState({ lastSearchedPoint: { lat, lon } });
}

export function setLocationPromptDismissed(isLocationPromptDismissed: boolean): void {
  useFinderHistoryStore.setState({ isLocationPromptDismissed });
}
