import { z } from '@hono/zod-openapi';

import type { Coordinates } from '../modules/routing/distance.js';
import { latitudeParamSchema, longitudeParamSchema } from './schemas.js';

/** A refinement for an object with optional `lat` and `lon`, which names the missing one. */
export function checkCoordinatePair(
  { lat, lon }: { lat?: number | null; lon?: number | null },
  context: z.RefinementCtx,
): void {
  if (typeof lat !== typeof lon) {
    const path = [typeof lon === 'number' ? 'lat' : 'lon'];
    context.addIssue({ code: 'custom', path, message: 'lat and lon must be given together' });
  }
}

export const positionQuerySchema = z.object({
  lat: latitudeParamSchema,
  lon: longitudeParamSchema,
});

/** The optional position that distances are measured from. */
export const originQuerySchema = positionQuerySchema.partial().superRefine(checkCoordinatePair);

export function readOrigin({ lat, lon }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}
