import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runProgram, withTemporaryDirectory } from './system';
import type { Bounds } from './tileGrid';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  data: Uint8Array;
}

interface ArchiveMetadata {
  format: 'jpeg' | 'pbf';
  bounds: Bounds;
  vector_layers?: { id: string; fields: object }[];
}

/** Writes a PMTiles archive, which stores identical tiles once. */
export async function writeArchive(
  file: string,
  metadata: ArchiveMetadata,
  tiles: AsyncIterable<Tile> | Iterable<Tile>,
): Promise<void> {
  await withTemporaryDirectory(async (directory) => {
    for await (const { zoom, x, y, data } of tiles) {
      const columnDirectory = path.join(directory, String(zoom), String(x));
      mkdirSync(columnDirectory, { recursive: true });
      writeFileSync(path.join(columnDirectory, `${y}.${metadata.format}`), data);
    }
    const metadataJson = JSON.stringify({ ...metadata, bounds: metadata.bounds.join() });
    writeFileSync(path.join(directory, 'metadata.json'), metadataJson);
    await runProgram(
      'pmtiles-convert',
      ['--overwrite'],
      ['--format', metadata.format],
      ['--maxzoom', 'auto'],
      [directory, file],
    );
  });
}
