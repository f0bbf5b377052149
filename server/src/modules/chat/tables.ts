import type { Generated, Selectable } from 'kysely';

export const SENDER_ROLES = ['explorer', 'guide', 'system'] as const;

interface MessageTable {
  id: Generated<string>;
  tripId: string;
  /** Counts the trip's messages from 1, in commit order. */
  sequence: number;
  senderRole: (typeof SENDER_ROLES)[number];
  clientId: string;
  body: string;
  sentAt: Date;
}

export type MessageRow = Selectable<MessageTable>;

export interface ChatTables {
  messages: MessageTable;
}
