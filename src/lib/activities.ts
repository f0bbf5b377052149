import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Activity = Schemas['Activity'];

export async function fetchActivities(api: ApiClient): Promise<Activity[]> {
  return (await unwrapResponse(api.GET('/activities'))).items;
}
