import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  /** A control at the row's end, such as a `Stepper` or a `Toggle`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  label,
  icon,
  description,
  value,
  valueColor = 'textMuted',
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color="textMuted" />}
      <Column isFlexible style={styles.texts}>
        <Row isWrapping justify="space-between" style={styles.labelAndValue}>
          <AppText style={styles.text}>{label}</AppText>
          {value !== undefined && (
            <AppText color={valueColor} style={styles.text}>
              {value}
            </AppText>
          )}
        </Row>
        {description !== undefined && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 54 },
  texts: { paddingVertical: spacing.md },
  labelAndValue: { columnGap: spacing.md },
  text: { flexShrink: 1 },
});
