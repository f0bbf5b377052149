import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FeedbackForm } from '../../../hooks/trips/useFeedbackForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Trip } from '../../../lib/trips';
import { formatCents } from '../../../utils/money';
import { Button } from '../../common/Button';
import { ErrorNotice } from '../../common/ErrorNotice';
import { ScreenFooter } from '../../common/ScreenFooter';

function getSubmitLabel({ hasNewRating, hasNewTip, tipCents }: FeedbackForm): string {
  if (!hasNewTip) {
    return 'Submit rating';
  }
  const action = hasNewRating ? 'Submit and tip' : 'Tip';
  return tipCents === null ? action : `${action} ${formatCents(tipCents)}`;
}

interface SummaryFooterProps {
  trip: Trip;
  feedbackForm: FeedbackForm;
}

/** Submits the chosen rating and tip. With neither chosen, it closes the summary. */
export function SummaryFooter({ trip, feedbackForm }: SummaryFooterProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { canRate, hasNewRating, hasNewTip, isPending, error, submitForm } = feedbackForm;
  if (hasNewRating || hasNewTip) {
    return (
      <ScreenFooter>
        <ErrorNotice error={error} onRetry={submitForm} />
        <Button
          label={getSubmitLabel(feedbackForm)}
          isLoading={isPending}
          disabledReason={isOnline ? null : 'You’re offline. Ratings and tips need a signal.'}
          onPress={submitForm}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label="Done"
        variant={canRate || trip.chargeStatus === 'failed' ? 'outline' : 'primary'}
        onPress={navigation.goBack}
      />
    </ScreenFooter>
  );
}
