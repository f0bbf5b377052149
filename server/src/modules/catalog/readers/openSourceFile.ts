import path from 'node:path';

import { ImportError } from '../importError.js';
import type { Manifest } from '../manifest.js';
import { openCsvFile } from './csv.js';
import { openGeoJsonFile, openGeoJsonLinesFile } from './geoJson.js';
import type { SourceFile } from './sourceFile.js';

const READERS: Record<string, (manifest: Manifest) => SourceFile | Promise<SourceFile>> = {
  '.geojson': openGeoJsonFile,
  '.json': openGeoJsonFile,
  '.ndjson': openGeoJsonLinesFile,
  '.ndgeojson': openGeoJsonLinesFile,
  '.jsonl': openGeoJsonLinesFile,
  '.geojsonl': openGeoJsonLinesFile,
  '.geojsons': openGeoJsonLinesFile,
  '.geojsonseq': openGeoJsonLinesFile,
  '.csv': openCsvFile,
  '.tsv': openCsvFile,
  '.txt': openCsvFile,
};

export async function openSourceFile(manifest: Manifest): Promise<SourceFile> {
  const extension = path.extname(manifest.file).toLowerCase();
  const openFile = READERS[extension];
  if (!openFile) {
    throw new ImportError(
      `file extension must be one of ${Object.keys(READERS).join(', ')}, received "${extension}"`,
    );
  }
  return openFile(manifest);
}
