import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'danger' | 'dangerText';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string | null;
  /** Disables the button when the reason is already visible next to it. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'secondary',
  text: 'secondary',
  danger: 'onDanger',
  dangerText: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabledReason,
  isDisabled = Boolean(disabledReason),
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isText = variant === 'text' || variant === 'dangerText';
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Column gap="xs" style={style}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={[
          styles.base,
          isText ? styles.text : [styles[variant], isDisabled && styles.disabled],
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
        <AppText
          variant={isText ? 'bodyStrong' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason ? (
        <AppText variant="caption" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: TOUCH_TARGET_SIZE },
  disabled: { backgroundColor: colors.divider },
  label: { flexShrink: 1 },
}));
