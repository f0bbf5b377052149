import { useState, type ReactElement } from 'react';
import { useTripEstimate } from '../../../hooks/trips/useTripEstimate';
import { getMatchCriteria, suggestMaxRateCents } from '../../../lib/tripDraft';
import type { Trip } from '../../../lib/trips';
import { AppText } from '../../common/AppText';
import { RowCard } from '../../common/Card';
import { EstimateSummary } from '../request/EstimateSummary';
import { MaxRateRow } from '../request/MaxRateRow';
import { RequestButton } from '../request/RequestButton';

interface WidenTierFormProps {
  trip: Trip;
  isPending: boolean;
  error: Error | null;
  onSubmit(maxRateCents: number): void;
}

export function WidenTierForm({ trip, onSubmit, ...submission }: WidenTierFormProps): ReactElement {
  const [chosenRateCents, setChosenRateCents] = useState<number>();
  const originalEstimate = useTripEstimate(getMatchCriteria(trip.placeId, trip)).data;
  const maxRateCents =
    chosenRateCents ??
    suggestMaxRateCents([trip.maxRateCents, originalEstimate?.higherTierMinRateCents]);
  const estimateQuery = useTripEstimate(getMatchCriteria(trip.placeId, { ...trip, maxRateCents }));
  return (
    <>
      <AppText color="textMuted">
        Guides above your tier can cost more. Set the most you’d pay for an hour.
      </AppText>
      <RowCard>
        <MaxRateRow rateCents={maxRateCents} onChange={setChosenRateCents} />
      </RowCard>
      <EstimateSummary query={estimateQuery} groupSize={trip.groupSize} />
      <RequestButton label="Search again" {...submission} onPress={() => onSubmit(maxRateCents)} />
    </>
  );
}
