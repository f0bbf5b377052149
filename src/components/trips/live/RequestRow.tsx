import type { ReactElement } from 'react';
import { formatGroupSize, formatPlannedStart } from '../../../lib/tripFormat';
import type { Trip } from '../../../lib/trips';
import { getActivityIcon } from '../../common/activityIcons';
import { ListRow } from '../../common/ListRow';

export function RequestRow({ trip }: { trip: Trip }): ReactElement {
  return (
    <ListRow
      icon={getActivityIcon(trip.activity)}
      label={trip.place.name}
      description={formatPlannedStart(trip)}
      value={formatGroupSize(trip.groupSize)}
    />
  );
}
