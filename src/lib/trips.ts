import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Trip = Schemas['Trip'];
export type TripStatus = Schemas['TripStatus'];
export type TripPage = Schemas['TripList'];
export type TripRequest = Schemas['TripRequest'];
export type TripEstimate = Schemas['TripEstimate'];
export type TripEstimateRequest = Schemas['TripEstimateRequest'];
export type GuideEligibility = Schemas['GuideEligibility'];
export type GuideLocation = Schemas['GuideLocation'];
export type Rating = Schemas['Rating'];

const TRIP_PAGE_SIZE = 20;

export function fetchTrip(api: ApiClient, id: string): Promise<Trip> {
  return unwrapResponse(api.GET('/trips/{id}', { params: { path: { id } } }));
}

export function fetchTripPage(
  api: ApiClient,
  filter: 'open' | 'past',
  cursor?: string,
): Promise<TripPage> {
  const query = { filter, cursor, limit: TRIP_PAGE_SIZE };
  return unwrapResponse(api.GET('/trips', { params: { query } }));
}

export function fetchTripEstimate(
  api: ApiClient,
  body: TripEstimateRequest,
): Promise<TripEstimate> {
  return unwrapResponse(api.POST('/trips/estimate', { body }));
}

export function createTrip(api: ApiClient, body: TripRequest): Promise<Trip> {
  return unwrapResponse(api.POST('/trips', { body }));
}

export function cancelTrip(api: ApiClient, id: string, expectedFeeCents: number): Promise<Trip> {
  return unwrapResponse(
    api.POST('/trips/{id}/cancel', { params: { path: { id } }, body: { expectedFeeCents } }),
  );
}

export function endTrip(api: ApiClient, id: string): Promise<Trip> {
  return unwrapResponse(api.POST('/trips/{id}/end', { params: { path: { id } } }));
}

export function addTip(api: ApiClient, id: string, body: Schemas['TipRequest']): Promise<Trip> {
  return unwrapResponse(api.POST('/trips/{id}/tip', { params: { path: { id } }, body }));
}

export function rateTrip(api: ApiClient, body: Schemas['RatingRequest']): Promise<Rating> {
  return unwrapResponse(api.POST('/ratings', { body }));
}
