import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

/** Relays connections to PostgreSQL, so that a test can cut them without touching the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function cutConnections() {
    clientSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: proxyUrl.href,
    cutConnections,
    /** Discards what the open connections send, as a network partition does. New ones work. */
    silenceConnections() {
      clientSockets.forEach((socket) => socket.unpipe().resume());
    },
    async simulateOutage(durationMs: number) {
      isAvailable = false;
      cutConnections();
      await sleep(durationMs);
      isAvailable = true;
    },
    stop() {
      server.close();
      cutConnections();
    },
  };
}
