import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatDuration, MINUTE_MS } from '../utils/duration';
import { joinDetails } from '../utils/text';
import { toCalendarDate } from '../utils/timeZone';
import type { LandType, Place, PlaceDetail, PlaceKind } from './places';

const MAX_VERIFICATION_AGE_DAYS = 40;
const MIN_WHOLE_HOUR_DRIVE_MINUTES = 5 * 60;

export const PLACE_KINDS: PlaceKind[] = [
  'trail',
  'trailhead',
  'water_access',
  'campsite',
  'overlook',
];

export const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
  trail: 'Trail',
  trailhead: 'Trailhead',
  water_access: 'Water access',
  campsite: 'Campsite',
  overlook: 'Overlook',
};

export const LAND_TYPES: LandType[] = [
  'national_park',
  'national_forest',
  'blm',
  'tribal',
  'state_park',
];

export const LAND_TYPE_LABELS: Record<LandType, { singular: string; plural: string }> = {
  national_park: { singular: 'National Park', plural: 'National Parks' },
  national_forest: { singular: 'National Forest', plural: 'National Forests' },
  blm: { singular: 'BLM land', plural: 'BLM land' },
  tribal: { singular: 'Tribal land', plural: 'Tribal land' },
  state_park: { singular: 'State Park', plural: 'State Parks' },
};

/** Formats as "Trail · BLM land". */
export function formatPlaceCategory({ kind, landType }: Place): string {
  return joinDetails([PLACE_KIND_LABELS[kind], landType && LAND_TYPE_LABELS[landType].singular]);
}

/** Formats as "18 min", or as "about 18 min" when no road gave the time. */
export function formatDriveTime({ driveMinutes, isDistanceEstimated }: PlaceDetail): string | null {
  if (driveMinutes === null) {
    return null;
  }
  const shownMinutes =
    driveMinutes < MIN_WHOLE_HOUR_DRIVE_MINUTES ? driveMinutes : Math.round(driveMinutes / 60) * 60;
  const duration = formatDuration(shownMinutes * MINUTE_MS);
  return isDistanceEstimated ? `about ${duration}` : duration;
}

/** Formats as "2,000 ft of climbing". */
export function formatElevationGain(elevationGainFt: number): string {
  return `${Math.round(elevationGainFt).toLocaleString('en-US')} ft of climbing`;
}

export function isVerificationOverdue(
  lastVerifiedAt: string,
  timeZone: string,
  now: Date,
): boolean {
  const today = parseISO(toCalendarDate(now, timeZone));
  return differenceInCalendarDays(today, parseISO(lastVerifiedAt)) > MAX_VERIFICATION_AGE_DAYS;
}

export function isHike(place: Place): boolean {
  return place.activities.includes('hiking');
}
