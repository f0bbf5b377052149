import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { landscapeColors } from '../../styles/brand';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Landscape } from './Landscape';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

/** Fills a screen or list that has no content: artwork, one sentence and the next action. */
export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  const styles = useStyles();
  const { sky } = landscapeColors[useTheme().scheme];
  return (
    // Large text or the keyboard can leave less height than the message and its action need.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.artwork}>
        <View style={[styles.landscape, { backgroundColor: sky }]}>
          <Landscape />
        </View>
        <View style={styles.iconBadge}>
          <Icon name={icon} size={24} color="secondary" />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  artwork: { width: 156, height: 156, marginBottom: spacing.md },
  landscape: { flex: 1, overflow: 'hidden', paddingTop: spacing.xl, borderRadius: radii.pill },
  iconBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primaryContainer,
  },
  action: { minWidth: 220, marginTop: spacing.md },
}));
