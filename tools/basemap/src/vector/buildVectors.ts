import path from 'node:path';
import type { Inputs, Region } from '../config';
import { WORLD_BOUNDS } from '../tileGrid';
import { createBorderFeatures } from './borders';
import { createContourFeatures } from './contours';
import { createPointFeature } from './geometry';
import { createAreaLabelFeatures, createTownFeatures } from './labels';
import { writeVectorArchive } from './vectorArchive';
import { createRiverFeatures, createWaterFeatures } from './water';

export async function buildNationalVectors(inputs: Inputs, outputDirectory: string): Promise<void> {
  await writeVectorArchive(path.join(outputDirectory, 'national-vectors.pmtiles'), {
    bounds: WORLD_BOUNDS,
    minZoom: 0,
    maxZoom: 8,
    detailTolerance: 1,
    layers: {
      area_labels: await createAreaLabelFeatures(inputs.states),
      towns: await createTownFeatures(inputs.towns),
      rivers: await createRiverFeatures(inputs.rivers),
      borders: await createBorderFeatures(inputs),
      water: await createWaterFeatures(inputs.land),
    },
  });
}

export async function buildRegionVectors(region: Region, outputDirectory: string): Promise<void> {
  await writeVectorArchive(path.join(outputDirectory, `${region.id}-vectors.pmtiles`), {
    bounds: region.bounds,
    minZoom: 8,
    maxZoom: 12,
    detailTolerance: 2,
    layers: {
      contours: await createContourFeatures(region),
      landmarks: region.landmarks.map(({ position, ...properties }) =>
        createPointFeature(position, properties),
      ),
    },
  });
}
