import type { ReactElement } from 'react';
import { useEndTrip } from '../../../hooks/trips/useTripMutations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Trip } from '../../../lib/trips';
import { formatCents } from '../../../utils/money';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';

export function EndTripButton({ trip }: { trip: Trip }): ReactElement {
  const isOnline = useIsOnline();
  const { mutate, openSheet, sheetProps } = useEndTrip(trip.id);
  const fare = trip.runningFare && ` It’s ${formatCents(trip.runningFare.fareCents)} so far.`;
  return (
    <>
      <Button label="End trip" variant="outline" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title="End this trip?"
        message={`This stops the clock and charges the fare to your card.${fare ?? ''}`}
        confirmLabel="End trip and pay"
        dismissLabel="Keep going"
        disabledReason={isOnline ? null : 'You’re offline. Your guide can also end the trip.'}
        onConfirm={mutate}
      />
    </>
  );
}
