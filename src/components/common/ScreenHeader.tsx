import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `none` is for tabs and other first screens, which get a large title. */
  backButton?: 'back' | 'close' | 'none';
  headerLeading?: ReactNode;
  headerTrailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backButton = 'back',
  headerLeading,
  headerTrailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      {backButton === 'back' && (
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      )}
      {backButton === 'close' && (
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      )}
      {headerLeading}
      <Column isFlexible>
        <AppText
          role="heading"
          variant={backButton === 'none' ? 'title' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {headerTrailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
