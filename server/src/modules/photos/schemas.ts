import { z } from '@hono/zod-openapi';

import { createCursorSchema, createListSchema, limitParamSchema } from '../../http/pagination.js';
import {
  clientIdSchema,
  instantInputSchema,
  instantSchema,
  uuidSchema,
} from '../../http/schemas.js';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export const photoSchema = z
  .object({
    id: z.uuid(),
    tripId: z.uuid(),
    clientId: z.string(),
    url: z.string().describe("A path on this server, which needs the owner's token."),
    thumbnailUrl: z.string(),
    takenAt: instantSchema,
    watermarked: z.boolean(),
    width: z.int(),
    height: z.int(),
  })
  .openapi('Photo');

export const photoListSchema = createListSchema(photoSchema).openapi('PhotoList');

export const photoListQuerySchema = z.object({
  limit: limitParamSchema,
  cursor: createCursorSchema(z.tuple([instantInputSchema, uuidSchema])).optional(),
});

export const photoUploadSchema = z.object({
  clientId: clientIdSchema,
  takenAt: instantInputSchema,
  watermarked: z.enum(['true', 'false']).default('true'),
  file: z.file().openapi({ type: 'string', format: 'binary', description: 'JPEG, PNG or WebP.' }),
});

export const photoFileParamsSchema = z.object({ id: uuidSchema, variant: z.enum(PHOTO_VARIANTS) });

export type Photo = z.infer<typeof photoSchema>;
export type PhotoListQuery = z.infer<typeof photoListQuerySchema>;
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
