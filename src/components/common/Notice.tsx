import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, message, title, icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text: color, fill, icon: defaultIcon } = TONES[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <Column
        isFlexible
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        {title !== undefined && (
          <AppText variant="detailStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={color}>
          {message}
        </AppText>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="detailStrong" color={color} align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.card },
  texts: { paddingVertical: 10 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
