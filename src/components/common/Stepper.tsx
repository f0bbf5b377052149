import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase group size". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();

  function renderButton(action: string, icon: 'minus' | 'plus', nextValue: number): ReactElement {
    return (
      <Touchable
        aria-label={`${action} ${label}`}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
        style={styles.touchTarget}
      >
        <View style={[styles.circle, nextValue === value && styles.disabled]}>
          <Icon name={icon} size={18} />
        </View>
      </Touchable>
    );
  }

  return (
    <Row style={styles.stepper}>
      {renderButton('Decrease', 'minus', Math.max(minimum, value - step))}
      <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      {renderButton('Increase', 'plus', Math.min(maximum, value + step))}
    </Row>
  );
}

const CIRCLE_INSET = 6;

const useStyles = createStyleHook((colors) => ({
  stepper: { marginHorizontal: -CIRCLE_INSET },
  touchTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: CIRCLE_INSET },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  disabled: { opacity: 0.35 },
  value: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xs },
}));
