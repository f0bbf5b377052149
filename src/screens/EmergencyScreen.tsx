import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { Column } from '../components/common/Stack';
import {
  AlertExplanationNotice,
  AlertStatusNotice,
} from '../components/emergency/AlertStatusNotice';
import { HoldRing } from '../components/emergency/HoldRing';
import { PositionCard } from '../components/emergency/PositionCard';
import { useLatestAlert } from '../hooks/emergency/useAlerts';
import { useEmergencyCall } from '../hooks/emergency/useEmergencyCall';
import { useFallbackBackRoute } from '../hooks/emergency/useFallbackBackRoute';
import { useHoldGesture } from '../hooks/emergency/useHoldGesture';
import { useActiveTrip } from '../hooks/trips/useActiveTrip';

const RING_TO_SCREEN_HEIGHT_RATIO = 0.31;

export function EmergencyScreen(): ReactElement {
  const ringSize = Math.round(useSafeAreaFrame().height * RING_TO_SCREEN_HEIGHT_RATIO);
  const [isConfirming, setIsConfirming] = useState(false);
  const activeTrip = useActiveTrip();
  const { startEmergencyCall, hasDialerFailed } = useEmergencyCall(activeTrip?.id ?? null);
  const gesture = useHoldGesture(startEmergencyCall);
  const alert = useLatestAlert();
  useFallbackBackRoute();
  return (
    <Screen title="Emergency" backButton="close">
      <ScreenBody scrollEnabled={!gesture.isHolding}>
        <Column gap="md" justify="space-evenly" style={styles.holdArea}>
          <Column gap="xs" align="center">
            <AppText role="heading" variant="title" align="center">
              {gesture.isHolding ? 'Keep holding' : 'Press and hold'}
            </AppText>
            <AppText color="textMuted" align="center">
              Hold for 3 seconds to dial 911,{'\n'}then tap Call. Let go to cancel.
            </AppText>
          </Column>
          <HoldRing
            size={ringSize}
            gesture={gesture}
            onScreenReaderActivate={() => setIsConfirming(true)}
          />
        </Column>
        {hasDialerFailed && (
          <Notice
            tone="danger"
            title="The call didn’t start"
            message="Hold again, or open your phone app and dial 911."
          />
        )}
        <PositionCard activeTrip={activeTrip} />
        {alert ? <AlertStatusNotice alert={alert} /> : <AlertExplanationNotice />}
      </ScreenBody>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Dial 911?"
        message="This opens your phone’s dialer and alerts our operator."
        confirmLabel="Dial 911"
        dismissLabel="Cancel"
        onConfirm={() => {
          startEmergencyCall();
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ holdArea: { flexGrow: 1 } });
