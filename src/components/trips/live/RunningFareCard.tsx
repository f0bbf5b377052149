import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../../hooks/trips/useServerNow';
import { useTripPolling } from '../../../hooks/trips/useTrip';
import { getTripStart } from '../../../lib/tripFormat';
import type { Trip } from '../../../lib/trips';
import { spacing } from '../../../styles/tokens';
import { formatZonedTime } from '../../../utils/dateFormat';
import { formatTimer, SECOND_MS } from '../../../utils/duration';
import { formatCents } from '../../../utils/money';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Stack';

/** After this long without the next quarter hour's fare, the label says that the fare is old. */
const FARE_REFRESH_TOLERANCE_MS = 15 * SECOND_MS;

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible style={styles.figure}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="figure" style={styles.value}>
        {value}
      </AppText>
    </Column>
  );
}

interface RunningFareCardProps {
  trip: Trip;
  runningFare: NonNullable<Trip['runningFare']>;
}

export function RunningFareCard({ trip, runningFare }: RunningFareCardProps): ReactElement {
  const nowMs = useServerNow().getTime();
  const nextStepAt = new Date(runningFare.nextStepAt);
  const overdueMs = nowMs - nextStepAt.getTime();
  useTripPolling(trip.id, overdueMs > 0);
  const fareLabel =
    overdueMs > FARE_REFRESH_TOLERANCE_MS
      ? `Fare as of ${formatZonedTime(nextStepAt, trip.place.timeZone)}`
      : 'Fare so far';
  return (
    <Card style={styles.card}>
      <Row gap="md" isWrapping>
        <Figure label="Elapsed time" value={formatTimer(nowMs - getTripStart(trip).getTime())} />
        <Figure label={fareLabel} value={formatCents(runningFare.fareCents)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  figure: { flexGrow: 1, minWidth: '40%' },
  value: { fontVariant: ['tabular-nums'] },
});
