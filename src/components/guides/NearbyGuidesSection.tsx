import type { ReactElement } from 'react';
import { useNearbyGuides } from '../../hooks/guides/useNearbyGuides';
import type { Place } from '../../lib/places';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { CardListSkeleton } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { GuideCard } from './GuideCard';

const MAX_GUIDE_COUNT = 3;

export function NearbyGuidesSection({ place }: { place: Place }): ReactElement {
  const { data, error, isPaused, refetch } = useNearbyGuides(place, place.activities);

  function renderGuides(): ReactElement | ReactElement[] {
    if (data?.totalCount === 0) {
      return (
        <Notice tone="neutral" message="No guides for this place within 50 miles right now." />
      );
    }
    if (data) {
      const nearestGuides = data.guides.slice(0, MAX_GUIDE_COUNT);
      return nearestGuides.map((guide) => <GuideCard key={guide.id} guide={guide} />);
    }
    if (isPaused) {
      return <Notice tone="neutral" message="Guides will appear when you’re back online." />;
    }
    if (error) {
      return <ErrorNotice error={error} onRetry={refetch} />;
    }
    return <CardListSkeleton imageSize={56} isImageRound cardCount={2} />;
  }

  return (
    <Column gap="md">
      <SectionTitle>Guides near this place</SectionTitle>
      {renderGuides()}
    </Column>
  );
}
