import { z } from '@hono/zod-openapi';

import {
  createDefaultedSchema,
  instantInputSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { guideIdSchema } from '../guides/schemas.js';
import { UNKNOWN_SPEED_MPS } from './eta.js';

const MAX_POINT_COUNT = 1000;

const speedSchema = z.number().describe('Meters per second. Negative when unknown.');

const guidePointSchema = z
  .object({
    guideId: guideIdSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    speedMps: createDefaultedSchema(speedSchema, UNKNOWN_SPEED_MPS),
    at: instantInputSchema,
  })
  .openapi('GuidePoint');

export type GuidePoint = z.infer<typeof guidePointSchema>;

export const locationBatchSchema = z
  .object({ points: z.array(guidePointSchema).min(1).max(MAX_POINT_COUNT) })
  .openapi('LocationBatch');

export const guideLocationSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    speedMps: speedSchema,
    at: instantSchema.describe('The time of the point, or of acceptance until a point arrives.'),
    distanceMi: z.number().describe('From the guide to the place.'),
    etaSeconds: z.int(),
    isDistanceEstimated: z.boolean().describe('True where no imported road connects the two.'),
  })
  .openapi('GuideLocation');

export type GuideLocation = z.infer<typeof guideLocationSchema>;

export const routeGeometrySchema = z
  .object({
    type: z.literal('LineString'),
    coordinates: z.array(z.array(z.number())).describe('GeoJSON positions: [lon, lat].'),
  })
  .openapi('RouteGeometry');

export type RouteGeometry = z.infer<typeof routeGeometrySchema>;
