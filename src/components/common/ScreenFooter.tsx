import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Column } from './Stack';

/** Holds a screen's main action above the home indicator or the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <Column gap="md" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
