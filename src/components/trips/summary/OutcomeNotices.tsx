import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Trip } from '../../../lib/trips';
import { SECOND_MS } from '../../../utils/duration';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';

/** Most charges succeed sooner, and a notice that vanishes at once would shift the stars. */
const SLOW_CHARGE_THRESHOLD_MS = 2 * SECOND_MS;

const CANCEL_EXPLANATIONS: Record<NonNullable<Trip['cancelReason']>, string> = {
  explorer: 'You cancelled this trip.',
  arrival_expired: 'The trip didn’t start within an hour of your guide’s arrival.',
  start_time_passed: 'Its start time passed before we could look for a guide.',
  payment_blocked: 'An earlier payment hadn’t gone through when this trip was due.',
  account_deleted: 'The account was deleted.',
};

export function CancellationNotice({ trip }: { trip: Trip }): ReactElement | null {
  return (
    trip.cancelReason && (
      <Notice
        tone={trip.cancelReason === 'explorer' ? 'info' : 'warning'}
        icon="calendar-remove-outline"
        title="Trip cancelled"
        message={CANCEL_EXPLANATIONS[trip.cancelReason]}
      />
    )
  );
}

export function ChargeNotice({ trip }: { trip: Trip }): ReactElement | null {
  const navigation = useNavigation();
  const chargeAgeMs =
    Date.parse(trip.serverTime) - Date.parse(trip.endedAt ?? trip.cancelledAt ?? trip.serverTime);
  if (trip.chargeStatus === 'pending' && chargeAgeMs > SLOW_CHARGE_THRESHOLD_MS) {
    return (
      <Notice
        tone="info"
        message="We’re confirming your payment. You can leave this screen, and you won’t be charged twice."
      />
    );
  }
  if (trip.chargeStatus !== 'failed') {
    return null;
  }
  return (
    <>
      <Notice
        tone="danger"
        title={trip.declineMessage ?? 'Your card was declined.'}
        message="Update your card and we’ll try again right away. Until then you can’t request trips."
      />
      <Button
        label="Update card"
        icon="credit-card-outline"
        onPress={() => navigation.navigate('AddCard')}
      />
    </>
  );
}
