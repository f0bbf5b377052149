import { subMinutes } from 'date-fns/subMinutes';
import type { ReactElement } from 'react';
import type { HikeSchedule } from '../../hooks/hikes/useHikePlan';
import { formatZonedTime } from '../../utils/dateFormat';
import { formatDuration, MINUTE_MS } from '../../utils/duration';
import { Notice } from '../common/Notice';

interface DaylightNoticeProps {
  schedule: HikeSchedule;
  timeZone: string;
  now: Date;
}

function describeLatestStart(
  sunset: Date,
  { schedule, timeZone, now }: DaylightNoticeProps,
): string {
  const latestStart = subMinutes(sunset, schedule.estMinutes);
  if (schedule.sunrise && latestStart < schedule.sunrise) {
    return 'This hike outlasts the day’s light. Bring a headlamp, or plan to camp.';
  }
  const time = formatZonedTime(latestStart, timeZone);
  return latestStart < now
    ? `The latest start for a daylight finish was ${time}.`
    : `Start by ${time} to be back in daylight.`;
}

export function DaylightNotice(props: DaylightNoticeProps): ReactElement {
  const { startAt, endAt, sunrise, sunset } = props.schedule;
  if (sunset === 'polar_day') {
    return (
      <Notice tone="success" icon="weather-sunny" message="The sun doesn’t set here on this day." />
    );
  }
  if (sunset === 'polar_night') {
    return (
      <Notice
        tone="warning"
        icon="weather-night"
        title="The sun doesn’t rise here on this day."
        message="Bring a headlamp for the whole hike."
      />
    );
  }
  const margin = formatDuration(Math.max(MINUTE_MS, Math.abs(sunset.getTime() - endAt.getTime())));
  const isAfterSunset = endAt > sunset;
  return (
    <>
      <Notice
        tone={isAfterSunset ? 'warning' : 'success'}
        icon={isAfterSunset ? 'weather-sunset-down' : 'weather-sunny'}
        title={`You’d finish ${margin} ${isAfterSunset ? 'after' : 'before'} sunset.`}
        message={describeLatestStart(sunset, props)}
      />
      {sunrise && startAt < sunrise && (
        <Notice
          tone="info"
          icon="weather-sunset-up"
          message="You’d start before sunrise, so bring a headlamp."
        />
      )}
    </>
  );
}
