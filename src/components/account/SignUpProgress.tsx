import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { StepProgress } from '../common/StepProgress';

export function SignUpProgress({ currentStep }: { currentStep: 1 | 2 | 3 }): ReactElement {
  return (
    <View style={styles.container}>
      <StepProgress label="Sign-up" stepCount={3} currentStep={currentStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
