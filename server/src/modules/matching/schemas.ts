import { z } from '@hono/zod-openapi';

import { createCursorSchema, createListSchema } from '../../http/pagination.js';
import { createNumericParamSchema, instantSchema, uuidSchema } from '../../http/schemas.js';
import { guideIdSchema } from '../guides/schemas.js';
import type { OfferRow } from './tables.js';

const MAX_OFFER_PAGE_SIZE = 1000;

export const offerSchema = z
  .object({
    id: uuidSchema,
    tripId: uuidSchema,
    guideId: z.string(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .openapi('Offer');

export type Offer = z.infer<typeof offerSchema>;

export const offerListSchema = createListSchema(offerSchema).openapi('OfferList');

export const offerListQuerySchema = z.object({
  guideId: guideIdSchema.optional(),
  tripId: uuidSchema.optional(),
  cursor: createCursorSchema(uuidSchema).optional(),
  limit: createNumericParamSchema(z.int().min(1).max(MAX_OFFER_PAGE_SIZE)).default(
    MAX_OFFER_PAGE_SIZE,
  ),
});

export type OfferListQuery = z.infer<typeof offerListQuerySchema>;

export function serializeOffer({ id, tripId, guideId, createdAt, expiresAt }: OfferRow): Offer {
  return {
    id,
    tripId,
    guideId,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}
