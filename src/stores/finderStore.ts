import { create } from 'zustand';
import type { LandType, LandUnitSuggestion, Place } from '../lib/places';
import type { Coordinates } from '../utils/coordinates';
import type { CameraTarget, MapBounds, MapCamera } from '../utils/mapCamera';
import { interpolatePoint } from '../utils/mapCamera';
import { addRecentSearch, setLastSearchedPoint } from './finderHistoryStore';

const PLACE_ZOOM = 12.5;

export interface FinderViewport extends MapCamera {
  bbox: MapBounds;
}

interface FinderState {
  view: 'map' | 'list';
  isSearchFieldActive: boolean;
  /** The trimmed search text, after the typing pause. */
  query: string;
  /** The map's center when `query` was searched. It orders the results without a position. */
  queryCenter?: Coordinates;
  /** Set by "Search this area". Otherwise `query` is searched nationwide. */
  queryBbox?: MapBounds;
  hasMovedSinceSearch: boolean;
  activities: string[];
  landTypes: LandType[];
  isSavedOnly: boolean;
  viewport?: FinderViewport;
  /** A move for the map to make. `results` waits for the search to finish. */
  cameraRequest: CameraTarget | 'results' | null;
  /** The places of the selected pin. The preview shows the first. */
  selectedPlaces: Place[];
}

const NO_SELECTION: Place[] = [];

export const useFinderStore = create<FinderState>(() => ({
  view: 'map',
  isSearchFieldActive: false,
  query: '',
  hasMovedSinceSearch: false,
  activities: [],
  landTypes: [],
  isSavedOnly: false,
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
  updateCriteria({ query: text.trim(), queryCenter, queryBbox, hasMovedSinceSearch: false });
}

export function submitQuery(text: string): void {
  setQuery(text);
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

export function toggleActivity(activityKey: string): void {
  updateCriteria({ activities: toggleItem(getState().activities, activityKey) });
}

export function toggleLandType(landType: LandType): void {
  updateCriteria({ landTypes: toggleItem(getState().landTypes, landType) });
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
  setState({ landTypes: [type], isSavedOnly: false, view: 'map', cameraRequest: { bounds: bbox } });
}

export function showPlace(place: Place): void {
  addRecentSearch(place.name);
  selectPlaces([place]);
  setState({ view: 'map', cameraRequest: { center: place, zoom: PLACE_ZOOM } });
}

export function selectPlaces(selectedPlaces: Place[]): void {
  setState({ selectedPlaces });
  if (selectedPlaces[0]) {
    setLastSearchedPoint(selectedPlaces[0]);
  }
}

export function clearSelection(): void {
  setState({ selectedPlaces: NO_SELECTION });
}

export function setView(view: FinderState['view']): void {
  setState({ view, selectedPlaces: NO_SELECTION });
}

export function setSearchFieldActive(isSearchFieldActive: boolean): void {
  setState({ isSearchFieldActive });
}

export function setViewport(viewport: FinderViewport, isUserGesture: boolean): void {
  setState(
    isUserGesture ? { viewport, hasMovedSinceSearch: true, cameraRequest: null } : { viewport },
  );
}

export function requestCamera(cameraRequest: FinderState['cameraRequest']): void {
  setState({ cameraRequest });
}
