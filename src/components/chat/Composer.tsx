import { useState, type ReactElement } from 'react';
import { MAX_MESSAGE_CODE_POINTS } from '../../lib/messages';
import type { Trip } from '../../lib/trips';
import { getDraft, setDraft, useDraft } from '../../stores/chatStore';
import { countCodePoints, formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { Row } from '../common/Stack';
import { MessageField } from './MessageField';
import { QuickReplies } from './QuickReplies';

/** The remaining length appears once it is this low. */
const LENGTH_HINT_THRESHOLD = 100;

function LengthHint({ remainingCount }: { remainingCount: number }): ReactElement {
  if (remainingCount < 0) {
    return (
      <AppText role="alert" variant="detail" color="danger">
        Too long to send. Remove {formatCount(-remainingCount, 'character')}.
      </AppText>
    );
  }
  return (
    <AppText variant="detail" color="textMuted">
      {formatCount(remainingCount, 'character')} left
    </AppText>
  );
}

interface ComposerProps {
  trip: Trip;
  onSend(body: string): void;
}

export function Composer({ trip, onSend }: ComposerProps): ReactElement {
  const [chatOpenedAtMs] = useState(() => Date.now());
  const draft = useDraft(trip.id);
  const codePointCount = countCodePoints(draft.trim());
  const remainingCount = MAX_MESSAGE_CODE_POINTS - codePointCount;
  const isTooLong = remainingCount < 0;

  function sendDraft(): void {
    // The store is already empty for a second tap that precedes the next render.
    const body = getDraft(trip.id).trim();
    if (body !== '') {
      onSend(body);
      setDraft(trip.id, '');
    }
  }

  return (
    <>
      {draft === '' && <QuickReplies trip={trip} chatOpenedAtMs={chatOpenedAtMs} onSend={onSend} />}
      <ScreenFooter>
        {remainingCount <= LENGTH_HINT_THRESHOLD && <LengthHint remainingCount={remainingCount} />}
        <Row gap="sm" align="flex-end">
          <MessageField
            value={draft}
            isInvalid={isTooLong}
            onChangeText={(text) => setDraft(trip.id, text)}
          />
          <IconButton
            icon="send"
            label="Send"
            variant="primary"
            isDisabled={codePointCount === 0 || isTooLong}
            onPress={sendDraft}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
