import type { ReactElement } from 'react';
import { ScreenBody } from '../common/ScreenBody';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** Stands in for a screen of stacked cards with the given heights. */
export function TripSkeleton({ blockHeights }: { blockHeights: number[] }): ReactElement {
  return (
    <ScreenBody>
      <Skeleton>
        {blockHeights.map((height, index) => (
          <SkeletonBlock key={index} height={height} />
        ))}
      </Skeleton>
    </ScreenBody>
  );
}
