import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/trips/useServerNow';
import { useActivityLabel } from '../../hooks/useActivities';
import { getRepeatParams } from '../../lib/tripDraft';
import { formatGroupSize, getTripStart } from '../../lib/tripFormat';
import type { Trip } from '../../lib/trips';
import { getStatusLabel, isTripEnded } from '../../lib/tripStatus';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { formatDayAndTime } from '../../utils/dateFormat';
import { MINUTE_MS } from '../../utils/duration';
import { formatCents } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { PlaceThumbnail } from '../places/PlaceThumbnail';

function StatusBadge({ trip }: { trip: Trip }): ReactElement {
  if (trip.chargeStatus === 'failed') {
    return <Badge tone="danger" label="Payment failed" />;
  }
  const endedTone = trip.status === 'completed' ? 'success' : 'neutral';
  return <Badge tone={isTripEnded(trip) ? endedTone : 'info'} label={getStatusLabel(trip)} />;
}

function OutcomeRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const amountCents = trip.fareCents ?? trip.cancelFeeCents ?? 0;
  return (
    <Row gap="sm" style={styles.outcome}>
      <Row isFlexible isWrapping gap="sm" style={styles.facts}>
        <StatusBadge trip={trip} />
        {amountCents > 0 && <AppText variant="detailStrong">{formatCents(amountCents)}</AppText>}
      </Row>
      {!trip.place.isRemoved && (
        <Touchable
          accessibilityHint={`Requests another trip at ${trip.place.name}`}
          onPress={() => navigation.navigate('RequestTrip', getRepeatParams(trip))}
          style={styles.link}
        >
          <AppText variant="detailStrong" color="secondary" align="right">
            Request again
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

function TripCardView({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const getActivityLabel = useActivityLabel();
  const now = useServerNow(MINUTE_MS);
  const { place, guide } = trip;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
        <Row gap="md" style={styles.summary}>
          <PlaceThumbnail place={place} size={64} />
          <Column isFlexible align="flex-start" style={styles.texts}>
            {!isTripEnded(trip) && <StatusBadge trip={trip} />}
            <AppText variant="bodyStrong" numberOfLines={2}>
              {place.name}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {formatDayAndTime(getTripStart(trip), place.timeZone, now)}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {joinDetails([
                getActivityLabel(trip.activity),
                guide?.name ?? formatGroupSize(trip.groupSize),
              ])}
            </AppText>
          </Column>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </Touchable>
      {isTripEnded(trip) && (
        <>
          <Divider />
          <OutcomeRow trip={trip} />
        </>
      )}
    </Card>
  );
}

export const TripCard = memo(TripCardView);

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md, paddingVertical: 0, paddingHorizontal: spacing.md },
  summary: { paddingVertical: spacing.md },
  texts: { gap: 1 },
  outcome: { minHeight: TOUCH_TARGET_SIZE },
  facts: { paddingVertical: spacing.sm },
  link: { maxWidth: '45%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
