import { createHash } from 'node:crypto';

import { parseJsonFields } from '../../http/jsonFields.js';
import { alertInputSchema } from './schemas.js';

export interface AlertPosition {
  lat: number;
  lon: number;
  accuracyM: number | null;
  locatedAt: Date;
}

export interface AlertInput {
  clientId: string;
  createdAt: Date;
  tripId: string | null;
  position: AlertPosition | null;
}

const { shape: fieldSchemas } = alertInputSchema;

function parsePosition(fields: Record<string, unknown>, createdAt: Date): AlertPosition | null {
  const lat = fieldSchemas.lat.safeParse(fields.lat).data ?? null;
  const lon = fieldSchemas.lon.safeParse(fields.lon).data ?? null;
  // A receiver without a fix reports (0, 0).
  if (lat === null || lon === null || (lat === 0 && lon === 0)) {
    return null;
  }
  return {
    lat,
    lon,
    accuracyM: fieldSchemas.accuracyM.safeParse(fields.accuracyM).data ?? null,
    locatedAt: fieldSchemas.locatedAt.safeParse(fields.locatedAt).data ?? createdAt,
  };
}

/** Extracts the usable fields of a request body. Any text yields an alert. */
export function parseAlertInput(bodyText: string, now: Date): AlertInput {
  const fields = parseJsonFields(bodyText);
  const createdAt = fieldSchemas.createdAt.safeParse(fields.createdAt).data ?? now;
  // Without a clientId, a retry is recognized by its identical body and createdAt.
  const bodyHash = createHash('sha256').update(createdAt.toISOString()).update(bodyText);
  return {
    clientId: fieldSchemas.clientId.safeParse(fields.clientId).data ?? bodyHash.digest('hex'),
    createdAt,
    tripId: fieldSchemas.tripId.safeParse(fields.tripId).data ?? null,
    position: parsePosition(fields, createdAt),
  };
}
