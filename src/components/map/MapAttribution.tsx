import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { MAP_ATTRIBUTION } from '../../styles/map/mapCredits';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function MapAttribution({ bottomInset }: { bottomInset: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      style={[styles.text, { bottom: bottomInset }]}
    >
      {MAP_ATTRIBUTION}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  text: {
    position: 'absolute',
    left: spacing.md,
    marginBottom: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    fontSize: 9,
    lineHeight: 12,
    color: colors.textMuted,
    backgroundColor: `${colors.background}B3`,
    pointerEvents: 'none',
  },
}));
