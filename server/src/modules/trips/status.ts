export const TRIP_STATUSES = [
  'scheduled',
  'requested',
  'matching',
  'accepted',
  'guide_en_route',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'no_match',
] as const;

export type TripStatus = (typeof TRIP_STATUSES)[number];

/** Statuses in which a guide holds the trip and can take no other. */
export const ASSIGNED_STATUSES: readonly TripStatus[] = [
  'accepted',
  'guide_en_route',
  'arrived',
  'in_progress',
];

export const ACTIVE_STATUSES: readonly TripStatus[] = [
  'requested',
  'matching',
  ...ASSIGNED_STATUSES,
];

export const TERMINAL_STATUSES: readonly TripStatus[] = ['completed', 'cancelled', 'no_match'];

export function isTerminalStatus(status: TripStatus): boolean {
  return TERMINAL_STATUSES.includes(status);
}

export const CANCEL_REASONS = [
  'explorer',
  'arrival_expired',
  'start_time_passed',
  'payment_blocked',
  'account_deleted',
] as const;

export type CancelReason = (typeof CANCEL_REASONS)[number];
