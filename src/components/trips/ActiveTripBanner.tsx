import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useActiveTrip } from '../../hooks/trips/useActiveTrip';
import { useGuideProgress } from '../../hooks/trips/useGuideLocation';
import { useTrip } from '../../hooks/trips/useTrip';
import { formatLocationAge } from '../../lib/tripFormat';
import type { Trip } from '../../lib/trips';
import { getTripHeadline, isTripEnded } from '../../lib/tripStatus';
import { unfollowTrip, useActiveTripStore } from '../../stores/activeTripStore';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const TEXT_PROPS = { color: 'onSecondary', numberOfLines: 1, maxFontSizeMultiplier: 1.4 } as const;

function getSubtitle(trip: Trip): string {
  if (trip.chargeStatus === 'failed') {
    return 'Your payment didn’t go through';
  }
  return trip.status === 'completed' ? 'See your fare and rate your guide' : trip.place.name;
}

function LiveSubtitle({ trip }: { trip: Trip }): string {
  const progress = useGuideProgress(trip);
  return progress?.isDelayed ? formatLocationAge(progress.ageMs) : getSubtitle(trip);
}

function EtaLabel({ trip }: { trip: Trip }): ReactElement | null {
  const progress = useGuideProgress(trip);
  return progress && !progress.isDelayed ? (
    <AppText variant="bodyStrong" {...TEXT_PROPS}>
      {formatDuration(progress.etaMs)}
    </AppText>
  ) : null;
}

function TripBanner({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  // The tabs stay mounted under other screens, where following the guide would waste renders.
  const isVisible = useIsFocused();
  const headline = getTripHeadline(trip);
  return (
    <Row style={styles.banner}>
      <Touchable
        aria-label={`Open trip: ${joinDetails([headline, getSubtitle(trip)])}`}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        style={styles.content}
      >
        {trip.guide ? (
          <Avatar name={trip.guide.name} photoUrl={trip.guide.photoUrl} size={36} />
        ) : (
          <View style={styles.iconCircle}>
            <Icon name="radar" color="secondary" />
          </View>
        )}
        <Column isFlexible>
          <AppText variant="detailStrong" {...TEXT_PROPS}>
            {headline}
          </AppText>
          <AppText variant="caption" {...TEXT_PROPS}>
            {isVisible ? <LiveSubtitle trip={trip} /> : getSubtitle(trip)}
          </AppText>
        </Column>
        {isVisible && <EtaLabel trip={trip} />}
        {!isTripEnded(trip) && <Icon name="chevron-up" color="onSecondary" />}
      </Touchable>
      {isTripEnded(trip) && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color="onSecondary"
          onPress={() => unfollowTrip(trip.id)}
        />
      )}
    </Row>
  );
}

function EndedTripBanner({ tripId }: { tripId: string }): ReactElement | null {
  const trip = useTrip(tripId).data;
  return trip && isTripEnded(trip) ? <TripBanner trip={trip} /> : null;
}

/** Shows the active trip, and then its outcome until the explorer opens or dismisses it. */
export function ActiveTripBanner(): ReactElement | null {
  const activeTrip = useActiveTrip();
  const followedTripId = useActiveTripStore((state) => state.followedTripId);
  if (activeTrip) {
    return <TripBanner trip={activeTrip} />;
  }
  return followedTripId ? <EndedTripBanner tripId={followedTripId} /> : null;
}

const useStyles = createStyleHook((colors) => ({
  banner: { backgroundColor: colors.secondary },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  iconCircle: { padding: 7, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
}));
