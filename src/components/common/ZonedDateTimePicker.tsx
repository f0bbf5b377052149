import type { ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { fromWallClockTime, toWallClockTime } from '../../utils/timeZone';

interface ZonedDateTimePickerProps extends Pick<
  DateTimePickerProps,
  'isVisible' | 'minuteInterval' | 'onCancel'
> {
  timeZone: string;
  value: Date;
  minimum?: Date;
  maximum?: Date;
  /** The instant can lie outside the bounds on Android, so the caller validates it. */
  onConfirm(instant: Date): void;
}

/** Picks an instant by the wall clock of `timeZone` instead of the device's. */
export function ZonedDateTimePicker({
  timeZone,
  value,
  minimum,
  maximum,
  onConfirm,
  ...pickerProps
}: ZonedDateTimePickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      value={toWallClockTime(value, timeZone)}
      minimum={minimum && toWallClockTime(minimum, timeZone)}
      maximum={maximum && toWallClockTime(maximum, timeZone)}
      onConfirm={(wallClockTime) => onConfirm(fromWallClockTime(wallClockTime, timeZone))}
      {...pickerProps}
    />
  );
}
