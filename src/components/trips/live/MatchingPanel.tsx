import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../../hooks/trips/useServerNow';
import type { Trip } from '../../../lib/trips';
import { useServices } from '../../../services/appServices';
import { formatTimer, MINUTE_MS, SECOND_MS } from '../../../utils/duration';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Stack';
import { CancelTripButton } from '../CancelTripButton';
import { PanelHeader } from './PanelHeader';
import { RequestRow } from './RequestRow';
import { SearchSpinner } from './SearchSpinner';

function OfferRow({ trip, now }: { trip: Trip; now: Date }): ReactElement {
  const { offerIndex, offerExpiresAt, eligibleGuideCount, matchingExpiresAt } = trip;
  const getRemainingMs = (instant: string): number =>
    Math.max(0, Date.parse(instant) - now.getTime());
  if (offerExpiresAt) {
    return (
      <ListRow
        icon="send-outline"
        label={`Asking guide ${offerIndex} of ${eligibleGuideCount}`}
        value={`${Math.round(getRemainingMs(offerExpiresAt) / SECOND_MS)} s left`}
      />
    );
  }
  const remainingTime = formatTimer(matchingExpiresAt ? getRemainingMs(matchingExpiresAt) : 0);
  return (
    <ListRow
      icon="account-search-outline"
      label={eligibleGuideCount === 0 ? 'No guides qualify right now' : 'Waiting for another guide'}
      description={`We’ll keep looking for ${remainingTime}.`}
    />
  );
}

export function MatchingPanel({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { pushGateway } = useServices();
  const now = useServerNow();
  const elapsedMs = now.getTime() - Date.parse(trip.matchingStartsAt ?? trip.createdAt);
  const isFeeImminent =
    !trip.hasGuideWithdrawn && Date.parse(trip.freeCancelEndsAt) - now.getTime() < MINUTE_MS;
  return (
    <>
      <PanelHeader trip={trip} leading={<SearchSpinner />}>
        Searching within {trip.searchRadiusMi} miles · {formatTimer(elapsedMs)}
      </PanelHeader>
      {trip.hasGuideWithdrawn && (
        <Notice tone="warning" message="Your guide had to withdraw, so we’re finding another." />
      )}
      <RowCard>
        <OfferRow trip={trip} now={now} />
        <RequestRow trip={trip} />
      </RowCard>
      <Row gap="sm" align="flex-start">
        <Button
          label="Chat"
          icon="message-text-outline"
          variant="outline"
          onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
          style={styles.button}
        />
        <CancelTripButton trip={trip} isCompact style={styles.button} />
      </Row>
      <AppText variant="detail" color="textMuted" align="center">
        Cancelling is free while we search.
        {isFeeImminent && ' A fee applies once a guide accepts.'}
        {!pushGateway && ' Keep the app open to see your match.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
