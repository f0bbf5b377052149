import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Feature, FeatureCollection, LineString, Position } from 'geojson';
import { FEET_PER_UNIT, type Region } from '../config';
import { runProgram, withTemporaryDirectory } from '../system';
import type { Bounds } from '../tileGrid';
import { createFeature } from './geometry';

const INTERVAL_FT = 100;
const INDEX_INTERVAL_FT = 500;

/** Elevation models have plateaus at round values, where an exact level would trace cell edges. */
const LEVEL_OFFSET_FT = 6;
const RESOLUTION_DEGREES = 0.0004;
const MIN_VERTEX_COUNT = 24;
const FADE_WIDTH_DEGREES = 0.03;
const FADE_STEP_COUNT = 5;

interface Segment {
  opacity: number;
  coordinates: Position[];
}

/** Splits `line` into segments whose opacity decreases toward the edge of the bounds. */
function splitByOpacity(line: Position[], [west, south, east, north]: Bounds): Segment[] {
  const segments: Segment[] = [];
  for (const [lon = 0, lat = 0] of line) {
    const edgeDistance = Math.min(lon - west, east - lon, lat - south, north - lat);
    const opacity = Math.min(
      1,
      Math.ceil((FADE_STEP_COUNT * edgeDistance) / FADE_WIDTH_DEGREES) / FADE_STEP_COUNT,
    );
    const segment = segments.at(-1);
    segment?.coordinates.push([lon, lat]);
    if (segment?.opacity !== opacity) {
      segments.push({ opacity, coordinates: [[lon, lat]] });
    }
  }
  return segments.filter(({ opacity, coordinates }) => opacity > 0 && coordinates.length > 1);
}

function traceContours(region: Region): Promise<FeatureCollection<LineString, { level: number }>> {
  const feetPerUnit = FEET_PER_UNIT[region.elevationUnit];
  return withTemporaryDirectory(async (directory) => {
    const elevationFile = path.join(directory, 'elevation.tif');
    const contourFile = path.join(directory, 'contours.geojson');
    await runProgram(
      'gdalwarp',
      ['-te', ...region.bounds],
      ['-tr', RESOLUTION_DEGREES, RESOLUTION_DEGREES],
      ['-r', 'cubicspline'],
      ['-ot', 'Float32'],
      [region.elevationFile, elevationFile],
    );
    await runProgram(
      'gdal_contour',
      ['-a', 'level'],
      ['-i', INTERVAL_FT / feetPerUnit],
      ['-off', LEVEL_OFFSET_FT / feetPerUnit],
      ['-lco', 'COORDINATE_PRECISION=6'],
      [elevationFile, contourFile],
    );
    return JSON.parse(await readFile(contourFile, 'utf8'));
  });
}

export async function createContourFeatures(region: Region): Promise<Feature[]> {
  const { features } = await traceContours(region);
  return features
    .filter(({ geometry }) => geometry.coordinates.length >= MIN_VERTEX_COUNT)
    .flatMap(({ geometry, properties }) => {
      const levelFt = properties.level * FEET_PER_UNIT[region.elevationUnit];
      const elevationFt = Math.round(levelFt / INTERVAL_FT) * INTERVAL_FT;
      const isIndex = elevationFt % INDEX_INTERVAL_FT === 0;
      const name = `${elevationFt.toLocaleString('en-US')} ft`;
      return splitByOpacity(geometry.coordinates, region.bounds).map(({ opacity, coordinates }) =>
        createFeature(
          { type: 'LineString', coordinates },
          { name, isIndex, opacity, minZoom: isIndex ? 10 : 12 },
        ),
      );
    });
}
