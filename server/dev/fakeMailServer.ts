import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../src/gateways/mailGateway.js';

export interface FakeMailServer {
  url: string;
  /** Lists the received messages, newest first. */
  listMessages(recipient?: string): MailMessage[];
  stop(): Promise<void>;
}

async function parseMessage(stream: NodeJS.ReadableStream): Promise<MailMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text };
}

/** Starts an SMTP server on loopback that keeps its mail in memory and delivers none. */
export async function startFakeMailServer(): Promise<FakeMailServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream).then((message) => {
        messages.unshift(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: (recipient) => messages.filter(({ to }) => !recipient || to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
