import { WebSocketServer } from 'ws';

import type { Dependencies } from '../dependencies.js';

/** One instance's sockets and its LISTEN connection. */
export interface Realtime {
  webSocketServer: WebSocketServer;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createRealtime(_dependencies: Dependencies): Realtime {
  return {
    webSocketServer: new WebSocketServer({ noServer: true }),
    async start() {},
    async stop() {},
  };
}
