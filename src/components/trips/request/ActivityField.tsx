import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useActivityLabel } from '../../../hooks/useActivities';
import type { TripDraft } from '../../../lib/tripDraft';
import { getActivityIcon } from '../../common/activityIcons';
import { Chip, ChipRow } from '../../common/Chip';
import { Notice } from '../../common/Notice';
import { Column } from '../../common/Stack';

interface ActivityFieldProps {
  control: Control<TripDraft>;
  activityKeys: string[];
}

export function ActivityField({ control, activityKeys }: ActivityFieldProps): ReactElement {
  const getActivityLabel = useActivityLabel();
  const { field, fieldState } = useController({ control, name: 'activity' });
  // The preselected activity comes first, so that it is never scrolled out of view.
  const [initialKey] = useState(field.value);
  const orderedKeys = [...new Set([initialKey, ...activityKeys])];
  return (
    <Column role="radiogroup" aria-label="Activity" gap="xs">
      <ChipRow>
        {orderedKeys.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={getActivityLabel(key)}
            icon={getActivityIcon(key)}
            isSelected={key === field.value}
            onPress={() => field.onChange(key)}
          />
        ))}
      </ChipRow>
      {fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
    </Column>
  );
}
