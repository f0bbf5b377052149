import { unwrapResponse, type ApiClient } from './apiClient';
import { MAX_PLACE_PAGE_SIZE, type Place } from './places';

export const SAVED_PLACES_KEY = ['savedPlaces'];

/** Fetches every page from `cursor` on, because all saved places must open offline. */
export async function fetchSavedPlaces(api: ApiClient, cursor?: string): Promise<Place[]> {
  const params = { query: { cursor, limit: MAX_PLACE_PAGE_SIZE } };
  const { items, nextCursor } = await unwrapResponse(api.GET('/saved', { params }));
  return nextCursor ? [...items, ...(await fetchSavedPlaces(api, nextCursor))] : items;
}

export async function sendSavedPlaceChange(
  api: ApiClient,
  placeId: string,
  isSaved: boolean,
): Promise<void> {
  const options = { params: { path: { placeId } } };
  await unwrapResponse(
    isSaved ? api.PUT('/saved/{placeId}', options) : api.DELETE('/saved/{placeId}', options),
  );
}
