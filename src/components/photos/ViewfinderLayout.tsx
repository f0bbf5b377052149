import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Column } from '../common/Stack';
import { PHOTO_ASPECT_RATIO } from './photoLayout';

interface ViewfinderLayoutProps {
  isStarting: boolean;
  image?: ReactNode;
  children?: ReactNode;
}

/** Makes `image` as large as the screen allows above the controls in `children`. */
export function ViewfinderLayout({
  isStarting,
  image,
  children,
}: ViewfinderLayoutProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const flexBasis = useSafeAreaFrame().width / PHOTO_ASPECT_RATIO;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <Column isFlexible>
      <View style={[styles.frame, { flexBasis }]}>
        {image}
        {isStarting && (
          <ActivityIndicator
            aria-label="Starting the camera"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column gap="md" justify="space-evenly" style={[styles.controls, { paddingBottom }]}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flexShrink: 1,
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  controls: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
