import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDraft } from '../../stores/chatStore';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScreenFooter } from '../common/ScreenFooter';
import { Row } from '../common/Stack';

/** Replaces the composer once the trip has ended. A draft stays available for copying. */
export function ReadOnlyFooter({ tripId }: { tripId: string }): ReactElement {
  const draft = useDraft(tripId).trim();
  return (
    <ScreenFooter>
      {draft !== '' && (
        <ScrollView style={styles.draft}>
          <AppText variant="captionStrong" color="textMuted">
            Your unsent draft
          </AppText>
          <AppText selectable>{draft}</AppText>
        </ScrollView>
      )}
      <Row gap="sm" justify="center">
        <Icon name="lock-outline" size={18} color="textMuted" />
        <AppText variant="detail" color="textMuted" style={styles.explanation}>
          This trip has ended, so its chat is closed.
        </AppText>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ draft: { maxHeight: 104 }, explanation: { flexShrink: 1 } });
