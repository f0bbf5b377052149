import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { addTip, rateTrip, type Trip } from '../../lib/trips';
import { MINUTE_MS } from '../../utils/duration';
import { parseTipCents } from '../../utils/tipAmount';
import { useApi } from '../useApi';
import { useServerForm, type ServerForm } from '../useServerForm';
import { buildTripQueryKey, storeTrip } from './tripCache';
import { useServerNow } from './useServerNow';

export interface Feedback {
  /** 0 until a star is chosen. */
  stars: number;
  comment: string;
  /** A preset's amount in cents, the typed amount, or no tip. */
  tipChoice: number | 'custom' | null;
  customTip: string;
}

export interface FeedbackForm extends ServerForm<Feedback> {
  feedback: Feedback;
  canRate: boolean;
  canTip: boolean;
  /** What submitting would send. */
  hasNewRating: boolean;
  hasNewTip: boolean;
  tipCents: number | null;
}

const EMPTY_FEEDBACK: Feedback = { stars: 0, comment: '', tipChoice: null, customTip: '' };

function getTipCents({ tipChoice, customTip }: Feedback): number | null {
  return tipChoice === 'custom' ? parseTipCents(customTip) : tipChoice;
}

/** Sends the rating before the tip, so that a failed tip does not lose it. */
export function useFeedbackForm(trip: Trip): FeedbackForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const now = useServerNow(MINUTE_MS);
  const tipClientIdRef = useRef<string>(null);
  // A retry after a lost response reuses the ID; an attempt after a decline needs a new one.
  useEffect(() => {
    if (trip.tipStatus === 'failed') {
      tipClientIdRef.current = null;
    }
  }, [trip.tipStatus, trip.version]);

  const canRate = trip.status === 'completed' && trip.rating === null;
  const isTipWindowOpen = trip.tipDeadlineAt !== null && now <= new Date(trip.tipDeadlineAt);
  const canTip = isTipWindowOpen && (trip.tipStatus === 'none' || trip.tipStatus === 'failed');

  async function sendValues(values: Feedback): Promise<void> {
    const { stars, comment } = values;
    if (canRate && stars > 0) {
      const rating = await rateTrip(api, { tripId: trip.id, stars, comment });
      queryClient.setQueryData<Trip>(
        buildTripQueryKey(trip.id),
        (cachedTrip) => cachedTrip && { ...cachedTrip, rating },
      );
    }
    const amountCents = getTipCents(values);
    if (canTip && amountCents !== null) {
      tipClientIdRef.current ??= createUuid();
      const tip = { clientId: tipClientIdRef.current, amountCents };
      storeTrip(queryClient, await addTip(api, trip.id, tip));
    }
  }

  const serverForm = useServerForm({ defaultValues: EMPTY_FEEDBACK, sendValues });
  const feedback = useWatch({ control: serverForm.form.control, compute: (values) => values });
  return {
    ...serverForm,
    feedback,
    canRate,
    canTip,
    hasNewRating: canRate && feedback.stars > 0,
    hasNewTip: canTip && feedback.tipChoice !== null,
    tipCents: getTipCents(feedback),
  };
}
