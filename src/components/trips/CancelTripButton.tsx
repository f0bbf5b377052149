import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServerNow } from '../../hooks/trips/useServerNow';
import { useCancelTrip } from '../../hooks/trips/useTripMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../lib/apiErrors';
import type { Trip } from '../../lib/trips';
import { formatTimer } from '../../utils/duration';
import { formatCents } from '../../utils/money';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface CancelTripButtonProps {
  trip: Trip;
  /** Omits the terms from the label, for a layout that states them beside the button. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function formatTerms(lateFeeCents: number, remainingFreeMs: number): string {
  if (lateFeeCents === 0) {
    return 'free';
  }
  return remainingFreeMs >= 0
    ? `free for ${formatTimer(remainingFreeMs)}`
    : `${formatCents(lateFeeCents)} fee`;
}

export function CancelTripButton({ trip, isCompact, style }: CancelTripButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const remainingFreeMs = Date.parse(trip.freeCancelEndsAt) - useServerNow().getTime();
  const { mutate, openSheet, sheetProps } = useCancelTrip(trip.id);
  // Fixed when the sheet opens, so that the fee cannot appear just as the explorer confirms.
  const [shownFeeCents, setShownFeeCents] = useState(0);
  const fee = formatCents(shownFeeCents);

  function showCurrentFee(): void {
    setShownFeeCents(remainingFreeMs >= 0 ? 0 : trip.lateCancelFeeCents);
    openSheet();
  }

  function showChangedFee(refusal: Error): void {
    if (hasErrorCode(refusal, 'cancel_fee_changed')) {
      setShownFeeCents(Number(refusal.problem.cancelFeeCents));
    }
  }

  return (
    <>
      <Button
        label={
          isCompact
            ? 'Cancel'
            : `Cancel trip · ${formatTerms(trip.lateCancelFeeCents, remainingFreeMs)}`
        }
        variant={trip.guide ? 'text' : 'outline'}
        onPress={showCurrentFee}
        style={style}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title="Cancel this trip?"
        message={
          shownFeeCents === 0
            ? 'You won’t be charged.'
            : `A guide has accepted and it’s been over 5 minutes since your request, so a ${fee} fee applies.`
        }
        confirmLabel={shownFeeCents === 0 ? 'Cancel for free' : `Cancel and pay ${fee}`}
        dismissLabel="Keep my trip"
        disabledReason={isOnline ? null : 'You’re offline. Cancelling needs a signal.'}
        onConfirm={() => mutate(shownFeeCents, { onError: showChangedFee })}
      />
    </>
  );
}
