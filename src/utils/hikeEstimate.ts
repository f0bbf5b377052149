export const PACE_MPH = { slow: 2, normal: 2.5, fast: 3 } as const;

export type Pace = keyof typeof PACE_MPH;

const CLIMB_FT_PER_HOUR = 2000;

interface HikeInput {
  trailMiles: number;
  elevationGainFt: number | null;
  pace: Pace;
}

export function estimateHikeMinutes({ trailMiles, elevationGainFt, pace }: HikeInput): number {
  const hours = trailMiles / PACE_MPH[pace] + (elevationGainFt ?? 0) / CLIMB_FT_PER_HOUR;
  return Math.round(hours * 60);
}

export const MAX_TYPED_MILES = 50;

/** Reads "6.5", "6,5" or "6.5 mi". Returns null for other text and for an implausible day hike. */
export function parseMiles(text: string): number | null {
  const [, digits] = /^(\d*[.,]?\d{0,2})\s*(mi|miles?)?$/i.exec(text.trim()) ?? [];
  const miles = Number(digits?.replace(',', '.'));
  return miles >= 0.1 && miles <= MAX_TYPED_MILES ? miles : null;
}
