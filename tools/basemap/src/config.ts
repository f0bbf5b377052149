import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

function createConfigSchema(dataDirectory: string) {
  const inputFile = z
    .string()
    .transform((file) => path.resolve(dataDirectory, file))
    .refine(existsSync, { error: ({ input }) => `File not found: ${String(input)}` });
  const lon = z.number().min(-180).max(180);
  const lat = z.number().min(-85).max(85);

  return z.strictObject({
    inputs: z.strictObject({
      shadedRelief: inputFile,
      satelliteImage: inputFile,
      counties: inputFile,
      rivers: inputFile,
      countryBorders: inputFile,
      land: inputFile,
      states: inputFile,
      towns: inputFile,
      font: inputFile,
    }),
    regions: z.array(
      z.strictObject({
        id: z.string().regex(/^[a-z0-9-]+$/),
        elevationFile: inputFile,
        elevationUnit: z.enum(['feet', 'meters']),
        bounds: z
          .tuple([lon, lat, lon, lat])
          .refine(
            ([west, south, east, north]) => west < east && south < north,
            'Expected [west, south, east, north]',
          ),
        lowerTreeLineFt: z.number(),
        upperTreeLineFt: z.number(),
        landmarks: z.array(
          z.strictObject({
            kind: z.enum(['peak', 'area']),
            name: z.string(),
            position: z.tuple([lon, lat]),
            minZoom: z.int().min(8).max(12),
          }),
        ),
      }),
    ),
  });
}

export type Config = z.infer<ReturnType<typeof createConfigSchema>>;
export type Inputs = Config['inputs'];
export type Region = Config['regions'][number];

export const FEET_PER_UNIT: Record<Region['elevationUnit'], number> = { feet: 1, meters: 3.28084 };

export async function readConfig(configFile: string, dataDirectory: string): Promise<Config> {
  const json: unknown = JSON.parse(await readFile(configFile, 'utf8'));
  const result = createConfigSchema(dataDirectory).safeParse(json);
  if (!result.success) {
    throw new Error(`${configFile} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
