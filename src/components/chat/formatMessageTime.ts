import { formatClockTime } from '../../utils/dateFormat';
import { getDeviceTimeZone } from '../../utils/timeZone';

/** Uses the device's time zone, so that a new message's time matches the status bar. */
export function formatMessageTime(sentAt: string): string {
  return formatClockTime(new Date(sentAt), getDeviceTimeZone());
}
