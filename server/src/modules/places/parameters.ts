import { z } from '@hono/zod-openapi';

import { originQuerySchema } from '../../http/coordinateSchemas.js';
import { createCursorSchema, limitParamSchema } from '../../http/pagination.js';
import {
  createNumericParamSchema,
  createTextSchema,
  instantInputSchema,
  latitudeParamSchema,
  longitudeParamSchema,
} from '../../http/schemas.js';
import { activityKeySchema, landTypeSchema } from './schemas.js';

const MAX_ZOOM = 22;
const MAX_REPEAT_COUNT = 50;

/** Hono passes one occurrence of a query parameter as a string, and several as an array. */
function createRepeatedParamSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.preprocess((value) => [value].flat(), z.array(schema).max(MAX_REPEAT_COUNT)).default([]);
}

const edgesSchema = z
  .tuple([longitudeParamSchema, latitudeParamSchema, longitudeParamSchema, latitudeParamSchema])
  .refine(([, south, , north]) => south <= north);

const bboxParamSchema = z
  .string()
  .describe('west,south,east,north. West exceeds east across the antimeridian.')
  .transform((text, context) => {
    const { data } = edgesSchema.safeParse(text.split(','));
    if (!data) {
      context.addIssue(
        'must be west,south,east,north, with longitudes from -180 to 180 and -90 <= south <= north <= 90',
      );
      return z.NEVER;
    }
    return data;
  });

const queryParamSchema = createTextSchema({ min: 0, max: 200 }).default('');

export const activityParamSchema = createRepeatedParamSchema(activityKeySchema);

const filterQuerySchema = originQuerySchema.safeExtend({
  activity: activityParamSchema,
  landType: createRepeatedParamSchema(landTypeSchema),
});

export const placeQuerySchema = filterQuerySchema.safeExtend({
  query: queryParamSchema,
  bbox: bboxParamSchema.optional(),
  cursor: createCursorSchema(z.object({ distanceM: z.number(), id: z.int() })).optional(),
  limit: limitParamSchema,
});

export const clusterQuerySchema = filterQuerySchema.safeExtend({
  bbox: bboxParamSchema,
  zoom: createNumericParamSchema(z.number().min(0).max(MAX_ZOOM)),
});

export const landUnitQuerySchema = z.object({
  query: queryParamSchema,
  cursor: createCursorSchema(z.object({ area: z.number(), id: z.int() })).optional(),
  limit: limitParamSchema,
});

export const savedQuerySchema = originQuerySchema.safeExtend({
  cursor: createCursorSchema(
    z.object({ createdAt: instantInputSchema, placeId: z.int() }),
  ).optional(),
  limit: limitParamSchema,
});

export const tileParamsSchema = z.object({
  z: createNumericParamSchema(z.int().min(0).max(MAX_ZOOM)),
  x: createNumericParamSchema(z.int().min(0)),
  y: createNumericParamSchema(z.int().min(0)),
});
