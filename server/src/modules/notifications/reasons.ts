import { isTerminalStatus } from '../trips/status.js';
import type { TripRow } from '../trips/tables.js';

export type NotificationReason =
  | 'accepted'
  | 'arrived'
  | 'in_progress'
  | 'completed'
  | 'no_match'
  | 'guide_withdrew'
  | 'arrival_expired'
  | 'start_time_passed'
  | 'payment_blocked'
  | 'charge_changed';

/** Returns why a change to a trip notifies the explorer, or null when it does not. */
export function selectNotificationReason(
  previousTrip: TripRow,
  { status, cancelReason, hasGuideWithdrawn }: TripRow,
): NotificationReason | null {
  if (status === previousTrip.status) {
    return isTerminalStatus(status) ? 'charge_changed' : null;
  }
  switch (status) {
    case 'scheduled':
    case 'requested':
    case 'guide_en_route':
      return null;
    case 'matching':
      return hasGuideWithdrawn ? 'guide_withdrew' : null;
    case 'cancelled':
      return cancelReason === 'explorer' || cancelReason === 'account_deleted'
        ? null
        : cancelReason;
    default:
      return status;
  }
}
