import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { Trip, TripStatus } from '../../lib/trips';
import { spacing } from '../../styles/tokens';
import { Chip, ChipRow } from '../common/Chip';

const DOUBLE_TAP_INTERVAL_MS = 700;

const PLANNING_REPLIES = ['Where do I park?', 'What should I bring?'];
const MEETING_REPLIES = ['I’m here', 'Running late', ...PLANNING_REPLIES];

const REPLIES_BY_STATUS: Partial<Record<TripStatus, string[]>> = {
  scheduled: PLANNING_REPLIES,
  in_progress: ['Where are you?', 'Taking a break', 'On my way'],
};

interface QuickReplyProps {
  body: string;
  onSend(body: string): void;
}

function QuickReply({ body, onSend }: QuickReplyProps): ReactElement {
  const sendReply = useDebouncedCallback(() => onSend(body), DOUBLE_TAP_INTERVAL_MS, {
    leading: true,
    trailing: false,
  });
  return <Chip role="button" label={body} onPress={sendReply} />;
}

interface QuickRepliesProps extends Pick<QuickReplyProps, 'onSend'> {
  trip: Trip;
  chatOpenedAtMs: number;
}

export function QuickReplies({ trip, chatOpenedAtMs, onSend }: QuickRepliesProps): ReactElement {
  const replies = REPLIES_BY_STATUS[trip.status] ?? MEETING_REPLIES;

  function handleSend(body: string): void {
    // The replies appear where the Chat button was, so a double tap on it lands on one of them.
    if (Date.now() - chatOpenedAtMs >= DOUBLE_TAP_INTERVAL_MS) {
      onSend(body);
    }
  }

  return (
    <View style={styles.container}>
      <ChipRow>
        {replies.map((body) => (
          <QuickReply key={body} body={body} onSend={handleSend} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
