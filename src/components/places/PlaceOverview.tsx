import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActivityLabel } from '../../hooks/useActivities';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { formatElevationGain, isHike, PLACE_KIND_LABELS } from '../../lib/placeFacts';
import type { PlaceDetail } from '../../lib/places';
import { getActivityIcon } from '../common/activityIcons';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { RatingLabel } from '../common/RatingLabel';
import { SectionTitle } from '../common/SectionTitle';
import { Column, Row } from '../common/Stack';
import { NearbyGuidesSection } from '../guides/NearbyGuidesSection';
import { LandManagerCard } from './LandManagerCard';
import { PlaceFigures } from './PlaceFigures';
import { PlaceLocationMap } from './PlaceLocationMap';

/** A longer name would take over two lines of the title font. */
const MAX_TITLE_LENGTH = 40;

/** The content of Place Detail below its photos. */
export function PlaceOverview({ place }: { place: PlaceDetail }): ReactElement {
  const navigation = useNavigation();
  const getActivityLabel = useActivityLabel();
  const openDirections = useOpenDirections();
  const climb = place.elevationGainFt ? formatElevationGain(place.elevationGainFt) : null;
  return (
    <>
      <Column gap="xs">
        <AppText
          role="heading"
          variant={place.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {place.name}
        </AppText>
        <RatingLabel
          rating={place.rating}
          ratingCount={place.ratingCount}
          details={[PLACE_KIND_LABELS[place.kind], climb]}
        />
      </Column>
      <Row isWrapping gap="sm">
        {place.activities.map((key) => (
          <Badge key={key} icon={getActivityIcon(key)} label={getActivityLabel(key)} />
        ))}
      </Row>
      <PlaceFigures place={place} />
      <LandManagerCard place={place} />
      <Row isWrapping gap="md">
        {isHike(place) && (
          <Button
            label="Plan hike"
            icon="clock-outline"
            variant="outline"
            onPress={() => navigation.navigate('HikePlanner', { placeId: place.id })}
            style={styles.action}
          />
        )}
        <Button
          label="Directions"
          icon="directions"
          variant="outline"
          onPress={() => openDirections(place)}
          style={styles.action}
        />
      </Row>
      <SectionTitle>Location</SectionTitle>
      <PlaceLocationMap place={place} />
      {!place.isRemoved && <NearbyGuidesSection place={place} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
