import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { landscapeColors } from '../../styles/brand';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Column, Row } from '../common/Stack';

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({ title, message }: FormIntroductionProps): ReactElement {
  const { sky } = landscapeColors[useTheme().scheme];
  return (
    <Row gap="lg" style={[styles.panel, { backgroundColor: sky }]}>
      <View>
        <BrandMark height={56} />
      </View>
      <Column isFlexible gap="xs">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
