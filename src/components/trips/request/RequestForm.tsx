import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTripRequestForm } from '../../../hooks/trips/useTripRequestForm';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { hasErrorCode } from '../../../lib/apiErrors';
import type { TripDraftParams } from '../../../lib/tripDraft';
import type { Place } from '../../../lib/places';
import { DiscardGuard } from '../../common/DiscardGuard';
import { FormTextField } from '../../common/FormTextField';
import { ScreenBody } from '../../common/ScreenBody';
import { ScreenFooter } from '../../common/ScreenFooter';
import { ActivityField } from './ActivityField';
import { EstimateSummary } from './EstimateSummary';
import { GuidePreferences } from './GuidePreferences';
import { PlaceHeader } from './PlaceHeader';
import { RequestButton } from './RequestButton';
import { TimingField } from './TimingField';
import { TripSizeCard } from './TripSizeCard';

const LARGE_FONT_SCALE = 1.5;

interface RequestFormProps {
  place: Place;
  params: TripDraftParams;
}

export function RequestForm({ place, params }: RequestFormProps): ReactElement {
  const request = useTripRequestForm(place, params);
  const { form, draft, estimateQuery, isCreated } = request;
  const isScheduled = draft.scheduledFor !== null;
  const { fontScale } = useWindowDimensions();
  // With a keyboard or large text, an estimate in the footer would leave no room for the fields.
  const isEstimateInBody = useIsKeyboardVisible() || fontScale >= LARGE_FONT_SCALE;
  const estimate = <EstimateSummary query={estimateQuery} groupSize={draft.groupSize} />;

  function getDisabledReason(): string | null {
    // The second tap of a double tap on the previous screen's footer lands on this button.
    if (estimateQuery.isLoading) {
      return 'Checking guides and prices…';
    }
    if (hasErrorCode(estimateQuery.error, 'outside_service_area')) {
      return 'Guides can be requested only within the United States.';
    }
    return request.referralStatus === 'notFound' ? 'Correct or clear the referral code.' : null;
  }

  return (
    <>
      <ScreenBody keyboardDismissMode="interactive">
        <PlaceHeader place={place} />
        <ActivityField control={form.control} activityKeys={place.activities} />
        <TimingField
          control={form.control}
          timeZone={place.timeZone}
          suggestedStart={params.scheduledFor}
        />
        <TripSizeCard control={form.control} />
        <GuidePreferences request={request} suggestedGuideId={params.requestedGuideId} />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes for your guide"
          placeholder="Experience, gear, where to meet (optional)"
          multiline
        />
        {isEstimateInBody && estimate}
      </ScreenBody>
      <ScreenFooter>
        {!isEstimateInBody && estimate}
        <RequestButton
          label={isScheduled ? 'Schedule trip' : 'Request now'}
          isScheduled={isScheduled}
          isPending={request.isPending || isCreated}
          error={request.error}
          disabledReason={getDisabledReason()}
          onPress={request.submitForm}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedInput={draft.notes.trim() !== '' && !isCreated} />
    </>
  );
}
