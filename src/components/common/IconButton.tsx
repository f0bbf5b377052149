import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` is for controls over a map or a photo. */
  variant?: 'surface' | 'floating' | 'primary' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.floatingSurface, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
}));
