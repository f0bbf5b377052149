export type Bounds = [west: number, south: number, east: number, north: number];

export const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];
export const TILE_SIZE = 512;

const WORLD_WIDTH_M = 40075016.68557849;

/** A rectangle of tiles whose top left tile is `x`, `y`. */
export interface TileRange {
  zoom: number;
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
}

/** Returns Web Mercator coordinates from 0 to 1, with the origin in the northwest. */
export function projectPosition(lon: number, lat: number): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)];
}

export function getTileRange([west, south, east, north]: Bounds, zoom: number): TileRange {
  const [left, top] = projectPosition(west, north);
  const [right, bottom] = projectPosition(east, south);
  const x = Math.floor(left * 2 ** zoom);
  const y = Math.floor(top * 2 ** zoom);
  return {
    zoom,
    x,
    y,
    columnCount: Math.ceil(right * 2 ** zoom) - x,
    rowCount: Math.ceil(bottom * 2 ** zoom) - y,
  };
}

/** Returns the extent of `range` in EPSG:3857 meters. */
export function getMercatorBounds({ zoom, x, y, columnCount, rowCount }: TileRange): Bounds {
  const tileWidthM = WORLD_WIDTH_M / 2 ** zoom;
  const west = x * tileWidthM - WORLD_WIDTH_M / 2;
  const north = WORLD_WIDTH_M / 2 - y * tileWidthM;
  return [west, north - rowCount * tileWidthM, west + columnCount * tileWidthM, north];
}

export function* listTiles(range: TileRange): Generator<[x: number, y: number]> {
  for (let y = range.y; y < range.y + range.rowCount; y++) {
    for (let x = range.x; x < range.x + range.columnCount; x++) {
      yield [x, y];
    }
  }
}

export function containsTile(range: TileRange, x: number, y: number): boolean {
  return (
    x >= range.x && x < range.x + range.columnCount && y >= range.y && y < range.y + range.rowCount
  );
}
