import type { WallClockTime } from '../utils/timeZone';

/** The picker knows no time zone. Android does not enforce the bounds on the time of day. */
export interface DateTimePickerProps {
  isVisible: boolean;
  value: WallClockTime;
  minimum?: WallClockTime;
  maximum?: WallClockTime;
  minuteInterval: 1 | 5 | 15;
  onConfirm(value: WallClockTime): void;
  onCancel(): void;
}
