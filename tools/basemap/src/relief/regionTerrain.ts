import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FEET_PER_UNIT, type Region } from '../config';
import { runProgram, withTemporaryDirectory } from '../system';
import { projectPosition, TILE_SIZE, type TileRange } from '../tileGrid';
import { interpolate, readSample, smoothStep, warpRaster } from './raster';
import { FLAT_SHADE, type Terrain } from './terrain';

export const REGION_MIN_ZOOM = 8;
export const REGION_MAX_ZOOM = 11;

/** gdaldem shades level ground as `FLAT_SHADE` under a light at this angle. */
const LIGHT_ALTITUDE_DEGREES = (Math.asin((FLAT_SHADE - 1) / 254) * 180) / Math.PI;

interface ElevationModel {
  elevations: Float32Array;
  hillshade: Uint8Array;
}

function readElevationModel(region: Region, range: TileRange): Promise<ElevationModel> {
  const [, south, , north] = region.bounds;
  const mercatorScale = 1 / Math.cos(((south + north) / 2) * (Math.PI / 180));
  const metersPerUnit = FEET_PER_UNIT[region.elevationUnit] / FEET_PER_UNIT.meters;
  // Resampling to a lower zoom flattens slopes.
  const exaggeration = 1.3 * 1.15 ** (REGION_MAX_ZOOM - range.zoom);

  return withTemporaryDirectory(async (directory) => {
    const elevationFile = path.join(directory, 'elevation.bin');
    const hillshadeFile = path.join(directory, 'hillshade.bin');
    const bytes = await warpRaster(region.elevationFile, elevationFile, {
      range,
      resampling: 'cubicspline',
      dataType: 'Float32',
    });
    await runProgram(
      'gdaldem',
      ['hillshade', elevationFile, hillshadeFile],
      ['-z', exaggeration * mercatorScale * metersPerUnit],
      ['-alt', LIGHT_ALTITUDE_DEGREES],
      ['-of', 'ENVI'],
    );
    return {
      elevations: new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4),
      hillshade: await readFile(hillshadeFile),
    };
  });
}

/** Returns a weight for each pixel along one axis: 0 outside `start` to `end`, 1 well inside. */
function createFadeWeights(
  zoom: number,
  firstTile: number,
  tileCount: number,
  [start, end]: [number, number],
): Float32Array {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const fadeWidth = 56 * 1.3 ** (zoom - REGION_MIN_ZOOM);
  return Float32Array.from({ length: tileCount * TILE_SIZE }, (_, index) => {
    const pixel = firstTile * TILE_SIZE + index;
    return smoothStep(3, fadeWidth, Math.min(pixel - start * worldSize, end * worldSize - pixel));
  });
}

/**
 * Blends the region's elevation model into the national `terrain`, in place. JPEG has no
 * alpha, so a region's tiles continue as national terrain beyond its faded edge.
 */
export async function blendRegionTerrain(terrain: Terrain, region: Region): Promise<void> {
  const { range, shade, vegetation, alpine } = terrain;
  const { bounds, lowerTreeLineFt, upperTreeLineFt } = region;
  const { elevations, hillshade } = await readElevationModel(region, range);
  const [left, top] = projectPosition(bounds[0], bounds[3]);
  const [right, bottom] = projectPosition(bounds[2], bounds[1]);
  const columnWeights = createFadeWeights(range.zoom, range.x, range.columnCount, [left, right]);
  const rowWeights = createFadeWeights(range.zoom, range.y, range.rowCount, [top, bottom]);
  const width = columnWeights.length;
  const feetPerUnit = FEET_PER_UNIT[region.elevationUnit];

  elevations.forEach((elevation, index) => {
    const weight =
      readSample(columnWeights, index % width) * readSample(rowWeights, Math.floor(index / width));
    if (weight === 0) {
      return;
    }
    const elevationFt = elevation * feetPerUnit;
    const forest = 255 * smoothStep(lowerTreeLineFt - 700, lowerTreeLineFt + 1100, elevationFt);
    const rock = 255 * smoothStep(upperTreeLineFt - 700, upperTreeLineFt + 700, elevationFt);
    shade[index] = Math.round(
      interpolate(readSample(shade, index), readSample(hillshade, index), weight),
    );
    vegetation[index] = Math.round(
      interpolate(readSample(vegetation, index), forest, 0.55 * weight),
    );
    alpine[index] = Math.round(interpolate(readSample(alpine, index), rock, weight));
  });
}
