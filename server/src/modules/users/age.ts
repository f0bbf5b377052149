export const MINIMUM_AGE_YEARS = 18;

/** Compares calendar dates in `timeZone`. A February 29 birthday falls on March 1 in other years. */
export function isAdult(birthDate: string, now: Date, timeZone: string): boolean {
  // The Swedish locale formats a date as YYYY-MM-DD.
  const today = now.toLocaleDateString('sv-SE', { timeZone });
  const latestBirthYear = Number(today.slice(0, 4)) - MINIMUM_AGE_YEARS;
  return birthDate <= `${latestBirthYear}${today.slice(4)}`;
}
