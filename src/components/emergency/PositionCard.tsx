import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useEnableLocation } from '../../hooks/useLocationTracking';
import type { Trip } from '../../lib/trips';
import { useServices } from '../../services/appServices';
import type { DevicePosition } from '../../services/location';
import { setPosition, useLocationStore } from '../../stores/locationStore';
import { formatCoordinates } from '../../utils/coordinates';
import { formatDayAndTime } from '../../utils/dateFormat';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

const FEET_PER_METER = 3.28084;
const POSITION_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MAX_CURRENT_POSITION_AGE_MS = 2 * MINUTE_MS;

function PositionText({ position }: { position: DevicePosition }): ReactElement {
  const now = new Date();
  const locatedAt = new Date(position.locatedAt);
  const isCurrent = now.getTime() - locatedAt.getTime() <= MAX_CURRENT_POSITION_AGE_MS;
  return (
    <>
      <AppText selectable variant="figure">
        {/* No-break spaces keep each hemisphere letter on the line of its number. */}
        {formatCoordinates(position).replaceAll('° ', '°\u00A0')}
      </AppText>
      <AppText variant="detail" color="textMuted">
        Within {Math.round(position.accuracyM * FEET_PER_METER).toLocaleString('en-US')} ft
      </AppText>
      {!isCurrent && (
        <AppText variant="detailStrong" color="warning">
          Last known position: {formatDayAndTime(locatedAt, getDeviceTimeZone(), now)}. Say so if
          you’ve moved since.
        </AppText>
      )}
    </>
  );
}

export function PositionCard({ activeTrip }: { activeTrip: Trip | null }): ReactElement {
  const { location } = useServices();
  const { permission, lastKnownPosition } = useLocationStore();
  const enableLocation = useEnableLocation();
  const isGranted = permission === 'granted';
  // The app-wide watch reports only movement, so a stationary user's fix would look old.
  const { isFetching } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: async () => {
      const position = await location.getCurrentPosition();
      setPosition(position);
      return position;
    },
    enabled: isGranted,
    networkMode: 'always',
    refetchInterval: POSITION_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <Card>
      <AppText variant="detail" color="textMuted">
        {lastKnownPosition ? 'Read this to the dispatcher' : 'Tell the dispatcher where you are'}
      </AppText>
      {lastKnownPosition ? (
        <PositionText position={lastKnownPosition} />
      ) : (
        <AppText>
          {isFetching ? 'Finding your position.' : 'No GPS position yet.'} Name the trail, the road
          you came in on and any landmarks.
        </AppText>
      )}
      {activeTrip?.status === 'in_progress' && (
        <AppText variant="detailStrong">Your trip started at {activeTrip.place.name}.</AppText>
      )}
      {!isGranted && (
        <Button
          label={permission === 'denied' ? 'Allow location in Settings' : 'Turn on location'}
          variant="text"
          icon="crosshairs-gps"
          onPress={enableLocation}
        />
      )}
    </Card>
  );
}
