import { z } from '@hono/zod-openapi';

import { checkCoordinatePair, positionQuerySchema } from '../../http/coordinateSchemas.js';
import { createCursorSchema, createListSchema, limitParamSchema } from '../../http/pagination.js';
import {
  createDefaultedSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  photoUrlSchema,
  tierSchema,
} from '../../http/schemas.js';
import { activityParamSchema } from '../places/parameters.js';
import { activityKeySchema } from '../places/schemas.js';
import { BACKGROUND_CHECK_RESULTS } from './tables.js';

export const guideIdSchema = createTextSchema({ max: 100 });

export const referralCodeSchema = createTextSchema({ min: 0, max: 100 }).toUpperCase();

export const guideSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    bio: z.string(),
    photoUrl: z.string().nullable().describe('An https URL, or a path on this server.'),
    tier: tierSchema,
    activities: z.array(z.string()),
    rating: z.number().describe('0 while ratingCount is 0.'),
    ratingCount: z.int(),
    baseRateCents: z.int().describe('Per hour.'),
    backgroundCheck: z
      .union([z.literal('passed'), z.null()])
      .describe('Null for any other result, which explorers never see.'),
    isAvailable: z.boolean().describe('Passed, accepting offers and not on a trip.'),
    isFavorite: z.boolean(),
    distanceMi: z.int().nullable().describe('Whole miles from the lat and lon of the request.'),
  })
  .openapi('Guide');

export type Guide = z.infer<typeof guideSchema>;

export const guideListSchema = createListSchema(guideSchema)
  .extend({ totalCount: z.int() })
  .openapi('GuideList');

export type GuideList = z.infer<typeof guideListSchema>;

export const nearbyGuidesQuerySchema = positionQuerySchema.extend({
  activity: activityParamSchema,
  // An offset, because a sort key would hold a distance finer than whole miles.
  cursor: createCursorSchema(z.int32().min(0)).optional(),
  limit: limitParamSchema,
});

export type NearbyGuidesQuery = z.infer<typeof nearbyGuidesQuerySchema>;

export const guideInputSchema = z
  .object({
    name: createTextSchema({ max: 100 }),
    bio: createDefaultedSchema(createTextSchema({ min: 0, max: 2000 }), ''),
    photoUrl: photoUrlSchema.nullable().default(null),
    tier: tierSchema,
    activities: z.array(activityKeySchema).min(1).max(100),
    backgroundCheck: z.enum(BACKGROUND_CHECK_RESULTS),
    referralCode: referralCodeSchema.min(1),
    baseRateCents: z.int().min(100).max(100_000),
    isAvailable: z.boolean(),
    lat: latitudeSchema
      .nullish()
      .describe('Omit lat and lon to keep the position. Null clears it.'),
    lon: longitudeSchema.nullish(),
    rating: z.number().min(0).max(5).default(0).describe('Used only when the guide is created.'),
    ratingCount: z.int().min(0).max(1_000_000).default(0),
  })
  .superRefine(checkCoordinatePair)
  .refine(({ rating, ratingCount }) => (ratingCount === 0 ? rating === 0 : rating >= 1), {
    path: ['rating'],
    error: 'must be between 1 and 5 with a positive ratingCount, and 0 otherwise',
  })
  .openapi('GuideInput');

export type GuideInput = z.infer<typeof guideInputSchema>;

export const partnerGuideSchema = guideSchema
  .omit({ isFavorite: true, distanceMi: true })
  .extend({
    backgroundCheck: z.enum(BACKGROUND_CHECK_RESULTS),
    isAvailable: z.boolean(),
    referralCode: z.string(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  .openapi('PartnerGuide');

export type PartnerGuide = z.infer<typeof partnerGuideSchema>;
