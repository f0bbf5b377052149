import { iso1A2Code } from '@rapideditor/country-coder';

/** True for the states, DC, the territories and their coastal waters. */
export function isInUnitedStates({ lat, lon }: { lat: number; lon: number }): boolean {
  return iso1A2Code([lon, lat]) === 'US';
}
