import { getTimes } from 'suncalc';
import type { Coordinates } from './coordinates';
import { fromWallClockTime, toCalendarDate } from './timeZone';

interface SunInput extends Coordinates {
  timeZone: string;
  startAt: Date;
}

export type Sunset = Date | 'polar_day' | 'polar_night';

export interface SolarDay {
  sunrise: Date | null;
  solarNoon: Date;
  /** The sunset after `solarNoon`. It can be past midnight. */
  sunset: Sunset;
}

/** Returns the solar day whose noon falls on the local date of `startAt`. */
export function getSolarDay({ lat, lon, timeZone, startAt }: SunInput): SolarDay {
  const localNoon = fromWallClockTime(`${toCalendarDate(startAt, timeZone)}T12:00`, timeZone);
  const { sunrise, solarNoon, sunset, alwaysDown } = getTimes(localNoon, lat, lon);
  return { sunrise, solarNoon, sunset: sunset ?? (alwaysDown ? 'polar_night' : 'polar_day') };
}
