import { useState, type ReactElement } from 'react';
import type { HikePlanState } from '../../hooks/hikes/useHikePlan';
import type { Place } from '../../lib/places';
import { showToast } from '../../lib/toast';
import { formatDayAndTime } from '../../utils/dateFormat';
import { MAX_TYPED_MILES, PACE_MPH } from '../../utils/hikeEstimate';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionTiles } from '../common/OptionTiles';
import { TextField } from '../common/TextField';
import { ZonedDateTimePicker } from '../common/ZonedDateTimePicker';

const PACE_OPTIONS = (
  [
    { value: 'slow', label: 'Slow' },
    { value: 'normal', label: 'Normal' },
    { value: 'fast', label: 'Fast' },
  ] as const
).map((option) => ({ ...option, caption: `${PACE_MPH[option.value].toFixed(1)} mph` }));

interface HikeInputsProps extends HikePlanState {
  place: Place;
}

export function HikeInputs({
  place,
  plan,
  now,
  startAt,
  schedule,
  updatePlan,
}: HikeInputsProps): ReactElement {
  const [isPickingStart, setIsPickingStart] = useState(false);
  const isMileageInvalid = !schedule && plan.milesText !== '';

  function confirmStart(instant: Date): void {
    setIsPickingStart(false);
    if (instant < now) {
      showToast('That time has passed, so your plan starts now.');
    }
    updatePlan({ startAt: instant < now ? null : instant.toISOString() });
  }

  return (
    <>
      {!place.trailMiles && (
        <TextField
          label="Miles you’ll hike"
          hint="We don’t have this hike’s length. Count the way back too."
          error={
            isMileageInvalid ? `Enter a distance from 0.1 to ${MAX_TYPED_MILES} miles.` : undefined
          }
          inputMode="decimal"
          enterKeyHint="done"
          value={plan.milesText}
          onChangeText={(milesText) => updatePlan({ milesText })}
        />
      )}
      <RowCard>
        <ListRow
          icon="clock-outline"
          label="Start"
          value={formatDayAndTime(startAt, place.timeZone, now)}
          onPress={() => setIsPickingStart(true)}
        />
      </RowCard>
      <OptionTiles
        label="Pace"
        options={PACE_OPTIONS}
        value={plan.pace}
        onChange={(pace) => updatePlan({ pace })}
      />
      <ZonedDateTimePicker
        isVisible={isPickingStart}
        timeZone={place.timeZone}
        value={startAt}
        minimum={now}
        minuteInterval={5}
        onConfirm={confirmStart}
        onCancel={() => setIsPickingStart(false)}
      />
    </>
  );
}
