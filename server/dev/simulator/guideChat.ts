import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { messageSchema } from '../../src/modules/chat/schemas.js';
import type { PartnerClient } from './partnerClient.js';
import { REPLY_DELAY_MS } from './tripScript.js';

const GREETING = 'Hi! I’m leaving now. Message me here if you need anything.';

const DEFAULT_REPLY = 'Got it, thanks for letting me know.';

const REPLIES: [pattern: RegExp, reply: string][] = [
  [/\bpark(ing)?\b/i, 'Use the main lot, close to the trail sign. I’ll come and find you.'],
  [/\b(late|delayed|behind)\b/i, 'No rush. The clock doesn’t start until we set off.'],
  [
    /\b(bring|wear|pack|gear)\b/i,
    'Bring water, a warm layer and sturdy shoes. I’ll have the rest.',
  ],
  [/\bweather\b/i, 'It changes fast out here, so pack a rain shell just in case.'],
  [/\b(here|arrived)\b[^?]*$/i, 'Great! Look for me in a teal jacket.'],
  [/\bthank/i, 'You’re welcome!'],
  [/\?/, 'Good question. Let’s go over it together in person.'],
  [/^(hi|hello|hey)\b/i, 'Hi there! Looking forward to getting outside with you.'],
];

function selectReply(messageBody: string): string {
  return REPLIES.find(([pattern]) => pattern.test(messageBody))?.[1] ?? DEFAULT_REPLY;
}

export async function sendGreeting(partner: PartnerClient, tripId: string): Promise<void> {
  await partner.send('POST', `/trips/${tripId}/messages`, {
    clientId: randomUUID(),
    body: GREETING,
  });
}

/** Answers the explorer's last message. A reply takes that message's ID as its `clientId`. */
export async function replyToExplorer(
  partner: PartnerClient,
  tripId: string,
  now: Date,
): Promise<void> {
  const path = `/trips/${tripId}/messages`;
  const messages = await partner.list<z.infer<typeof messageSchema>>(path);
  const message = messages.findLast(({ senderRole }) => senderRole === 'explorer');
  if (!message || messages.some(({ clientId }) => clientId === message.id)) {
    return;
  }
  if (now.getTime() >= Date.parse(message.sentAt) + REPLY_DELAY_MS) {
    await partner.send('POST', path, { clientId: message.id, body: selectReply(message.body) });
  }
}
