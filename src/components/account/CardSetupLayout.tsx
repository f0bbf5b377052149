import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../styles/tokens';
import { formatCard } from '../../utils/money';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { CardSetupPanel } from './CardSetupPanel';

export function CardSetupLayout({ onSaved }: { onSaved?(): void }): ReactElement {
  const currentCard = formatCard(useUser());
  const message = currentCard
    ? `This card replaces ${currentCard} and pays any declined charge right away.`
    : 'Nothing is charged now. You pay automatically when a trip ends.';
  return (
    <Column isFlexible>
      <View style={styles.notice}>
        <Notice tone="info" icon="shield-lock-outline" message={message} />
      </View>
      <CardSetupPanel onSaved={onSaved} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
