import { z } from '@hono/zod-openapi';

import { createListSchema } from '../../http/pagination.js';
import { LAND_TYPES, PLACE_KINDS } from './tables.js';

export const activityKeySchema = z
  .string()
  .regex(/^[a-z][a-z0-9_]{0,39}$/, 'must be 1 to 40 lowercase letters, digits or underscores');

/** A place ID in a request, parsed to the value of `places.id`. */
export const placeIdSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'must be the id of a place')
  .transform(Number);

export const landTypeSchema = z.enum(LAND_TYPES).openapi('LandType');

const boundingBoxSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .describe('West, south, east, north. West exceeds east across the antimeridian.')
  .openapi('BoundingBox');

export const activitySchema = z.object({ key: z.string(), label: z.string() }).openapi('Activity');

export const activityListSchema = createListSchema(activitySchema).openapi('ActivityList');

const landUnitSchema = z
  .object({
    id: z.string(),
    type: landTypeSchema,
    name: z.string(),
    agency: z.string(),
    authorizationMayBeRequired: z.boolean(),
    lastVerifiedAt: z.iso.date(),
  })
  .openapi('LandUnit');

const landUnitSuggestionSchema = landUnitSchema
  .extend({ bbox: boundingBoxSchema })
  .openapi('LandUnitSuggestion');

export const landUnitListSchema =
  createListSchema(landUnitSuggestionSchema).openapi('LandUnitList');

export const placeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(PLACE_KINDS).openapi('PlaceKind'),
    lat: z.number(),
    lon: z.number(),
    activities: z.array(z.string()).describe('Activity keys.'),
    photos: z.array(z.string()).describe('Each is an https URL or a path on this server.'),
    rating: z.number().describe('From 0 to 5. It is 0 when ratingCount is 0.'),
    ratingCount: z.int(),
    trailMiles: z.number().nullable(),
    elevationGainFt: z.number().nullable(),
    parkingDistanceMi: z.number().nullable(),
    timeZone: z.string().describe('An IANA time zone name.'),
    landUnitId: z.string().nullable(),
    landType: z.union([landTypeSchema, z.null()]),
    landUnit: z.union([landUnitSchema, z.null()]),
    isRemoved: z.boolean().describe('The place has left the catalog, and search omits it.'),
    distanceMi: z.number().nullable().describe('The straight line from lat and lon, when given.'),
  })
  .openapi('Place');

export const placeDetailSchema = placeSchema
  .extend({
    driveMinutes: z.int().nullable().describe('From lat and lon, when given.'),
    isDistanceEstimated: z.boolean().describe('No imported road gave driveMinutes.'),
  })
  .openapi('PlaceDetail');

export const placeListSchema = createListSchema(placeSchema).openapi('PlaceList');

export const placeSearchPageSchema = placeListSchema
  .extend({
    isQueryCorrected: z.boolean().describe('No name matches as typed; items match a correction.'),
  })
  .openapi('PlaceSearchPage');

const placeClusterSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    placeCount: z.int(),
    bbox: boundingBoxSchema,
    place: z.union([placeSchema, z.null()]).describe('Present when placeCount is 1.'),
  })
  .openapi('PlaceCluster');

export const placeClustersSchema = z
  .object({ bbox: boundingBoxSchema, totalCount: z.int(), items: z.array(placeClusterSchema) })
  .openapi('PlaceClusters');

export const serviceAreaSchema = z.object({ isAvailable: z.boolean() }).openapi('ServiceArea');

export type Activity = z.infer<typeof activitySchema>;
export type LandUnit = z.infer<typeof landUnitSchema>;
export type LandUnitSuggestion = z.infer<typeof landUnitSuggestionSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceDetail = z.infer<typeof placeDetailSchema>;
export type PlaceSearchPage = z.infer<typeof placeSearchPageSchema>;
export type PlaceClusters = z.infer<typeof placeClustersSchema>;
