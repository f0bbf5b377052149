import type { Generated, GeneratedAlways, Insertable, Selectable } from 'kysely';

import type { CancelReason, TripStatus } from './status.js';

/** The columns that change after the request, other than `status` and `version`. */
interface TripProgressColumns {
  matchingExpiresAt: Date | null;
  /** The offers made since matching last started. */
  offerCount: Generated<number>;
  /** Null while no offer is pending. */
  offerExpiresAt: Date | null;
  /** `offerCount` plus the eligible guides who have had no offer yet. */
  eligibleGuideCount: Generated<number>;
  /** When to look for new candidates. Set while matching without a pending offer. */
  nextRetryAt: Date | null;
  /** When the worker next processes the trip. Null in a status without a deadline. */
  nextDeadlineAt: Date | null;

  guideId: string | null;
  /** The guide's rate on acceptance. */
  hourlyRateCents: number | null;
  hasGuideWithdrawn: Generated<boolean>;
  fareCents: number | null;
  cancelFeeCents: number | null;
  cancelReason: CancelReason | null;

  acceptedAt: Date | null;
  departedAt: Date | null;
  arrivedAt: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
  cancelledAt: Date | null;
}

export interface TripTable extends TripProgressColumns {
  id: Generated<string>;
  clientId: string;
  userId: string;
  version: Generated<number>;
  status: TripStatus;

  placeId: number;
  placeLat: number;
  placeLon: number;
  /** The same position as a geography, in a text form that PostGIS parses. */
  placeLocation: GeneratedAlways<string>;
  activity: string;
  groupSize: number;
  scheduledFor: Date | null;
  referralCode: string | null;
  /** The owner of `referralCode` when the trip was created. */
  referralGuideId: string | null;
  requestedGuideId: string | null;
  acceptHigherTier: Generated<boolean>;
  /** Set exactly when `acceptHigherTier` is true. */
  maxRateCents: number | null;
  notes: string | null;

  createdAt: Date;
  /** `scheduledFor`, or `createdAt` for a Now trip. */
  plannedStartAt: GeneratedAlways<Date>;
}

export type NewTrip = Insertable<TripTable>;
export type TripProgress = Selectable<TripProgressColumns>;
export type TripRow = Selectable<TripTable>;

export interface TripTables {
  trips: TripTable;
}
