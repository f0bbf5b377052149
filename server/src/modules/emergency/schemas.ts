import { z } from '@hono/zod-openapi';

import { createCursorSchema, createListSchema } from '../../http/pagination.js';
import {
  createTextSchema,
  instantInputSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from '../../http/schemas.js';

/** Documents the request. The route discards a field that violates it and keeps the alert. */
export const alertInputSchema = z
  .object({
    clientId: createTextSchema({ max: 100 }),
    createdAt: instantInputSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    accuracyM: z.number().min(0).nullable(),
    locatedAt: instantInputSchema.nullish(),
    tripId: uuidSchema.nullish(),
  })
  .openapi('EmergencyAlertInput');

export const alertSchema = z
  .object({
    id: uuidSchema,
    clientId: z.string(),
    userId: uuidSchema.nullable().describe('Null once the account is deleted.'),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    tripId: uuidSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    accuracyM: z.number().nullable(),
    locatedAt: instantSchema.nullable().describe('When the phone measured the position.'),
    createdAt: instantSchema.describe("When the explorer raised the alert, on the phone's clock."),
    deliveredAt: instantSchema.describe("When the alert entered the operator's list."),
    acknowledgedAt: instantSchema.nullable().describe('When the operator acknowledged it.'),
  })
  .openapi('EmergencyAlert');

export const alertListSchema = createListSchema(alertSchema).openapi('EmergencyAlertList');

const alertSortKeySchema = z.object({ deliveredAt: instantInputSchema, id: uuidSchema });

export type AlertSortKey = z.infer<typeof alertSortKeySchema>;

export const alertListQuerySchema = z.object({
  cursor: createCursorSchema(alertSortKeySchema).optional(),
});
