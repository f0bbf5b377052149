import type { Generated, GeneratedAlways } from 'kysely';

export const BACKGROUND_CHECK_RESULTS = ['pending', 'passed', 'failed'] as const;

/** The table also has `location`, a geography generated from `lat` and `lon` for use in SQL. */
interface GuideTable {
  /** The partner's identifier. */
  id: string;
  name: string;
  bio: string;
  photoUrl: string | null;
  tier: number;
  activities: string[];
  backgroundCheck: (typeof BACKGROUND_CHECK_RESULTS)[number];
  /** Trimmed and uppercased. */
  referralCode: string;
  baseRateCents: number;
  isAvailable: boolean;
  /** True from acceptance until the trip ends or the guide withdraws. A trigger on `trips` sets it. */
  isOnTrip: GeneratedAlways<boolean>;
  /** The unrounded mean, or 0 without ratings. */
  rating: Generated<number>;
  ratingCount: Generated<number>;
  lat: number | null;
  lon: number | null;
  locatedAt: Date | null;
}

interface FavoriteTable {
  userId: string;
  guideId: string;
  createdAt: Date;
}

export interface GuideTables {
  guides: GuideTable;
  favorites: FavoriteTable;
}
