import { unwrapResponse, type ApiClient } from './apiClient';
import { MAX_PLACE_PAGE_SIZE, type Place } from './places';

export const SAVED_PLACES_KEY = ['savedPlaces'];

export interface SavedPlaceChange {
  place: Place;
  isSaved: boolean;
}

/** Fetches every page from `cursor` on, because all saved places must open offline. */
export async function fetchSavedPlaces(api: ApiClient, cursor?: string): Promise<Place[]> {
  const params = { query: { cursor, limit: MAX_PLACE_PAGE_SIZE } };
  const { items, nextCursor } = await unwrapResponse(api.GET('/saved', { params }));
  return nextCursor ? [...items, ...(await fetchSavedPlaces(api, nextCursor))] : items;
}

export async function sendSavedPlaceChange(
  api: ApiClient,
  { place, isSaved }: SavedPlaceChange,
): Promise<void> {
  const options = { params: { path: { placeId: place.id } } };
  await unwrapResponse(
    isSaved ? api.PUT('/saved/{placeId}', options) : api.DELETE('/saved/{placeId}', options),
  );
}

/** Keeps the server's order, which is newest first. */
export function applySavedPlaceChange(
  savedPlaces: Place[],
  { place, isSaved }: SavedPlaceChange,
): Place[] {
  const otherPlaces = savedPlaces.filter(({ id }) => id !== place.id);
  return isSaved ? [place, ...otherPlaces] : otherPlaces;
}
