import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Trip } from '../../../lib/trips';
import { spacing } from '../../../styles/tokens';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';
import { SosButton } from '../../emergency/SosButton';
import { SignalWarning } from './SignalWarning';

export function TripTopBar({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <Row gap="sm" justify="space-between" style={[styles.bar, { top }]}>
      <IconButton icon="chevron-down" label="Back" variant="floating" onPress={navigation.goBack} />
      <SignalWarning trip={trip} />
      <SosButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
