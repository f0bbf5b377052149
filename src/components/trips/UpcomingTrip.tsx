import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/trips/useServerNow';
import { useActivityLabel } from '../../hooks/useActivities';
import { formatGroupSize, getTripStart } from '../../lib/tripFormat';
import type { Trip } from '../../lib/trips';
import { radii } from '../../styles/tokens';
import { formatDayAndTime, formatZonedTime } from '../../utils/dateFormat';
import { formatDuration, MINUTE_MS } from '../../utils/duration';
import { formatHourlyRate } from '../../utils/money';
import { getActivityIcon } from '../common/activityIcons';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenBody } from '../common/ScreenBody';
import { ScreenFooter } from '../common/ScreenFooter';
import { Column } from '../common/Stack';
import { MapCanvas } from '../map/MapCanvas';
import { CancelTripButton } from './CancelTripButton';
import { DestinationMarker } from './live/DestinationMarker';
import { PaymentBlockedNotice } from './PaymentBlockedNotice';
import { TripActions } from './TripActions';

export function UpcomingTrip({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const getActivityLabel = useActivityLabel();
  const now = useServerNow(MINUTE_MS);
  const { place, requestedGuide, referralCode, maxRateCents, notes } = trip;
  const start = getTripStart(trip);
  const matchingTime = formatZonedTime(new Date(trip.matchingStartsAt ?? start), place.timeZone);
  return (
    <Screen title="Upcoming trip">
      <ScreenBody>
        <PaymentBlockedNotice />
        <MapCanvas
          isInteractive={false}
          initialCamera={{ center: place, zoom: 11 }}
          style={styles.map}
        >
          <DestinationMarker place={place} />
        </MapCanvas>
        <Column>
          <AppText role="heading" variant="heading">
            {formatDayAndTime(start, place.timeZone, now)}
          </AppText>
          <AppText variant="detail" color="textMuted">
            Starts in {formatDuration(Math.max(0, start.getTime() - now.getTime()))}
          </AppText>
        </Column>
        <Notice
          tone="info"
          icon="account-search-outline"
          title={`Matching starts at ${matchingTime}`}
          message="Cancelling is free until a guide accepts. After that, a fee applies."
        />
        <TripActions trip={trip} />
        <RowCard>
          <ListRow
            icon="map-marker-outline"
            label={place.name}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
          <ListRow
            icon={getActivityIcon(trip.activity)}
            label={getActivityLabel(trip.activity)}
            value={formatGroupSize(trip.groupSize)}
          />
          <ListRow
            icon="heart-outline"
            label="Your guide"
            value={requestedGuide?.name ?? 'Any guide'}
          />
          {referralCode !== null && (
            <ListRow icon="ticket-outline" label="Referral code" value={referralCode} />
          )}
          {maxRateCents !== null && (
            <ListRow
              icon="medal-outline"
              label="Higher tiers"
              value={`Up to ${formatHourlyRate(maxRateCents)}`}
            />
          )}
          {notes !== null && (
            <ListRow icon="note-text-outline" label="Notes for your guide" description={notes} />
          )}
        </RowCard>
      </ScreenBody>
      <ScreenFooter>
        <CancelTripButton trip={trip} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 150, borderRadius: radii.card } });
