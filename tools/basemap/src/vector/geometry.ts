import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  Geometry,
  Point,
  Position,
} from 'geojson';
import mapshaper from 'mapshaper';
import type { Bounds } from '../tileGrid';

/** The states and inhabited territories, with a margin. */
const COVERAGE: Bounds[] = [
  [-129, 23.5, -63, 51], // Contiguous states
  [-179.9, 51, -129, 72], // Alaska
  [172, 51, 179.9, 54], // Western Aleutians
  [-161, 18, -154, 23], // Hawaii
  [-68, 17, -64, 19], // Puerto Rico and the Virgin Islands
  [144, 13, 147, 21], // Guam and the Northern Marianas
  [-171.2, -15, -169, -11], // American Samoa
];

export function isInCoverage([lon = 0, lat = 0]: Position): boolean {
  return COVERAGE.some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
}

export function createFeature<Shape extends Geometry>(
  geometry: Shape,
  properties: GeoJsonProperties,
): Feature<Shape> {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  coordinates: Position,
  properties: GeoJsonProperties,
): Feature<Point> {
  return createFeature({ type: 'Point', coordinates }, properties);
}

/** Runs mapshaper `commands` on a file or on features, and returns single-part features. */
export async function transformFeatures<Shape extends Geometry>(
  input: string | Feature[],
  ...commands: string[]
): Promise<Feature<Shape>[]> {
  const isFile = typeof input === 'string';
  const outputs = await mapshaper.applyCommands(
    [
      `-i "${isFile ? input : 'input.json'}"`,
      ...commands,
      '-explode',
      '-o output.json format=geojson geojson-type=FeatureCollection',
    ].join(' '),
    isFile ? {} : { 'input.json': { type: 'FeatureCollection', features: input } },
  );
  const collection: FeatureCollection<Shape> = JSON.parse(String(outputs['output.json']));
  return collection.features.filter((feature) => feature.geometry !== null);
}
