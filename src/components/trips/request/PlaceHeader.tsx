import type { ReactElement } from 'react';
import type { Place } from '../../../lib/places';
import { AppText } from '../../common/AppText';
import { Column, Row } from '../../common/Stack';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';

export function PlaceHeader({ place }: { place: Place }): ReactElement {
  const { landUnit } = place;
  return (
    <Row gap="md">
      <PlaceThumbnail place={place} size={52} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {place.name}
        </AppText>
        {landUnit && (
          <AppText
            variant="detail"
            color={landUnit.authorizationMayBeRequired ? 'warning' : 'textMuted'}
          >
            {landUnit.authorizationMayBeRequired
              ? 'Guiding here may require authorization'
              : landUnit.name}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
