import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { HOUR_MS } from './duration';

/** A date and time without a zone, as `YYYY-MM-DDTHH:mm`. */
export type WallClockTime = string;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Uses Intl because date-fns-tz is an hour off inside the device's own daylight-saving gap. */
export function toWallClockTime(instant: Date, timeZone: string): WallClockTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function fromWallClockTime(wallClockTime: WallClockTime, timeZone: string): Date {
  return fromZonedTime(wallClockTime, timeZone);
}

/** Returns the date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date, timeZone: string): string {
  return toWallClockTime(instant, timeZone).slice(0, 10);
}

export function getUtcOffsetHours(instant: Date, timeZone: string): number {
  const offsetMs = Date.parse(`${toWallClockTime(instant, timeZone)}:00Z`) - instant.getTime();
  return Math.round(offsetMs / HOUR_MS);
}

const ZONE_PREFIX_BY_STANDARD_OFFSET = new Map([
  [-4, 'A'],
  [-5, 'E'],
  [-6, 'C'],
  [-7, 'M'],
  [-8, 'P'],
  [-9, 'AK'],
  [-10, 'H'],
  [-11, 'S'],
  [10, 'Ch'],
]);

/** Derives "MST" or "MDT" from UTC offsets, because Hermes on iOS returns wrong zone names. */
export function getZoneAbbreviation(instant: Date, timeZone: string): string {
  const midwinter = new Date(Date.UTC(instant.getUTCFullYear(), 0, 15));
  const standardOffset = getUtcOffsetHours(midwinter, timeZone);
  const prefix = ZONE_PREFIX_BY_STANDARD_OFFSET.get(standardOffset);
  if (!prefix) {
    return 'local time';
  }
  return getUtcOffsetHours(instant, timeZone) === standardOffset ? `${prefix}ST` : `${prefix}DT`;
}
