import { useQuery } from '@tanstack/react-query';
import { fetchActivities, type Activity } from '../lib/activities';
import { PERSISTED_QUERY_OPTIONS } from '../offline/queryPersistence';
import { HOUR_MS } from '../utils/duration';
import { useApi } from './useApi';

const NO_ACTIVITIES: Activity[] = [];

/** Returns the server's list of activities, which is empty until it has loaded once. */
export function useActivities(): Activity[] {
  const api = useApi();
  const { data = NO_ACTIVITIES } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['activities'],
    queryFn: () => fetchActivities(api),
    staleTime: HOUR_MS,
    // No screen offers Retry for this list.
    retry: true,
  });
  return data;
}

function convertKeyToLabel(activityKey: string): string {
  return activityKey.charAt(0).toUpperCase() + activityKey.slice(1).replaceAll('_', ' ');
}

export function useActivityLabel(): (activityKey: string) => string {
  const activities = useActivities();
  return (activityKey) =>
    activities.find(({ key }) => key === activityKey)?.label ?? convertKeyToLabel(activityKey);
}
