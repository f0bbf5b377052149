import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Trip } from '../../lib/trips';
import { isTripEnded } from '../../lib/tripStatus';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { PlaceThumbnail } from '../places/PlaceThumbnail';

/** Names the trip above its first message. */
export function ChatIntroduction({ trip }: { trip: Trip }): ReactElement {
  const isAwaitingGuide = !trip.guide && !isTripEnded(trip);
  return (
    <Column gap="md" align="center" style={styles.introduction}>
      <PlaceThumbnail place={trip.place} size={80} />
      <Column gap="xs">
        <AppText variant="subheading" align="center">
          {trip.place.name}
        </AppText>
        {isAwaitingGuide && (
          <AppText variant="detail" color="textMuted" align="center">
            Your guide will see these messages as soon as they accept.
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.xl } });
