import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  swatchColor?: string;
  /** Draws a shadow instead of a border, for use over a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  swatchColor,
  isFloating,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onSecondary' : 'text';
  const shownIcon = swatchColor && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
        {swatchColor && !isSelected ? (
          <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
        ) : null}
        <AppText variant="detailStrong" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Scrolls chips to the screen's edges. Its parent must have the standard horizontal padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  floating: {
    borderColor: colors.floatingSurface,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.chip,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.secondary },
  swatch: { width: 12, height: 12, margin: 3, borderRadius: 4 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
