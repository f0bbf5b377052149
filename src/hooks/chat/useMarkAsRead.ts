import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Message } from '../../lib/messages';
import { setReadSequence } from '../../stores/chatStore';
import { useFrameListener } from '../trips/useTripSocket';
import { useIsForeground } from '../useIsForeground';

/** While the calling screen is visible, marks `messages` as read and announces the guide's. */
export function useMarkAsRead(tripId: string, messages: Message[] | undefined): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const lastSequence = messages?.at(-1)?.sequence;

  useEffect(() => {
    if (isVisible && lastSequence !== undefined) {
      setReadSequence(tripId, lastSequence);
    }
  }, [tripId, isVisible, lastSequence]);

  useFrameListener((frame) => {
    const isFromGuide = frame.type === 'chat.message' && frame.message.senderRole === 'guide';
    if (isVisible && isFromGuide && frame.tripId === tripId) {
      AccessibilityInfo.announceForAccessibility(`Your guide: ${frame.message.body}`);
    }
  });
}
