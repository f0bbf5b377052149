import type { IconName } from './Icon';

const ACTIVITY_ICONS: Record<string, IconName> = {
  hiking: 'hiking',
  walking: 'walk',
  trail_running: 'run',
  camping: 'tent',
  cycling: 'bike',
  mountain_biking: 'bike-fast',
  rock_climbing: 'carabiner',
  kayaking: 'kayaking',
  rafting: 'rowing',
  boating: 'sail-boat',
  scuba_diving: 'diving-scuba',
  nature_wildlife: 'paw',
};

/** An activity that the operator adds later gets a compass. */
export function getActivityIcon(activityKey: string): IconName {
  return ACTIVITY_ICONS[activityKey] ?? 'compass-outline';
}
