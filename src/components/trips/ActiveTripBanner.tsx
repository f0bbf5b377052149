export function ActiveTripBanner(): null {
  return null;
}
