import { randomUUID } from 'node:crypto';
import type { Phone } from './Phone.ts';
import type { TestServer } from './TestServer.ts';
import { openTripBanner } from './tripSteps.ts';

export async function openChat(phone: Phone) {
  await openTripBanner(phone);
  await phone.pressButton(/^Chat/);
}

export async function sendExplorerMessage(phone: Phone, body: string) {
  await phone.fillField('Message', body);
  await phone.pressButton('Send');
}

export function sendGuideMessage(server: TestServer, tripId: string, body: string) {
  const message = { clientId: randomUUID(), body };
  return server.requestAsPartner('POST', `/trips/${tripId}/messages`, message);
}
