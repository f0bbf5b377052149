import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTripCreation } from '../../../hooks/trips/useTripCreation';
import { useUser } from '../../../hooks/useUser';
import { getMatchCriteria } from '../../../lib/tripDraft';
import type { Trip } from '../../../lib/trips';
import { HIGHEST_TIER } from '../../../utils/tier';
import { Button } from '../../common/Button';
import { RowCard } from '../../common/Card';
import { ModalSheet } from '../../common/ModalSheet';
import { ChatHistoryRow } from '../ChatHistoryRow';
import { RequestButton } from '../request/RequestButton';
import { PanelHeader } from './PanelHeader';
import { RequestRow } from './RequestRow';
import { WidenTierForm } from './WidenTierForm';

export function NoMatchPanel({ trip }: { trip: Trip }): ReactElement {
  const { tier } = useUser();
  const [isWidening, setIsWidening] = useState(false);
  const { sendRequest, isCreated } = useTripCreation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (maxRateCents: number | null) =>
      sendRequest({
        ...getMatchCriteria(trip.placeId, { ...trip, maxRateCents }),
        notes: trip.notes,
      }),
  });
  const submission = { isPending: isPending || isCreated, error };
  return (
    <>
      <PanelHeader trip={trip}>
        Nobody within {trip.searchRadiusMi} miles could take this trip, and you weren’t charged.
        Retry asks again for right now.
      </PanelHeader>
      <RowCard>
        <RequestRow trip={trip} />
        <ChatHistoryRow tripId={trip.id} />
      </RowCard>
      <RequestButton label="Retry" {...submission} onPress={() => mutate(trip.maxRateCents)} />
      {tier < HIGHEST_TIER && (
        <Button label="Widen tier" variant="outline" onPress={() => setIsWidening(true)} />
      )}
      <ModalSheet
        isVisible={isWidening && !isCreated}
        title="Include higher tiers"
        onClose={() => setIsWidening(false)}
      >
        <WidenTierForm trip={trip} {...submission} onSubmit={mutate} />
      </ModalSheet>
    </>
  );
}
