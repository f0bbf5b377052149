import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHikePlan, type HikePlanState, type HikeSchedule } from '../../hooks/hikes/useHikePlan';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatElevationGain } from '../../lib/placeFacts';
import type { Place } from '../../lib/places';
import { OFFLINE_REQUEST_MESSAGE } from '../../lib/tripFormat';
import { formatDay, formatZonedTime } from '../../utils/dateFormat';
import { formatDuration, MINUTE_MS } from '../../utils/duration';
import { formatMiles, joinDetails } from '../../utils/text';
import { getSlotRange } from '../../utils/tripSchedule';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ScreenBody } from '../common/ScreenBody';
import { ScreenFooter } from '../common/ScreenFooter';
import { Column, Row } from '../common/Stack';
import { StateMessage } from '../common/StateMessage';
import { PlaceThumbnail } from '../places/PlaceThumbnail';
import { DaylightChart } from './DaylightChart';
import { DaylightNotice } from './DaylightNotice';
import { HikeInputs } from './HikeInputs';

function describeTrail({ trailMiles, elevationGainFt }: Place): string {
  return joinDetails([
    trailMiles ? formatMiles(trailMiles) : null,
    elevationGainFt === null
      ? 'Climbing unknown, so allow extra time'
      : formatElevationGain(elevationGainFt),
  ]);
}

function describeEnd({ startAt, endAt }: HikeSchedule, timeZone: string): string {
  const endTime = `Back at ${formatZonedTime(endAt, timeZone)}`;
  const endDay = formatDay(endAt, timeZone);
  return endDay === formatDay(startAt, timeZone) ? endTime : `${endTime} on ${endDay}`;
}

function getDisabledReason({ schedule, now }: HikePlanState, isOnline: boolean): string | null {
  if (!schedule) {
    return 'Enter the miles to see your plan.';
  }
  if (schedule.startAt > getSlotRange(now).end) {
    return 'You can book a guide up to three days ahead.';
  }
  return isOnline ? null : OFFLINE_REQUEST_MESSAGE;
}

export function HikePlanner({ place }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const planState = useHikePlan(place);
  const { schedule, startAt, now } = planState;

  function requestGuide(): void {
    navigation.navigate('RequestTrip', {
      placeId: place.id,
      activity: 'hiking',
      scheduledFor: startAt.toISOString(),
      durationMinutes: schedule?.estMinutes,
    });
  }

  return (
    <>
      <ScreenBody>
        <Row gap="md">
          <PlaceThumbnail place={place} size={48} />
          <Column isFlexible>
            <AppText variant="bodyStrong">{place.name}</AppText>
            <AppText variant="detail" color="textMuted">
              {describeTrail(place)}
            </AppText>
          </Column>
        </Row>
        <HikeInputs place={place} {...planState} />
        {!schedule && (
          <StateMessage
            icon="map-marker-distance"
            title="How far are you going?"
            message="We’ll work out when you’re back, and whether it’s still light."
          />
        )}
        {schedule && (
          <>
            <Card>
              <Column accessible aria-live="polite" align="center">
                <AppText variant="title">{formatDuration(schedule.estMinutes * MINUTE_MS)}</AppText>
                <AppText color="textMuted" align="center">
                  {describeEnd(schedule, place.timeZone)}
                </AppText>
              </Column>
              <DaylightChart place={place} schedule={schedule} />
            </Card>
            <DaylightNotice schedule={schedule} timeZone={place.timeZone} now={now} />
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Request a guide for this hike"
          disabledReason={getDisabledReason(planState, isOnline)}
          onPress={requestGuide}
        />
      </ScreenFooter>
    </>
  );
}
