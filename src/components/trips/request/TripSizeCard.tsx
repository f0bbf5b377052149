import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MAX_DURATION_MINUTES, type TripDraft } from '../../../lib/tripDraft';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Stepper } from '../../common/Stepper';

const MAX_GROUP_SIZE = 8;
const DURATION_STEP_MINUTES = 30;

export function TripSizeCard({ control }: { control: Control<TripDraft> }): ReactElement {
  const groupSize = useController({ control, name: 'groupSize' }).field;
  const duration = useController({ control, name: 'durationMinutes' }).field;
  return (
    <RowCard>
      <ListRow
        icon="account-multiple-outline"
        label="Group size"
        trailing={
          <Stepper
            label="group size"
            value={groupSize.value}
            minimum={1}
            maximum={MAX_GROUP_SIZE}
            onChange={groupSize.onChange}
          />
        }
      />
      <ListRow
        icon="timer-sand"
        label="Duration"
        description="For the estimate"
        trailing={
          <Stepper
            label="duration"
            value={duration.value}
            minimum={Math.min(duration.value, DURATION_STEP_MINUTES)}
            maximum={MAX_DURATION_MINUTES}
            step={DURATION_STEP_MINUTES}
            formatValue={(minutes) => `${minutes / 60} hr`}
            onChange={duration.onChange}
          />
        }
      />
    </RowCard>
  );
}
