import type { UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import {
  createTripDraft,
  getMatchCriteria,
  type TripDraft,
  type TripDraftParams,
} from '../../lib/tripDraft';
import type { Place } from '../../lib/places';
import type { TripEstimate } from '../../lib/trips';
import { getServerNow } from '../../stores/serverClockStore';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useTripCreation } from './useTripCreation';
import { useTripEstimate } from './useTripEstimate';

const REFERRAL_DEBOUNCE_MS = 500;

export type ReferralStatus = 'unchecked' | 'found' | 'notFound';

export interface TripRequestForm extends ServerForm<TripDraft> {
  draft: TripDraft;
  estimateQuery: UseQueryResult<TripEstimate>;
  referralStatus: ReferralStatus;
  isCreated: boolean;
}

export function useTripRequestForm(place: Place, params: TripDraftParams): TripRequestForm {
  const { sendRequest, isCreated } = useTripCreation();
  const serverForm = useServerForm({
    defaultValues: createTripDraft(place, params, getServerNow()),
    sendValues: (values: TripDraft) =>
      sendRequest({
        ...getMatchCriteria(place.id, values),
        scheduledFor: values.scheduledFor,
        notes: values.notes,
      }),
  });
  const draft = useWatch({ control: serverForm.form.control, compute: (values) => values });

  const [checkedCode] = useDebounce(draft.referralCode.trim(), REFERRAL_DEBOUNCE_MS);
  const estimateQuery = useTripEstimate({
    ...getMatchCriteria(place.id, { ...draft, referralCode: checkedCode }),
    durationMinutes: draft.durationMinutes,
  });

  function getReferralStatus(): ReferralStatus {
    const isCodeCurrent = checkedCode !== '' && checkedCode === draft.referralCode.trim();
    if (!isCodeCurrent || !estimateQuery.data || estimateQuery.isPlaceholderData) {
      return 'unchecked';
    }
    return estimateQuery.data.referralGuide ? 'found' : 'notFound';
  }

  return { ...serverForm, draft, estimateQuery, referralStatus: getReferralStatus(), isCreated };
}
