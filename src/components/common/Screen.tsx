import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Usually a `ScreenBody` or a list, and optionally a `ScreenFooter`. */
  children: ReactNode;
  /** Lets the keyboard cover the footer's safe-area padding, which leaves more room for content. */
  isFooterDocked?: boolean;
}

/** The frame of a titled screen: safe area, header, offline banner and keyboard avoidance. */
export function Screen({ children, isFooterDocked, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isFooterDocked ? Math.min(0, spacing.md - insets.bottom) : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
