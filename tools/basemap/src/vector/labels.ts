import { readFile } from 'node:fs/promises';
import type { Feature } from 'geojson';
import { projectPosition, TILE_SIZE } from '../tileGrid';
import { createPointFeature, isInCoverage, transformFeatures } from './geometry';

const WATER_LABELS: [name: string, lon: number, lat: number, minZoom: number][] = [
  ['Pacific Ocean', -137, 31, 1],
  ['Atlantic Ocean', -62, 32, 1],
  ['Gulf of Alaska', -145, 57.5, 3],
  ['Bering Sea', -175, 57.5, 3],
  ['Caribbean Sea', -72, 15.5, 3],
  ['Lake Superior', -87.2, 47.6, 4],
  ['Lake Michigan', -87.05, 43.2, 5],
  ['Lake Huron', -82.4, 44.9, 5],
  ['Lake Erie', -81.2, 42.2, 5],
  ['Lake Ontario', -77.8, 43.63, 5],
  ['Great Salt Lake', -112.6, 41.15, 6],
  ['Lake Okeechobee', -80.82, 26.95, 7],
  ['Lake Tahoe', -120.03, 39.1, 7],
  ['Yellowstone Lake', -110.35, 44.47, 8],
];

/** The smallest population that gets a label, indexed by zoom. Every town appears after that. */
const MIN_POPULATIONS = [Infinity, Infinity, 700_000, 280_000, 100_000, 25_000, 4000, 700];
const TOWN_CELL_SIZE = 64;

/** GeoNames feature codes of neighborhoods and of historical or abandoned places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

/** GeoNames IDs of entries that have the population of a whole metropolitan area. */
const EXCLUDED_IDS = ['4295940', '4300488', '7289169'];

/** Ranks the seats of states and counties above other towns of their size. */
const POPULATION_WEIGHTS: Record<string, number> = { PPLA: 2, PPLA2: 1.5 };

interface Town {
  name: string;
  position: [lon: number, lat: number];
  featureCode: string;
  population: number;
}

function parseTown(line: string): Town {
  const columns = line.split('\t');
  const [, name = '', , , lat, lon, , featureCode = '', countryCode] = columns;
  const weight = countryCode === 'US' ? (POPULATION_WEIGHTS[featureCode] ?? 1) : 0.5;
  return {
    name,
    position: [Number(lon), Number(lat)],
    featureCode,
    population: Number(columns[14]) * weight,
  };
}

/** Gives each town the first zoom at which it is the largest in its grid cell. */
export async function createTownFeatures(townFile: string): Promise<Feature[]> {
  const towns = (await readFile(townFile, 'utf8'))
    .split('\n')
    .filter((line) => !EXCLUDED_IDS.some((id) => line.startsWith(`${id}\t`)))
    .map(parseTown)
    .filter(
      (town) => isInCoverage(town.position) && !EXCLUDED_FEATURE_CODES.includes(town.featureCode),
    )
    .sort((first, second) => second.population - first.population);
  const occupiedCells = new Set<string>();

  return towns.map(({ name, position, population }) => {
    const projectedPosition = projectPosition(...position);
    const levels = MIN_POPULATIONS.map((minPopulation, zoom) => {
      const cellCount = (2 ** zoom * TILE_SIZE) / TOWN_CELL_SIZE;
      const cell = [
        zoom,
        ...projectedPosition.map((value) => Math.floor(value * cellCount)),
      ].join();
      return { zoom, minPopulation, cell };
    });
    const level = levels.find(
      ({ cell, minPopulation }) => population >= minPopulation && !occupiedCells.has(cell),
    );
    levels.forEach(({ cell }) => occupiedCells.add(cell));
    return createPointFeature(position, {
      name,
      minZoom: level?.zoom ?? MIN_POPULATIONS.length,
      magnitude: Math.round(2 * Math.log10(population + 1)) / 2,
    });
  });
}

export async function createAreaLabelFeatures(stateFile: string): Promise<Feature[]> {
  const stateLabels = await transformFeatures(
    stateFile,
    '-target states',
    `-each "kind = 'state', minZoom = this.area > 1.3e11 ? 3 : this.area > 3e10 ? 4 : 5"`,
    '-points inner',
  );
  const waterLabels = WATER_LABELS.map(([name, lon, lat, minZoom]) =>
    createPointFeature([lon, lat], { kind: 'water', name, minZoom }),
  );
  return [...stateLabels, ...waterLabels];
}
