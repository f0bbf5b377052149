import type { ReactElement } from 'react';
import { useFeedbackForm } from '../../../hooks/trips/useFeedbackForm';
import { useTripPolling } from '../../../hooks/trips/useTrip';
import type { Trip } from '../../../lib/trips';
import { AppText } from '../../common/AppText';
import { DiscardGuard } from '../../common/DiscardGuard';
import { Screen } from '../../common/Screen';
import { ScreenBody } from '../../common/ScreenBody';
import { SectionTitle } from '../../common/SectionTitle';
import { TripPhotoStrip } from '../../photos/TripPhotoStrip';
import { CancellationNotice, ChargeNotice } from './OutcomeNotices';
import { RatingSection } from './RatingSection';
import { Receipt } from './Receipt';
import { SummaryFooter } from './SummaryFooter';
import { TipSection } from './TipSection';
import { TripLinks } from './TripLinks';

/** The receipt of a completed or cancelled trip, with the rating and tip of a completed one. */
export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  useTripPolling(trip.id, trip.chargeStatus === 'pending' || trip.tipStatus === 'pending');
  const feedbackForm = useFeedbackForm(trip);
  const { form, feedback, canRate, canTip } = feedbackForm;
  const isCompleted = trip.status === 'completed';
  return (
    <Screen isFooterDocked title="Trip summary">
      <ScreenBody keyboardDismissMode="interactive">
        <CancellationNotice trip={trip} />
        <Receipt trip={trip} />
        <ChargeNotice trip={trip} />
        {isCompleted && trip.guide && (
          <RatingSection guide={trip.guide} rating={trip.rating} control={form.control} />
        )}
        {canTip && <TipSection trip={trip} control={form.control} />}
        {isCompleted && !canTip && trip.tipStatus === 'none' && (
          <AppText variant="detail" color="textMuted" align="center">
            Tipping closes 48 hours after a trip.
          </AppText>
        )}
        <TripPhotoStrip tripId={trip.id} />
        <SectionTitle>Trip details</SectionTitle>
        <TripLinks trip={trip} />
      </ScreenBody>
      <SummaryFooter trip={trip} feedbackForm={feedbackForm} />
      <DiscardGuard hasUnsavedInput={canRate && feedback.comment.trim() !== ''} />
    </Screen>
  );
}
