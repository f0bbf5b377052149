import path from 'node:path';
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { ImportError } from './importError.js';
import { parseJson, readTextChunks } from './readers/textFile.js';

export const ENTITY_FIELDS = {
  places: {
    required: ['kind', 'name'],
    optional: [
      'sourceId',
      'lat',
      'lon',
      'activities',
      'photos',
      'rating',
      'ratingCount',
      'trailMiles',
      'elevationGainFt',
      'parkingDistanceMi',
    ],
  },
  'land-units': {
    required: ['type', 'name', 'agency'],
    optional: ['sourceId', 'authorizationMayBeRequired', 'lastVerifiedAt'],
  },
  roads: {
    required: [],
    optional: ['sourceId', 'name', 'direction', 'roadClass', 'speedMph'],
  },
};

const manifestSchema = z
  .strictObject({
    source: z.string().trim().min(1).max(100),
    entityType: z.enum(['places', 'land-units', 'roads']),
    file: z.string().trim().min(1),
    crs: z.string().optional(),
    decimalSeparator: z.enum(['.', ',']).optional(),
    columnMappings: z.record(z.string(), z.string().trim().min(1)).default({}),
    valueMappings: z.record(z.string(), z.record(z.string(), z.unknown())).default({}),
    defaults: z.record(z.string(), z.unknown()).default({}),
  })
  .superRefine((manifest, context) => {
    const addIssue = (issuePath: string[], message: string): void =>
      context.addIssue({ code: 'custom', path: issuePath, message });
    const { required, optional } = ENTITY_FIELDS[manifest.entityType];
    const fields = [...required, ...optional];

    for (const section of ['columnMappings', 'valueMappings', 'defaults'] as const) {
      for (const field of Object.keys(manifest[section]).filter((key) => !fields.includes(key))) {
        addIssue([section, field], `unknown field; expected one of ${fields.join(', ')}`);
      }
    }
    for (const field of required) {
      if (!(field in manifest.columnMappings || field in manifest.defaults)) {
        addIssue(['columnMappings', field], `${field} needs a column mapping or a default`);
      }
    }
    for (const field of Object.keys(manifest.valueMappings)) {
      if (!(field in manifest.columnMappings)) {
        addIssue(['valueMappings', field], `${field} has no column mapping to translate`);
      }
    }
  });

export type Manifest = z.infer<typeof manifestSchema>;

/** Reads and validates a manifest. The returned `file` is an absolute path. */
export async function readManifest(manifestPath: string): Promise<Manifest> {
  const json = parseJson(await text(readTextChunks(manifestPath)), 'manifest');
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new ImportError(`manifest is invalid:\n${z.prettifyError(result.error)}`);
  }
  return { ...result.data, file: path.resolve(path.dirname(manifestPath), result.data.file) };
}
