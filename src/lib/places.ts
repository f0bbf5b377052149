import type { Coordinates } from '../utils/coordinates';
import type { MapBounds } from '../utils/mapCamera';
import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Place = Schemas['Place'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type PlaceKind = Schemas['PlaceKind'];
export type PlaceCluster = Omit<Schemas['PlaceCluster'], 'bbox'>;
export type LandType = Schemas['LandType'];
export type LandUnitSuggestion = Schemas['LandUnitSuggestion'];

export const PLACE_PAGE_SIZE = 30;
export const MAX_PLACE_PAGE_SIZE = 150;

const LAND_UNIT_SUGGESTION_COUNT = 2;

export interface PlaceCriteria {
  query?: string;
  activities?: string[];
  landTypes?: LandType[];
  bbox?: MapBounds;
}

interface PlacePageRequest extends PlaceCriteria {
  origin?: Coordinates;
  cursor?: string;
  limit: number;
}

export function fetchPlaces(
  api: ApiClient,
  { query, activities, landTypes, bbox, origin, cursor, limit }: PlacePageRequest,
  signal?: AbortSignal,
): Promise<Schemas['PlaceSearchPage']> {
  const filters = { query, activity: activities, landType: landTypes, bbox: bbox?.join() };
  const params = { query: { ...filters, lat: origin?.lat, lon: origin?.lon, cursor, limit } };
  return unwrapResponse(api.GET('/places', { params, signal }));
}

export async function fetchPlaceClusters(
  api: ApiClient,
  { activities, landTypes, bbox, zoom }: PlaceCriteria & { bbox: MapBounds; zoom: number },
  signal: AbortSignal,
): Promise<{ bbox: MapBounds; totalCount: number; items: PlaceCluster[] }> {
  const query = { activity: activities, landType: landTypes, bbox: bbox.join(), zoom };
  const clusters = await unwrapResponse(api.GET('/places/clusters', { params: { query }, signal }));
  // openapi-fetch widens tuple types to arrays.
  return { ...clusters, bbox: clusters.bbox as MapBounds };
}

export function fetchPlace(
  api: ApiClient,
  placeId: string,
  origin: Coordinates | null,
): Promise<PlaceDetail> {
  const params = { path: { id: placeId }, query: { lat: origin?.lat, lon: origin?.lon } };
  return unwrapResponse(api.GET('/places/{id}', { params }));
}

export async function fetchLandUnits(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<LandUnitSuggestion[]> {
  const params = { query: { query, limit: LAND_UNIT_SUGGESTION_COUNT } };
  const { items } = await unwrapResponse(api.GET('/land-units', { params, signal }));
  return items as LandUnitSuggestion[];
}

export async function fetchIsInServiceArea(
  api: ApiClient,
  { lat, lon }: Coordinates,
): Promise<boolean> {
  const params = { query: { lat, lon } };
  return (await unwrapResponse(api.GET('/service-area', { params }))).isAvailable;
}
