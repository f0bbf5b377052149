import { createRoute } from '@hono/zod-openapi';

import { describeJsonResponse, describeProblem, problemResponses } from '../../http/openApi.js';
import { createRouter } from '../../http/router.js';
import { uuidParamsSchema } from '../../http/schemas.js';
import { explorerGuard } from '../../middleware/guards.js';
import {
  photoFileParamsSchema,
  photoListQuerySchema,
  photoListSchema,
  photoSchema,
  photoUploadSchema,
} from './schemas.js';
import { listPhotos, readPhotoFile, uploadPhoto } from './service.js';

export const photoRouter = createRouter();

photoRouter.openapi(
  createRoute({
    method: 'post',
    path: '/trips/{id}/photos',
    summary: 'Upload a photo, during or after the trip',
    ...explorerGuard,
    request: {
      params: uuidParamsSchema,
      body: { required: true, content: { 'multipart/form-data': { schema: photoUploadSchema } } },
    },
    responses: {
      201: describeJsonResponse(photoSchema, 'The photo, or the first one with this `clientId`.'),
      400: describeProblem('`invalid_image` or `validation_failed`'),
      409: describeProblem('`photo_limit_reached`'),
      413: describeProblem('`body_too_large` or `image_too_large`'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, userId } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await uploadPhoto(dependencies, userId, id, c.req.valid('form')), 201);
  },
);

photoRouter.openapi(
  createRoute({
    method: 'get',
    path: '/trips/{id}/photos',
    summary: "List a trip's photos, newest first",
    ...explorerGuard,
    request: { params: uuidParamsSchema, query: photoListQuerySchema },
    responses: { 200: describeJsonResponse(photoListSchema, 'One page.'), ...problemResponses },
  }),
  async (c) => {
    const { dependencies, userId } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listPhotos(dependencies.db, userId, id, c.req.valid('query')), 200);
  },
);

photoRouter.openapi(
  createRoute({
    method: 'get',
    path: '/photos/{id}/{variant}',
    summary: 'Download a photo',
    ...explorerGuard,
    request: { params: photoFileParamsSchema },
    responses: {
      200: {
        description: 'The image.',
        content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } },
      },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { id, variant } = c.req.valid('param');
    return c.body(await readPhotoFile(c.var.dependencies, c.var.userId, id, variant), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, max-age=31536000, immutable',
      Vary: 'Authorization',
    });
  },
);
