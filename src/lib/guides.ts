import type { Coordinates } from '../utils/coordinates';
import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Guide = Schemas['Guide'];
export type GuidePage = Schemas['GuideList'];

interface NearbyGuidesRequest extends Coordinates {
  activity: string[];
  cursor?: string;
}

export function fetchNearbyGuides(api: ApiClient, query: NearbyGuidesRequest): Promise<GuidePage> {
  return unwrapResponse(api.GET('/guides/nearby', { params: { query } }));
}

export function fetchGuide(api: ApiClient, id: string, origin: Coordinates | null): Promise<Guide> {
  const params = { path: { id }, query: { lat: origin?.lat, lon: origin?.lon } };
  return unwrapResponse(api.GET('/guides/{id}', { params }));
}

export async function fetchFavoriteGuides(api: ApiClient): Promise<Guide[]> {
  return (await unwrapResponse(api.GET('/favorites'))).items;
}

export async function sendFavoriteChange(
  api: ApiClient,
  guideId: string,
  isFavorite: boolean,
): Promise<void> {
  const path = '/favorites/{guideId}';
  const options = { params: { path: { guideId } } };
  await unwrapResponse(isFavorite ? api.PUT(path, options) : api.DELETE(path, options));
}

export function formatGuideDistance({ distanceMi }: Guide): string | null {
  return distanceMi === null ? null : `${distanceMi || 'Under 1'} mi away`;
}
