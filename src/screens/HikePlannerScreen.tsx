import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { HikePlanner } from '../components/hikes/HikePlanner';
import { usePlace } from '../hooks/places/usePlace';

const skeleton = (
  <ScreenBody>
    <Skeleton>
      <SkeletonBlock width="70%" height={48} />
      <SkeletonBlock height={56} />
      <SkeletonBlock height={60} />
      <SkeletonBlock height={240} />
    </Skeleton>
  </ScreenBody>
);

export function HikePlannerScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const query = usePlace(route.params.placeId);
  return (
    <Screen title="Plan your hike">
      <QueryBoundary query={query} subject="this hike" skeleton={skeleton}>
        {(place) => <HikePlanner place={place} />}
      </QueryBoundary>
    </Screen>
  );
}
