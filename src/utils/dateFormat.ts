import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import {
  getDeviceTimeZone,
  getUtcOffsetHours,
  getZoneAbbreviation,
  toCalendarDate,
} from './timeZone';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function formatInstant(instant: Date, options: Intl.DateTimeFormatOptions): string {
  // Recent ICU versions put U+202F before AM and PM, which the title font lacks.
  return new Intl.DateTimeFormat('en-US', options).format(instant).replace(/\s/g, ' ');
}

/** Formats as "9:58 AM". */
export function formatClockTime(instant: Date, timeZone: string): string {
  return formatInstant(instant, { timeZone, hour: 'numeric', minute: '2-digit', hour12: true });
}

/** Formats as "9:58 AM", or as "9:58 AM MST" when the device's clock shows another time. */
export function formatZonedTime(instant: Date, timeZone: string): string {
  const clockTime = formatClockTime(instant, timeZone);
  const isDeviceOffset =
    getUtcOffsetHours(instant, timeZone) === getUtcOffsetHours(instant, getDeviceTimeZone());
  return isDeviceOffset ? clockTime : `${clockTime} ${getZoneAbbreviation(instant, timeZone)}`;
}

/** Formats as "Sat, Jan 9". */
export function formatDay(instant: Date, timeZone: string): string {
  return formatInstant(instant, { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
}

/** Formats as "Today", "Tomorrow", "Sat, Jan 9" or, in an earlier year, "Dec 5, 2026". */
export function formatRelativeDay(instant: Date, timeZone: string, now: Date): string {
  const calendarDate = toCalendarDate(instant, timeZone);
  const day = parseISO(calendarDate);
  const today = parseISO(toCalendarDate(now, timeZone));
  const isEarlierYear = day.getFullYear() < today.getFullYear();
  return (
    RELATIVE_DAY_NAMES.get(differenceInCalendarDays(day, today)) ??
    (isEarlierYear ? formatCalendarDate(calendarDate) : formatDay(instant, timeZone))
  );
}

/** Formats as "Today, 2:15 PM MST". */
export function formatDayAndTime(instant: Date, timeZone: string, now: Date): string {
  return `${formatRelativeDay(instant, timeZone, now)}, ${formatZonedTime(instant, timeZone)}`;
}

/** Formats `YYYY-MM-DD` as "Jan 2, 2027" in every device time zone. */
export function formatCalendarDate(
  calendarDate: string,
  month: 'short' | 'long' = 'short',
): string {
  return formatInstant(new Date(`${calendarDate}T12:00:00Z`), {
    timeZone: 'UTC',
    year: 'numeric',
    month,
    day: 'numeric',
  });
}
