import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useServerNow } from '../../../hooks/trips/useServerNow';
import type { TripDraft } from '../../../lib/tripDraft';
import { getServerNow } from '../../../stores/serverClockStore';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { MINUTE_MS } from '../../../utils/duration';
import {
  getDefaultSlot,
  getSlotRange,
  selectNearestSlot,
  SLOT_MINUTES,
} from '../../../utils/tripSchedule';
import { AppText } from '../../common/AppText';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Column } from '../../common/Stack';
import { ZonedDateTimePicker } from '../../common/ZonedDateTimePicker';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'schedule', label: 'Schedule' },
] as const;

const LIMIT_MESSAGES = {
  earliest: 'Scheduled trips start at least 1 hour from now, so we picked the earliest time.',
  latest: 'Trips can be scheduled up to 72 hours ahead, so we picked the latest time.',
};

interface TimingFieldProps {
  control: Control<TripDraft>;
  timeZone: string;
  /** The start that another screen passed in, which may have been moved to a limit. */
  suggestedStart?: string;
}

export function TimingField({ control, timeZone, suggestedStart }: TimingFieldProps): ReactElement {
  const now = useServerNow(MINUTE_MS);
  const { field, fieldState } = useController({ control, name: 'scheduledFor' });
  const [isPicking, setIsPicking] = useState(false);
  const [appliedLimit, setAppliedLimit] = useState(
    suggestedStart ? selectNearestSlot(new Date(suggestedStart), now).appliedLimit : null,
  );
  const slot = field.value === null ? null : new Date(field.value);
  const range = getSlotRange(now);
  const error = fieldState.error?.message;

  function selectStart(instant: Date): void {
    const selection = selectNearestSlot(instant, getServerNow());
    setIsPicking(false);
    setAppliedLimit(selection.appliedLimit);
    field.onChange(selection.slot.toISOString());
  }

  return (
    <>
      <SegmentedControl
        label="When"
        options={TIMING_OPTIONS}
        value={slot ? 'schedule' : 'now'}
        onChange={(timing) =>
          timing === 'now' ? field.onChange(null) : selectStart(slot ?? getDefaultSlot(now))
        }
      />
      {slot && (
        <Column gap="sm">
          <RowCard>
            <ListRow
              icon="clock-outline"
              label="Start"
              value={formatDayAndTime(slot, timeZone, now)}
              valueColor="secondary"
              onPress={() => setIsPicking(true)}
            />
          </RowCard>
          {error && <Notice tone="danger" message={error} />}
          {!error && appliedLimit && (
            <Notice tone="warning" message={LIMIT_MESSAGES[appliedLimit]} />
          )}
          <AppText variant="detail" color="textMuted">
            Matching starts 30 minutes before your trip. Cancelling is free until a guide accepts;
            after that, a fee applies.
          </AppText>
          <ZonedDateTimePicker
            isVisible={isPicking}
            timeZone={timeZone}
            value={slot}
            minimum={range.start}
            maximum={range.end}
            minuteInterval={SLOT_MINUTES}
            onConfirm={selectStart}
            onCancel={() => setIsPicking(false)}
          />
        </Column>
      )}
    </>
  );
}
