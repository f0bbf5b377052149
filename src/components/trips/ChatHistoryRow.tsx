import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadCount } from '../../hooks/chat/useUnreadCount';
import { ListRow } from '../common/ListRow';

export function ChatHistoryRow({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount(tripId);
  return (
    <ListRow
      icon="message-text-outline"
      label="Chat history"
      value={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      valueColor="secondary"
      onPress={() => navigation.navigate('Chat', { tripId })}
    />
  );
}
