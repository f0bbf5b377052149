import { RateLimiterMemory } from 'rate-limiter-flexible';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Dependencies } from '../dependencies.js';
import type { ValidToken } from '../modules/auth/tokens.js';
import { createPointIngester } from '../modules/tracking/ingestion.js';
import type { GuidePoint } from '../modules/tracking/schemas.js';
import { replyToFrame } from './clientFrames.js';
import { Connection } from './connection.js';
import { ConnectionRegistry, getOwnerKey } from './connectionRegistry.js';
import { EventDispatcher } from './eventDispatcher.js';
import { EventListener } from './eventListener.js';
import { KeyedQueue } from './keyedQueue.js';

export const MAX_FRAME_BYTES = 32 * 1024;
export const MAX_FRAMES_PER_MINUTE = 1200;
export const MAX_SOCKETS_PER_OWNER = 20;

/** One instance's sockets, its LISTEN connection and its writer of guide points. */
export interface Realtime {
  webSocketServer: WebSocketServer;
  /** False while the instance would miss events. */
  isAvailable(): boolean;
  /** Serves an upgraded socket. `token` is null on the partner socket. */
  attachSocket(socket: WebSocket, token: ValidToken | null): void;
  ingestPoints(points: GuidePoint[]): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createRealtime(dependencies: Dependencies): Realtime {
  const { db, clock, logger } = dependencies;
  const connections = new ConnectionRegistry();
  const queue = new KeyedQueue((error) => logger.error({ err: error }, 'realtime task failed'));
  const dispatcher = new EventDispatcher(dependencies, connections, queue);
  const frameLimiter = new RateLimiterMemory({ points: MAX_FRAMES_PER_MINUTE, duration: 60 });
  const listener = new EventListener(dependencies, {
    onEvent(event) {
      if (event.type === 'token_revocation') {
        connections.listByOwner(event.userId).forEach(closeIfRevoked);
      } else {
        dispatcher.dispatchEvent(event);
      }
    },
    onDisconnect() {
      connections.listAll().forEach((connection) => connection.close('unavailable'));
    },
  });

  /** Runs a socket's tasks in order. A failure closes it, so that no later message overtakes. */
  function enqueueSocketTask(connection: Connection, runTask: () => Promise<void>): void {
    queue.enqueue(connection, async () => {
      try {
        if (connection.isOpen) {
          await runTask();
        }
      } catch (error) {
        connection.close('unavailable');
        throw error;
      }
    });
  }

  function closeIfRevoked(connection: Connection): void {
    const { token } = connection;
    if (!token) {
      return;
    }
    const tokenQuery = db.selectFrom('authTokens').select('id').where('id', '=', token.id);
    enqueueSocketTask(connection, async () => {
      if (!(await tokenQuery.executeTakeFirst())) {
        connection.close('unauthorized');
      }
    });
  }

  function countFrame(connection: Connection): void {
    frameLimiter.consume(getOwnerKey(connection)).catch(() => connection.close('rate_limited'));
  }

  function receiveFrame(connection: Connection, frameText: string): void {
    countFrame(connection);
    enqueueSocketTask(connection, async () => {
      connection.send(await replyToFrame(dependencies, connection.token?.userId, frameText));
    });
  }

  function attachSocket(socket: WebSocket, token: ValidToken | null): void {
    const connection = new Connection(socket, token, clock);
    connections.add(connection);
    socket.on('close', () => connections.remove(connection));
    socket.on('message', (data) => receiveFrame(connection, data.toString()));
    socket.on('ping', () => countFrame(connection));

    // The oldest sockets are the likeliest to be those that a phone left behind without signal.
    connections
      .listByOwner(getOwnerKey(connection))
      .slice(0, -MAX_SOCKETS_PER_OWNER)
      .forEach((excessConnection) => excessConnection.close('rate_limited'));

    // A disconnection or a revocation during the handshake did not find this socket.
    if (!listener.isListening) {
      connection.close('unavailable');
    }
    closeIfRevoked(connection);
  }

  return {
    webSocketServer: new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES }),
    isAvailable: () => listener.isListening,
    attachSocket,
    ingestPoints: createPointIngester(dependencies),
    start: () => listener.start(),
    async stop() {
      connections.listAll().forEach((connection) => connection.close('shutdown'));
      await listener.stop();
      await queue.drain();
    },
  };
}
