import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useActiveTrip } from '../../../hooks/trips/useActiveTrip';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import { OFFLINE_REQUEST_MESSAGE } from '../../../lib/tripFormat';
import { Button } from '../../common/Button';
import { ErrorNotice } from '../../common/ErrorNotice';
import { Notice } from '../../common/Notice';

interface RequestButtonProps {
  label: string;
  isPending: boolean;
  error: Error | null;
  isScheduled?: boolean;
  disabledReason?: string | null;
  onPress(): void;
}

/** Submits a trip request, or says what prevents one and leads to the card if that is the cause. */
export function RequestButton({
  label,
  isPending,
  error,
  isScheduled,
  disabledReason,
  onPress,
}: RequestButtonProps): ReactElement {
  const navigation = useNavigation();
  const { cardLast4, isPaymentBlocked } = useUser();
  const isOnline = useIsOnline();
  const activeTrip = useActiveTrip();

  function getDisabledReason(): string | null | undefined {
    if (!isOnline) {
      return OFFLINE_REQUEST_MESSAGE;
    }
    if (activeTrip && !isScheduled) {
      return 'You already have a trip under way. You can still schedule one for later.';
    }
    return disabledReason;
  }

  if (isPaymentBlocked) {
    return (
      <>
        <Notice
          tone="danger"
          message="Your last payment didn’t go through. Update your card to request a guide."
        />
        <Button label="Update card" onPress={() => navigation.navigate('AddCard')} />
      </>
    );
  }
  if (!cardLast4) {
    return (
      <Button
        label="Add a card to request"
        icon="credit-card-outline"
        onPress={() => navigation.navigate('AddCard')}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} onRetry={isOnline ? onPress : undefined} />
      <Button
        label={label}
        isLoading={isPending}
        disabledReason={isPending ? null : getDisabledReason()}
        onPress={onPress}
      />
    </>
  );
}
