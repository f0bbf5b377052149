import { createRoute } from '@hono/zod-openapi';

import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard, partnerGuard } from '../../middleware/guards.js';
import {
  messageInputSchema,
  messageListQuerySchema,
  messageListSchema,
  messageSchema,
} from './schemas.js';
import { listTripMessages, sendMessage } from './service.js';

const listOperation = {
  method: 'get',
  summary: "List a trip's messages, oldest first",
  request: { params: uuidParamsSchema, query: messageListQuerySchema },
  responses: { 200: describeJsonResponse(messageListSchema, 'One page.'), ...problemResponses },
} as const;

const sendOperation = {
  method: 'post',
  summary: 'Send a message',
  request: { params: uuidParamsSchema, body: describeJsonBody(messageInputSchema) },
  responses: {
    200: describeJsonResponse(messageSchema, 'The stored message.'),
    ...problemResponses,
  },
} as const;

export const chatRouter = createRouter();

chatRouter.openapi(
  createRoute({ ...listOperation, path: '/trips/{id}/messages', ...explorerGuard }),
  async (c) => {
    const { dependencies, userId } = c.var;
    const { id } = c.req.valid('param');
    const reader = { role: 'explorer', userId } as const;
    return c.json(await listTripMessages(dependencies, reader, id, c.req.valid('query')), 200);
  },
);

chatRouter.openapi(
  createRoute({ ...sendOperation, path: '/trips/{id}/messages', ...explorerGuard }),
  async (c) => {
    const { dependencies, userId } = c.var;
    const { id } = c.req.valid('param');
    const sender = { role: 'explorer', userId } as const;
    return c.json(await sendMessage(dependencies, sender, id, c.req.valid('json')), 200);
  },
);

chatRouter.openapi(
  createRoute({ ...listOperation, path: '/partner/trips/{id}/messages', ...partnerGuard }),
  async (c) => {
    const { id } = c.req.valid('param');
    const query = c.req.valid('query');
    return c.json(await listTripMessages(c.var.dependencies, { role: 'guide' }, id, query), 200);
  },
);

chatRouter.openapi(
  createRoute({ ...sendOperation, path: '/partner/trips/{id}/messages', ...partnerGuard }),
  async (c) => {
    const { id } = c.req.valid('param');
    const input = c.req.valid('json');
    return c.json(await sendMessage(c.var.dependencies, { role: 'guide' }, id, input), 200);
  },
);
