import { z } from '@hono/zod-openapi';

import { createTextSchema } from './schemas.js';

/** An idempotency key that the client chooses. It need not be a UUID, and keeps its letter case. */
export const clientIdSchema = createTextSchema({ max: 100 });

/** Fits an `integer` column. `z.int32()` would be documented as `number` in the OpenAPI file. */
export const nonNegativeIntegerSchema = z.int().min(0).max(2_147_483_647);

/** Refuses `//host` and `/\host`, which a URL parser resolves to another server. */
export const photoUrlSchema = createTextSchema({ max: 2000 }).regex(
  /^(https:\/\/|\/)[^/\\\s]/,
  'must be an https URL or a path on this server',
);

/** Like `schema.default`, which does not apply to null. */
export function createDefaultedSchema<Value>(
  schema: z.ZodType<Value>,
  defaultValue: Value,
): z.ZodType<Value> {
  return schema
    .nullish()
    .transform((value) => value ?? defaultValue)
    .meta({ default: defaultValue });
}
