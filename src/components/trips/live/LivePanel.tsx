import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Trip, TripStatus } from '../../../lib/trips';
import { isGuideTraveling } from '../../../lib/tripStatus';
import { formatHourlyRate } from '../../../utils/money';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Stack';
import { StepProgress } from '../../common/StepProgress';
import { Touchable } from '../../common/Touchable';
import { GuideSummary } from '../../guides/GuideSummary';
import { TripPhotoStrip } from '../../photos/TripPhotoStrip';
import { CancelTripButton } from '../CancelTripButton';
import { TripActions } from '../TripActions';
import { EndTripButton } from './EndTripButton';
import { PanelHeader } from './PanelHeader';
import { RunningFareCard } from './RunningFareCard';
import { EtaTile, TravelSummary } from './TravelFigures';

const STEPS: TripStatus[] = ['accepted', 'guide_en_route', 'arrived', 'in_progress'];

export function LivePanel({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { guide, runningFare, status } = trip;
  return (
    <>
      <PanelHeader trip={trip} trailing={<EtaTile trip={trip} />}>
        {status === 'in_progress' ? trip.place.name : <TravelSummary trip={trip} />}
      </PanelHeader>
      {runningFare ? (
        <RunningFareCard trip={trip} runningFare={runningFare} />
      ) : (
        <StepProgress
          label="Trip progress"
          stepCount={STEPS.length}
          currentStep={STEPS.indexOf(status) + 1}
        />
      )}
      {guide && (
        <Touchable
          accessibilityHint="Opens the guide’s profile"
          onPress={() => navigation.navigate('GuideProfile', { guideId: guide.id })}
        >
          <GuideSummary
            guide={guide}
            detail={formatHourlyRate(trip.hourlyRateCents ?? guide.baseRateCents)}
          />
        </Touchable>
      )}
      <Column>
        <TripActions trip={trip} />
        {trip.canCancel && <CancelTripButton trip={trip} />}
      </Column>
      {status === 'arrived' && (
        <AppText variant="detail" color="textMuted" align="center">
          Billing begins when your guide starts the trip.
        </AppText>
      )}
      {status === 'in_progress' && <EndTripButton trip={trip} />}
      {!isGuideTraveling(trip) && <TripPhotoStrip tripId={trip.id} />}
    </>
  );
}
