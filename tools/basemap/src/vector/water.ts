import { readFile } from 'node:fs/promises';
import { area } from '@turf/area';
import type {
  Feature,
  FeatureCollection,
  LineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';
import { createFeature, isInCoverage, transformFeatures } from './geometry';
import { smoothLine, smoothRing } from './smoothing';

/** ISO 3166 codes of the countries whose coasts are not simplified. */
const DETAILED_COUNTRIES = ['USA', 'PRI', 'VIR', 'GUM', 'MNP', 'ASM', 'CAN', 'MEX', 'VGB', 'BHS'];

/** The source snaps lakes to a 1 km grid, so a smaller one has no meaningful shape. */
const MIN_LAKE_AREA_KM2 = 1;
const MIN_ISLAND_AREA_KM2 = 0.02;
const MIN_FOREIGN_AREA_KM2 = 400;

/** Water appears at the zoom where it covers about 12 square points. */
const VISIBLE_AREA_AT_ZOOM_0_KM2 = 45000;

function calculateAreaKm2(ring: Position[]): number {
  return area({ type: 'Polygon', coordinates: [ring] }) / 1e6;
}

function isLargeEnough(ring: Position[], minAreaKm2: number): boolean {
  return calculateAreaKm2(ring) >= (ring.some(isInCoverage) ? minAreaKm2 : MIN_FOREIGN_AREA_KM2);
}

async function readLand(landFile: string): Promise<Feature[]> {
  const countries: FeatureCollection<Polygon | MultiPolygon, { A3: string }> = JSON.parse(
    await readFile(landFile, 'utf8'),
  );

  return countries.features.flatMap(({ geometry, properties }) => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const toleranceM = DETAILED_COUNTRIES.includes(properties.A3) ? 1 : 3000;
    const coordinates = polygons
      .filter(([coast = []]) => isLargeEnough(coast, MIN_ISLAND_AREA_KM2))
      .map(([coast = [], ...lakes]) => [
        coast,
        ...lakes.filter((lake) => isLargeEnough(lake, MIN_LAKE_AREA_KM2)),
      ]);
    return coordinates.length > 0
      ? createFeature({ type: 'MultiPolygon', coordinates }, { toleranceM })
      : [];
  });
}

/** Returns the complement of the land: the ocean, and lakes including those on a border. */
export async function createWaterFeatures(landFile: string): Promise<Feature[]> {
  const waterBodies = await transformFeatures<Polygon>(
    await readLand(landFile),
    '-simplify variable interval=toleranceM',
    '-dissolve2 gap-fill-area=0 name=land',
    '-rectangle bbox=-180,-85.06,180,85.06 name=water',
    '-erase land target=water',
  );

  return waterBodies.flatMap(({ geometry: { coordinates } }) => {
    const [shore = []] = coordinates;
    if (!isLargeEnough(shore, MIN_LAKE_AREA_KM2)) {
      return [];
    }
    const minZoom = Math.round(Math.log2(VISIBLE_AREA_AT_ZOOM_0_KM2 / calculateAreaKm2(shore)) / 2);
    return createFeature(
      { type: 'Polygon', coordinates: coordinates.map(smoothRing) },
      { minZoom },
    );
  });
}

export async function createRiverFeatures(riverFile: string): Promise<Feature[]> {
  const rivers = await transformFeatures<LineString>(
    riverFile,
    '-clip bbox=-170,14,-52,72',
    '-each "minZoom = Math.ceil(scalerank / 2)"',
    '-filter-fields name,minZoom',
  );
  return rivers.map(({ geometry, properties }) =>
    createFeature(
      { type: 'LineString', coordinates: smoothLine(geometry.coordinates) },
      properties,
    ),
  );
}
