import { create } from 'zustand';
import type { LandType, LandUnitSuggestion, Place } from '../lib/places';
import type { Coordinates } from '../utils/coordinates';
import {
  interpolatePoint,
  type CameraTarget,
  type MapBounds,
  type MapCamera,
} from '../utils/mapCamera';
import { addRecentSearch, setLastSearchedPoint } from './finderHistoryStore';

const PLACE_ZOOM = 13;

export interface FinderViewport extends MapCamera {
  bbox: MapBounds;
}

interface FinderState {
  view: 'map' | 'list';
  isSearchFieldActive: boolean;
  searchText: string;
  /** The trimmed `searchText`, after the debounce delay. */
  query: string;
  /** The map's center when `query` was searched. It orders the results without a position. */
  queryCenter?: Coordinates;
  /** Set by "Search this area". Otherwise `query` is searched nationwide. */
  queryBbox?: MapBounds;
  hasMovedSinceSearch: boolean;
  activities: string[];
  landTypes: LandType[];
  /** The type that a land unit suggestion selected. Its chip comes first, so that it is visible. */
  suggestedLandType?: LandType;
  isSavedOnly: boolean;
  viewport?: FinderViewport;
  /** False until a gesture or a search has moved the map from its starting point. */
  hasUserMovedMap: boolean;
  /** A move for the map to make. `results` waits for the search to finish. */
  cameraRequest: CameraTarget | 'results' | null;
  /** The places of the selected pin. The preview shows the first. */
  selectedPlaces: Place[];
}

const NO_SELECTION: Place[] = [];

export const useFinderStore = create<FinderState>(() => ({
  view: 'map',
  isSearchFieldActive: false,
  searchText: '',
  query: '',
  hasMovedSinceSearch: false,
  activities: [],
  landTypes: [],
  isSavedOnly: false,
  hasUserMovedMap: false,
  cameraRequest: null,
  selectedPlaces: NO_SELECTION,
}));

const { getState, setState } = useFinderStore;

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

function updateCriteria(changes: Partial<FinderState>): void {
  setState({ selectedPlaces: NO_SELECTION, ...changes });
}

export function setQuery(text: string, queryBbox?: MapBounds): void {
  const queryCenter = getState().viewport?.center;
  updateCriteria({
    searchText: text,
    query: text.trim(),
    queryCenter,
    queryBbox,
    hasMovedSinceSearch: false,
  });
}

export function setSearchText(searchText: string): void {
  setState({ searchText });
}

export function applySearchText(): void {
  const { searchText, query } = getState();
  if (searchText.trim() !== query) {
    setQuery(searchText);
  }
}

export function submitQuery(text: string): void {
  setQuery(text);
  deactivateSearchField();
  const { query } = getState();
  if (query !== '') {
    addRecentSearch(query);
    requestCamera('results');
  }
}

export function searchVisibleArea(): void {
  const { query, viewport } = getState();
  setQuery(query, viewport?.bbox);
}

export function searchEverywhere(): void {
  submitQuery(getState().query);
}

export function toggleActivity(activityKey: string): void {
  updateCriteria({ activities: toggleItem(getState().activities, activityKey) });
}

export function toggleLandType(landType: LandType): void {
  updateCriteria({ landTypes: toggleItem(getState().landTypes, landType) });
}

export function hasSelectedChips({ activities, landTypes, isSavedOnly }: FinderState): boolean {
  return isSavedOnly || activities.length + landTypes.length > 0;
}

export function clearChips(): void {
  updateCriteria({ activities: [], landTypes: [], isSavedOnly: false });
}

export function hideSavedPlaces(): void {
  updateCriteria({ isSavedOnly: false });
}

export function showSavedPlaces(): void {
  setQuery('');
  clearChips();
  setState({
    isSavedOnly: true,
    isSearchFieldActive: false,
    view: 'map',
    cameraRequest: 'results',
  });
}

/** Selects the unit's land type too, which tints its boundary and shows its places. */
export function showLandUnit({ name, type, bbox }: LandUnitSuggestion): void {
  const [west, south, east, north] = bbox;
  addRecentSearch(name);
  setLastSearchedPoint(interpolatePoint({ lat: south, lon: west }, { lat: north, lon: east }, 0.5));
  setQuery('');
  setState({
    landTypes: [type],
    suggestedLandType: type,
    isSavedOnly: false,
    isSearchFieldActive: false,
    view: 'map',
  });
  requestCamera({ bounds: bbox });
}

export function showPlace(place: Place): void {
  setQuery(place.name);
  addRecentSearch(place.name);
  setView('map');
  selectPlaces([place], PLACE_ZOOM);
}

/** Centers the pin too, because the preview could cover it. */
export function selectPlaces(selectedPlaces: Place[], zoom = getState().viewport?.zoom): void {
  const [center] = selectedPlaces;
  if (center) {
    setState({ selectedPlaces, isSearchFieldActive: false });
    requestCamera({ center, zoom: zoom ?? PLACE_ZOOM });
    setLastSearchedPoint(center);
  }
}

export function clearSelection(): void {
  setState({ selectedPlaces: NO_SELECTION });
}

export function setView(view: FinderState['view']): void {
  setState({ view, selectedPlaces: NO_SELECTION });
}

export function activateSearchField(): void {
  setState({ isSearchFieldActive: true, selectedPlaces: NO_SELECTION });
}

export function deactivateSearchField(): void {
  setState({ isSearchFieldActive: false });
}

/** Closes the suggestions, or else the preview or the list. Returns whether one was open. */
export function closeTopLayer(): boolean {
  const { isSearchFieldActive, selectedPlaces, view } = getState();
  if (isSearchFieldActive) {
    deactivateSearchField();
    return true;
  }
  setView('map');
  return selectedPlaces.length > 0 || view === 'list';
}

export function setViewport({
  isUserGesture,
  ...viewport
}: FinderViewport & { isUserGesture: boolean }): void {
  setState({ viewport });
  if (isUserGesture) {
    setState({ hasMovedSinceSearch: true });
    requestCamera(null);
  }
}

export function requestCamera(cameraRequest: FinderState['cameraRequest']): void {
  setState({ cameraRequest, hasUserMovedMap: true });
}

/** Lets the first GPS fix center the map, even though the explorer has moved it. */
export function followNextPosition(): void {
  setState({ hasUserMovedMap: false });
}
