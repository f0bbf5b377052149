import { create } from 'zustand';

/** Something that a phone would show outside the app, such as the dialer or a notification. */
interface SystemEvent {
  text: string;
  onPress?(): void;
}

export const useSystemEventStore = create<{ events: SystemEvent[] }>(() => ({ events: [] }));

export async function recordSystemEvent(text: string, onPress?: () => void): Promise<void> {
  useSystemEventStore.setState(({ events }) => ({ events: [...events, { text, onPress }] }));
}
