import { iso1A2Code } from '@rapideditor/country-coder';
import { find as findTimeZones } from 'geo-tz/all';

import type { Coordinates } from '../routing/distance.js';

const RIO_GRANDE_TIME_ZONES = ['America/Chicago', 'America/Denver'];

/**
 * True for the states, DC, the territories and their coastal waters. country-coder covers the
 * waters but cuts across the bends of the Rio Grande, which the time zone boundaries follow.
 */
export function isInUnitedStates({ lat, lon }: Coordinates): boolean {
  return (
    iso1A2Code([lon, lat]) === 'US' ||
    findTimeZones(lat, lon).some((timeZone) => RIO_GRANDE_TIME_ZONES.includes(timeZone))
  );
}
