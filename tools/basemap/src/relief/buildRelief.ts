import path from 'node:path';
import { writeArchive, type Tile } from '../archive';
import type { Config, Region } from '../config';
import { withTemporaryDirectory } from '../system';
import { containsTile, getTileRange, listTiles, WORLD_BOUNDS } from '../tileGrid';
import {
  NATIONAL_BOUNDS,
  NATIONAL_MAX_ZOOM,
  readNationalTerrain,
  writeNationalTerrain,
} from './nationalTerrain';
import { blendRegionTerrain, REGION_MAX_ZOOM, REGION_MIN_ZOOM } from './regionTerrain';
import { renderFlatTile, renderTerrainTile } from './terrain';

async function* generateNationalTiles(terrainFile: string): AsyncGenerator<Tile> {
  const flatTile = await renderFlatTile();
  for (let zoom = 0; zoom <= NATIONAL_MAX_ZOOM; zoom++) {
    const terrain = await readNationalTerrain(terrainFile, getTileRange(NATIONAL_BOUNDS, zoom));
    for (const [x, y] of listTiles(getTileRange(WORLD_BOUNDS, zoom))) {
      const data = containsTile(terrain.range, x, y)
        ? await renderTerrainTile(terrain, x, y)
        : flatTile;
      yield { zoom, x, y, data };
    }
  }
}

async function* generateRegionTiles(terrainFile: string, region: Region): AsyncGenerator<Tile> {
  for (let zoom = REGION_MIN_ZOOM; zoom <= REGION_MAX_ZOOM; zoom++) {
    const terrain = await readNationalTerrain(terrainFile, getTileRange(region.bounds, zoom));
    await blendRegionTerrain(terrain, region);
    for (const [x, y] of listTiles(terrain.range)) {
      yield { zoom, x, y, data: await renderTerrainTile(terrain, x, y) };
    }
  }
}

export function buildRelief({ inputs, regions }: Config, outputDirectory: string): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const terrainFile = await writeNationalTerrain(inputs, directory);
    const archives = [
      { id: 'national', bounds: WORLD_BOUNDS, tiles: generateNationalTiles(terrainFile) },
      ...regions.map((region) => ({ ...region, tiles: generateRegionTiles(terrainFile, region) })),
    ];
    for (const { id, bounds, tiles } of archives) {
      await writeArchive(
        path.join(outputDirectory, `${id}-relief.pmtiles`),
        { format: 'jpeg', bounds },
        tiles,
      );
    }
  });
}
