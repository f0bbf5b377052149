import { createRoute, z } from '@hono/zod-openapi';

import { originQuerySchema } from '../../http/coordinateSchemas.js';
import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openApi.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { createRouter } from '../../http/router.js';
import { explorerGuard, partnerGuard } from '../../middleware/guards.js';
import { retryMatchingNearGuide } from '../matching/retries.js';
import {
  deleteFavorite,
  findGuideByReferralCode,
  findPartnerGuide,
  insertFavorite,
  listFavoriteGuides,
  listNearbyGuides,
} from './queries.js';
import {
  guideIdSchema,
  guideInputSchema,
  guideListSchema,
  guideSchema,
  nearbyGuidesQuerySchema,
  partnerGuideSchema,
  referralCodeSchema,
} from './schemas.js';
import { getVisibleGuide, saveGuide, UNKNOWN_REFERRAL_CODE_MESSAGE } from './service.js';

const guideParamsSchema = z.object({ id: guideIdSchema });
const favoriteParamsSchema = z.object({ guideId: guideIdSchema });

export const guideRouter = createRouter();

guideRouter.openapi(
  createRoute({
    method: 'get',
    path: '/guides/nearby',
    summary: 'List the background-checked guides within 50 miles, nearest first',
    ...explorerGuard,
    request: { query: nearbyGuidesQuerySchema },
    responses: {
      200: describeJsonResponse(guideListSchema, 'A page of guides.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json(await listNearbyGuides(c.var.dependencies.db, c.var.userId, c.req.valid('query')), 200),
);

guideRouter.openapi(
  createRoute({
    method: 'get',
    path: '/guides/{id}',
    summary: 'Get the profile of a guide',
    ...explorerGuard,
    request: { params: guideParamsSchema, query: originQuerySchema },
    responses: { 200: describeJsonResponse(guideSchema, 'The guide.'), ...problemResponses },
  }),
  async (c) => {
    const viewer = { userId: c.var.userId, ...c.req.valid('query') };
    return c.json(
      await getVisibleGuide(c.var.dependencies.db, viewer, c.req.valid('param').id),
      200,
    );
  },
);

guideRouter.openapi(
  createRoute({
    method: 'get',
    path: '/referral-codes/{code}',
    summary: 'Get the guide who owns a referral code',
    ...explorerGuard,
    request: { params: z.object({ code: referralCodeSchema }) },
    responses: { 200: describeJsonResponse(guideSchema, 'The guide.'), ...problemResponses },
  }),
  async (c) => {
    const { code } = c.req.valid('param');
    const guide = await findGuideByReferralCode(
      c.var.dependencies.db,
      { userId: c.var.userId },
      code,
    );
    if (!guide) {
      throw new ProblemError(404, 'not_found', `referral code ${code} does not exist`, {
        userMessage: UNKNOWN_REFERRAL_CODE_MESSAGE,
      });
    }
    return c.json(guide, 200);
  },
);

guideRouter.openapi(
  createRoute({
    method: 'get',
    path: '/favorites',
    summary: 'List all favorite guides, newest first',
    ...explorerGuard,
    request: { query: originQuerySchema },
    responses: { 200: describeJsonResponse(guideListSchema, 'The guides.'), ...problemResponses },
  }),
  async (c) => {
    const viewer = { userId: c.var.userId, ...c.req.valid('query') };
    const items = await listFavoriteGuides(c.var.dependencies.db, viewer);
    return c.json({ items, nextCursor: null, totalCount: items.length }, 200);
  },
);

guideRouter.openapi(
  createRoute({
    method: 'put',
    path: '/favorites/{guideId}',
    summary: 'Add a favorite guide',
    ...explorerGuard,
    request: { params: favoriteParamsSchema },
    responses: { 204: { description: 'The guide is a favorite.' }, ...problemResponses },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const { userId } = c.var;
    const guide = await getVisibleGuide(db, { userId }, c.req.valid('param').guideId);
    await insertFavorite(db, userId, guide.id, clock.now());
    return c.body(null, 204);
  },
);

guideRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/favorites/{guideId}',
    summary: 'Remove a favorite guide',
    ...explorerGuard,
    request: { params: favoriteParamsSchema },
    responses: { 204: { description: 'The guide is not a favorite.' }, ...problemResponses },
  }),
  async (c) => {
    await deleteFavorite(c.var.dependencies.db, c.var.userId, c.req.valid('param').guideId);
    return c.body(null, 204);
  },
);

guideRouter.openapi(
  createRoute({
    method: 'put',
    path: '/partner/guides/{id}',
    summary: 'Create or replace a guide',
    ...partnerGuard,
    request: { params: guideParamsSchema, body: describeJsonBody(guideInputSchema) },
    responses: { 200: describeJsonResponse(partnerGuideSchema, 'The guide.'), ...problemResponses },
  }),
  async (c) => {
    const { db, clock } = c.var.dependencies;
    const guide = await saveGuide(db, c.req.valid('param').id, c.req.valid('json'));
    await retryMatchingNearGuide(db, guide.id, clock.now());
    return c.json(guide, 200);
  },
);

guideRouter.openapi(
  createRoute({
    method: 'get',
    path: '/partner/guides/{id}',
    summary: 'Get a guide with the fields that explorers do not see',
    ...partnerGuard,
    request: { params: guideParamsSchema },
    responses: { 200: describeJsonResponse(partnerGuideSchema, 'The guide.'), ...problemResponses },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const guide = await findPartnerGuide(c.var.dependencies.db, id);
    if (!guide) {
      throw createNotFoundError('guide', id);
    }
    return c.json(guide, 200);
  },
);
