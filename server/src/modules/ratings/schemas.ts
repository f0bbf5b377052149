import { z } from '@hono/zod-openapi';

import { createTextSchema, uuidSchema } from '../../http/schemas.js';

const starsSchema = z.int().min(1).max(5);

export const ratingSchema = z
  .object({ tripId: uuidSchema, stars: starsSchema, comment: z.string().nullable() })
  .openapi('Rating');

export type Rating = z.infer<typeof ratingSchema>;

export const ratingRequestSchema = z
  .object({
    tripId: uuidSchema,
    stars: starsSchema,
    comment: createTextSchema({ min: 0, max: 500 }).nullish(),
  })
  .openapi('RatingRequest');
