import type { ReactElement } from 'react';
import { useNearbyGuides } from '../../hooks/guides/useNearbyGuides';
import type { Place } from '../../lib/places';
import { formatHourlyRate } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function NearbyGuideCount({ place }: { place: Place }): ReactElement | null {
  const { data } = useNearbyGuides(place, place.activities);
  if (!data || data.totalCount === 0) {
    return null;
  }
  const { guides, totalCount } = data;
  const minRateCents = Math.min(...guides.map(({ baseRateCents }) => baseRateCents));
  return (
    <Column accessible>
      <AppText variant="detailStrong">{formatCount(totalCount, 'guide')} nearby</AppText>
      {/* A page that has not loaded could hold a lower rate. */}
      {guides.length === totalCount && (
        <AppText variant="detail" color="textMuted">
          from {formatHourlyRate(minRateCents)}
        </AppText>
      )}
    </Column>
  );
}
