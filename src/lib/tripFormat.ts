import { formatCoordinates } from '../utils/coordinates';
import { formatClockTime, formatDay, formatZonedTime } from '../utils/dateFormat';
import { formatDuration } from '../utils/duration';
import { formatCount } from '../utils/text';
import { getZoneAbbreviation } from '../utils/timeZone';
import type { Trip } from './trips';

export const OFFLINE_REQUEST_MESSAGE = 'You’re offline. Requesting a guide needs a signal.';

export function formatGroupSize(groupSize: number): string {
  return formatCount(groupSize, 'person', 'people');
}

export function formatLocationAge(ageMs: number): string {
  return `Last update ${formatDuration(ageMs)} ago`;
}

/** Returns when the trip started, or else when it was meant to. */
export function getTripStart(trip: Trip): Date {
  return new Date(trip.startedAt ?? trip.scheduledFor ?? trip.createdAt);
}

/** Formats as "Planned for 6:00 AM", or returns undefined for a trip that was requested for now. */
export function formatPlannedStart({ scheduledFor, place }: Trip): string | undefined {
  return scheduledFor
    ? `Planned for ${formatZonedTime(new Date(scheduledFor), place.timeZone)}`
    : undefined;
}

/** The reader can be in another time zone or read it days later, so the time is absolute. */
export function formatShareNote(trip: Trip): string {
  const { place, guide } = trip;
  const start = getTripStart(trip);
  const time = `${formatClockTime(start, place.timeZone)} ${getZoneAbbreviation(start, place.timeZone)}`;
  return [
    'I’m going on a guided trip with Trailhail.',
    `Place: ${place.name}`,
    `Coordinates: ${formatCoordinates(place)}`,
    `Guide: ${guide?.name ?? 'not matched yet'}`,
    `Start: ${formatDay(start, place.timeZone)}, ${time}`,
  ].join('\n');
}
