import { upgradeWebSocket } from '@hono/node-server';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import type { WebSocket } from 'ws';

import { problemResponses } from '../http/openApi.js';
import { ProblemError } from '../http/problem.js';
import { type AppEnv, createRouter } from '../http/router.js';
import { createUnauthorizedError, explorerGuard, partnerGuard } from '../middleware/guards.js';
import { findValidToken, type ValidToken } from '../modules/auth/tokens.js';
import {
  clientFrameSchema,
  partnerClientFrameSchema,
  partnerServerFrameSchema,
  serverFrameSchema,
} from './frameSchemas.js';

const upgradeResponses = { 101: { description: 'The socket is open.' }, ...problemResponses };

function openSocket(c: Context<AppEnv>, token: ValidToken | null): Promise<Response> {
  const { realtime } = c.var;
  if (c.req.header('Upgrade')?.toLowerCase() !== 'websocket' || c.env.outgoing) {
    throw new ProblemError(426, 'upgrade_required', 'the request must be a WebSocket handshake');
  }
  if (!realtime.isAvailable()) {
    throw new ProblemError(503, 'unavailable', 'the instance is not receiving events');
  }
  return upgradeWebSocket(c, {
    onOpen: (_event, { raw }) => realtime.attachSocket(raw as WebSocket, token),
  });
}

export const socketRouter = createRouter();

socketRouter.openAPIRegistry.register('ClientFrame', clientFrameSchema);
socketRouter.openAPIRegistry.register('ServerFrame', serverFrameSchema);
socketRouter.openAPIRegistry.register('PartnerClientFrame', partnerClientFrameSchema);
socketRouter.openAPIRegistry.register('PartnerServerFrame', partnerServerFrameSchema);

socketRouter.openapi(
  createRoute({
    method: 'get',
    path: '/ws',
    summary: "Open a WebSocket for the events of the user's trips and alerts",
    description:
      "The token is sent in the subprotocols, `['bearer', token]`, not in Authorization. " +
      'The client sends ClientFrame and receives ServerFrame.',
    security: explorerGuard.security,
    responses: upgradeResponses,
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const tokenText = c.req.header('Sec-WebSocket-Protocol')?.match(/^bearer, *([\w-]+)$/)?.[1];
    const token = tokenText && (await findValidToken(db, tokenText, ['session'], clock.now()));
    if (!token) {
      throw createUnauthorizedError();
    }
    return openSocket(c, token);
  },
);

socketRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/ws',
    summary: 'Open a WebSocket for all offers, trips, messages and emergency alerts',
    description: 'The client sends PartnerClientFrame and receives PartnerServerFrame.',
    ...partnerGuard,
    responses: upgradeResponses,
  }),
  (c) => openSocket(c, null),
);
