import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Row } from './Stack';

interface StepProgressProps {
  label: string;
  stepCount: number;
  /** Counts from 1. */
  currentStep: number;
}

export function StepProgress({ label, stepCount, currentStep }: StepProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${label}, step ${currentStep} of ${stepCount}`}
      gap="xs"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < currentStep && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.secondary },
}));
