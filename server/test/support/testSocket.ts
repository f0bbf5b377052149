import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

import { DEV_PARTNER_API_KEY } from '../../dev/credentials.js';

const FRAME_TIMEOUT_MS = 20_000;

type ReceivedFrame = ReturnType<typeof JSON.parse>;

/** Opens a socket that records its frames and closes when the test ends. */
export async function openTestSocket(url: string, protocols: string[], options?: ClientOptions) {
  const socket = new WebSocket(url, protocols, options).setMaxListeners(Infinity);
  onTestFinished(() => socket.terminate());
  const unreadFrames: ReceivedFrame[] = [];
  socket.on('message', (data) => unreadFrames.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** Removes and returns the first frame that `isExpected` accepts. */
  async function readMatchingFrame(isExpected: (frame: ReceivedFrame) => boolean) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (!unreadFrames.some(isExpected)) {
      await once(socket, 'message', { signal });
    }
    return unreadFrames.splice(unreadFrames.findIndex(isExpected), 1)[0];
  }

  return {
    raw: socket,
    closeCode,
    unreadFrames,
    readMatchingFrame,
    readFrame: (type: string) => readMatchingFrame((frame) => frame.type === type),
    sendFrame: (frame: unknown) => socket.send(JSON.stringify(frame)),
  };
}

export type TestSocket = Awaited<ReturnType<typeof openTestSocket>>;

export function openExplorerSocket(
  instance: { url: string },
  { token }: { token: string },
  options?: ClientOptions,
) {
  return openTestSocket(`${instance.url}/ws`, ['bearer', token], options);
}

export function openPartnerSocket(instance: { url: string }, token = DEV_PARTNER_API_KEY) {
  const headers = { Authorization: `Bearer ${token}` };
  return openTestSocket(`${instance.url}/partner/ws`, [], { headers });
}
