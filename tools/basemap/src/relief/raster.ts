import { readFile } from 'node:fs/promises';
import { runProgram } from '../system';
import { getMercatorBounds, TILE_SIZE, type TileRange } from '../tileGrid';

/** Returns 0 at `start`, 1 at `end` and a smooth step between them. `end` may be the lower value. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function readSample(samples: ArrayLike<number>, index: number): number {
  return samples[index] ?? 0;
}

interface WarpOptions {
  range: TileRange;
  resampling: 'cubic' | 'cubicspline';
  dataType: 'Byte' | 'Float32';
}

/** Resamples an EPSG:4326 raster to the pixels of `range`, and returns its bands in sequence. */
export async function warpRaster(
  inputFile: string,
  outputFile: string,
  { range, resampling, dataType }: WarpOptions,
): Promise<Buffer> {
  await runProgram(
    'gdalwarp',
    ['-overwrite'],
    ['-s_srs', 'EPSG:4326'],
    ['-t_srs', 'EPSG:3857'],
    ['-te', ...getMercatorBounds(range)],
    ['-ts', range.columnCount * TILE_SIZE, range.rowCount * TILE_SIZE],
    ['-r', resampling],
    ['-ot', dataType],
    ['-of', 'ENVI'],
    ['-co', 'INTERLEAVE=BSQ'],
    [inputFile, outputFile],
  );
  return readFile(outputFile);
}
