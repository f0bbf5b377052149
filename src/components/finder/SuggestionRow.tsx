import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

interface SuggestionRowProps {
  leading: ReactElement;
  title: string;
  description?: string;
  onPress(): void;
}

export function SuggestionRow({
  leading,
  title,
  description,
  onPress,
}: SuggestionRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Row gap="md" style={styles.row}>
        <Column align="center" style={styles.leading}>
          {leading}
        </Column>
        <Column isFlexible>
          <AppText numberOfLines={1}>{title}</AppText>
          {description !== undefined && (
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {description}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md, paddingVertical: 6 },
  leading: { width: 34 },
});
