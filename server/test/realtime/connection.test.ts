import { EventEmitter, once } from 'node:events';

import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { TOKEN_LIFETIME_MS } from '../../src/modules/auth/tokens.js';
import {
  Connection,
  HEARTBEAT_INTERVAL_MS,
  MAX_BUFFERED_BYTES,
} from '../../src/realtime/connection.js';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/eventListener.js';
import {
  MAX_FRAME_BYTES,
  MAX_FRAMES_PER_MINUTE,
  MAX_SOCKETS_PER_OWNER,
} from '../../src/realtime/realtime.js';
import { startDatabaseProxy } from '../faults/databaseProxy.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket, openPartnerSocket, type TestSocket } from '../support/testSocket.js';
import { createTripFixture, findPendingOffer } from '../support/tripFixture.js';
import { createUserFixture } from '../support/userFixture.js';

const app = await setUpTestApp();

function sendPing(socket: TestSocket) {
  socket.sendFrame({ type: 'ping' });
  return socket.readFrame('pong');
}

describe('trip events', () => {
  it('send the trip as the REST API returns it, to a socket on another instance', async () => {
    const trip = await createTripFixture(app);
    const socket = await openExplorerSocket(await app.startInstance([]), trip.user);

    await trip.advanceTo('accepted');

    const frame = await socket.readMatchingFrame((next) => next.trip?.status === 'accepted');
    expect(frame).toMatchObject({
      type: 'trip.status',
      tripId: trip.id,
      trip: await trip.getTrip(),
    });
  });

  it('send a new offer to the partner', async () => {
    const partner = await openPartnerSocket(app);

    const trip = await createTripFixture(app);

    const { offer } = await partner.readMatchingFrame(
      (frame) => frame.type === 'offer.created' && frame.tripId === trip.id,
    );
    expect(offer).toEqual(await findPendingOffer(app, trip.id));
  });

  it('send a status change to the partner', async () => {
    const trip = await createTripFixture(app);
    const partner = await openPartnerSocket(app);

    await trip.advanceTo('arrived');

    const frame = await partner.readMatchingFrame((next) => next.trip?.status === 'arrived');
    expect(frame).toMatchObject({ tripId: trip.id, trip: { explorerName: 'Riley Morgan' } });
  });
});

describe('the heartbeat', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
  afterEach(() => void vi.useRealTimers());

  it('answers ping with the server time', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app));

    expect((await sendPing(socket)).serverTime).toBe(app.clock.now().toISOString());
  });

  it('terminates a socket that does not answer the protocol ping', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app), { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await socket.closeCode).toBe(1006);
  });

  it('keeps a socket that answers the protocol ping', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app));

    for (let index = 0; index < 3; index++) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await once(socket.raw, 'ping');
      await sendPing(socket);
    }

    expect(socket.raw.readyState).toBe(socket.raw.OPEN);
  });

  it('closes a socket whose token has expired with 4401', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app));
    app.clock.advance(TOKEN_LIFETIME_MS.session);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.closeCode).toBe(4401);
  });
});

describe('limits', () => {
  it('close the oldest socket of a user who opens too many with 4429', async () => {
    const user = await createUserFixture(app);
    const oldestSocket = await openExplorerSocket(app, user);

    for (let index = 0; index < MAX_SOCKETS_PER_OWNER; index++) {
      await openExplorerSocket(app, user);
    }

    expect(await oldestSocket.closeCode).toBe(4429);
  });

  it('close a socket that sends an oversized frame with 1009', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app));

    socket.raw.send('x'.repeat(MAX_FRAME_BYTES + 1));

    expect(await socket.closeCode).toBe(1009);
  });

  it('terminate a socket that leaves too many frames unread', () => {
    const socket = Object.assign(new EventEmitter(), {
      bufferedAmount: MAX_BUFFERED_BYTES + 1,
      terminate: vi.fn(() => socket.emit('close')),
    });

    new Connection(socket as never, null, app.clock).send({ type: 'pong', tripId: null });

    expect(socket.terminate).toHaveBeenCalledOnce();
  });

  it('close a socket that exceeds the frame rate with 4429', async () => {
    const socket = await openExplorerSocket(app, await createUserFixture(app));

    for (let index = 0; index <= MAX_FRAMES_PER_MINUTE; index++) {
      socket.sendFrame({ type: 'ping' });
    }

    expect(await socket.closeCode).toBe(4429);
  });
});

describe('a lost LISTEN connection', () => {
  async function terminateListeners() {
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${LISTENER_APPLICATION_NAME}
    `.execute(app.db);
  }

  it('closes both kinds of socket with 1013', async () => {
    const instance = await app.startInstance([]);
    const socket = await openExplorerSocket(instance, await createUserFixture(app));
    const partner = await openPartnerSocket(instance);

    await terminateListeners();

    expect([await socket.closeCode, await partner.closeCode]).toEqual([1013, 1013]);
  });

  it('is detected when the network reports no error', async () => {
    const proxy = await startDatabaseProxy(app.dependencies.databaseUrl);
    const logger = createLogger('silent');
    const instance = await app.startInstance([], { databaseUrl: proxy.url, logger });
    onTestFinished(() => instance.stop().then(proxy.stop));
    const partner = await openPartnerSocket(instance);

    proxy.silenceConnections();

    expect(await partner.closeCode).toBe(1013);
  });

  it('is restored before the instance accepts a socket again', async () => {
    const instance = await app.startInstance([], { logger: createLogger('silent') });
    const trip = await createTripFixture(app);
    const closedSocket = await openExplorerSocket(instance, trip.user);
    await terminateListeners();
    await closedSocket.closeCode;

    const socket = await vi.waitFor(() => openExplorerSocket(instance, trip.user), 20_000);
    await trip.advanceTo('accepted');

    const frame = await socket.readMatchingFrame((next) => next.trip?.status === 'accepted');
    expect(frame.tripId).toBe(trip.id);
  });
});

it('closes the sockets with 1001 on shutdown, without waiting for an unresponsive client', async () => {
  const instance = await app.startInstance([]);
  const socket = await openExplorerSocket(instance, await createUserFixture(app));
  const unresponsiveSocket = await openExplorerSocket(instance, await createUserFixture(app));
  unresponsiveSocket.raw.pause();

  await instance.stop();

  expect(await socket.closeCode).toBe(1001);
});
