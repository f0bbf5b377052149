import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** Four tiles fit in one row at 320 points. Larger text wraps the tiles instead of their words. */
const MIN_TILE_WIDTH = 60;

interface OptionTilesProps<Value extends string | number> {
  label: string;
  options: readonly { value: Value; label: string; caption: string }[];
  value: Value | null;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

export function OptionTiles<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: OptionTilesProps<Value>): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" isWrapping>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={`${option.label}, ${option.caption}`}
          aria-checked={option.value === value}
          disabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={[styles.tile, { minWidth }, option.value === value && styles.selected]}
        >
          <AppText variant="bodyStrong" color={isDisabled ? 'textMuted' : 'text'} align="center">
            {option.label}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {option.caption}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.primaryContainer },
}));
