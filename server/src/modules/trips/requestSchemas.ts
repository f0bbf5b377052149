import { z } from '@hono/zod-openapi';

import { checkCoordinatePair } from '../../http/coordinateSchemas.js';
import { createCursorSchema, limitParamSchema } from '../../http/pagination.js';
import {
  clientIdSchema,
  createDefaultedSchema,
  createTextSchema,
  instantInputSchema,
  latitudeSchema,
  longitudeSchema,
  nonNegativeIntegerSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { guideIdSchema, referralCodeSchema } from '../guides/schemas.js';
import { activityKeySchema, placeIdSchema } from '../places/schemas.js';

const MAX_GROUP_SIZE = 8;
const DEFAULT_DURATION_MINUTES = 120;
const MAX_DURATION_MINUTES = 7 * 24 * 60;

const tripFormSchema = z
  .object({
    placeId: placeIdSchema,
    activity: activityKeySchema,
    groupSize: z.int().min(1).max(MAX_GROUP_SIZE),
    scheduledFor: instantInputSchema
      .nullish()
      .describe('From 1 to 72 hours ahead. Absent for Now.'),
    referralCode: referralCodeSchema.nullish(),
    requestedGuideId: guideIdSchema.nullish(),
    acceptHigherTier: createDefaultedSchema(z.boolean(), false),
    maxRateCents: nonNegativeIntegerSchema
      .nullish()
      .describe('The hourly limit for higher-tier guides.'),
    notes: createTextSchema({ min: 0, max: 1000 }).nullish(),
    lat: latitudeSchema.nullish().describe('Where the explorer is. It is checked and not stored.'),
    lon: longitudeSchema.nullish(),
  })
  .superRefine(checkCoordinatePair)
  .refine((form) => !form.acceptHigherTier || typeof form.maxRateCents === 'number', {
    path: ['maxRateCents'],
    error: 'is required when acceptHigherTier is true',
    params: { userMessage: 'Set a maximum rate for higher-tier guides.' },
  });

export type TripForm = z.infer<typeof tripFormSchema>;

export const tripRequestSchema = tripFormSchema
  .safeExtend({ clientId: clientIdSchema })
  .openapi('TripRequest');

export type TripRequest = z.infer<typeof tripRequestSchema>;

export const estimateRequestSchema = tripFormSchema
  .safeExtend({
    durationMinutes: createDefaultedSchema(
      z.int().min(1).max(MAX_DURATION_MINUTES),
      DEFAULT_DURATION_MINUTES,
    ),
  })
  .openapi('TripEstimateRequest');

export type EstimateRequest = z.infer<typeof estimateRequestSchema>;

export const tripListQuerySchema = z.object({
  filter: z
    .enum(['upcoming', 'active', 'open', 'past'])
    .optional()
    .describe('`open` selects both upcoming and active trips.'),
  cursor: createCursorSchema(z.tuple([instantInputSchema, uuidSchema])).optional(),
  limit: limitParamSchema,
});

export type TripListQuery = z.infer<typeof tripListQuerySchema>;

export const cancelRequestSchema = z
  .object({
    expectedFeeCents: createDefaultedSchema(nonNegativeIntegerSchema, 0).describe(
      'The fee that the explorer has seen.',
    ),
  })
  .openapi('CancelRequest');

export const assignedTripsQuerySchema = z.object({
  guideId: guideIdSchema.optional(),
  cursor: createCursorSchema(guideIdSchema).optional(),
  limit: limitParamSchema,
});

export type AssignedTripsQuery = z.infer<typeof assignedTripsQuerySchema>;

export const actingGuideQuerySchema = z.object({
  guideId: guideIdSchema
    .optional()
    .describe('When given, the request fails with 409 unless this guide holds the trip.'),
});

export const statusRequestSchema = z
  .object({ status: z.enum(['guide_en_route', 'arrived', 'in_progress', 'completed']) })
  .openapi('TripStatusRequest');

export type ReportedStatus = z.infer<typeof statusRequestSchema>['status'];
