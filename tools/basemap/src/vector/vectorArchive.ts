import { gzipSync } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { writeArchive, type Tile } from '../archive';
import { getTileRange, listTiles, type Bounds } from '../tileGrid';

const OVERVIEW_EXTENT = 2048;
const OVERVIEW_TOLERANCE = 2;

/** The last zoom is magnified, so it has the highest precision that MapLibre renders. */
const DETAIL_EXTENT = 8192;

/** Features by layer name. A feature is omitted below its `minZoom` property. */
type Layers = Record<string, Feature[]>;

type TileEncoder = (zoom: number, x: number, y: number) => Uint8Array;

interface VectorArchiveOptions {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  /** The simplification tolerance at `maxZoom`, in units of `DETAIL_EXTENT`. */
  detailTolerance: number;
  layers: Layers;
}

function createTileEncoder(
  { layers, maxZoom }: VectorArchiveOptions,
  extent: number,
  tolerance: number,
): TileEncoder {
  // geojson-vt does not simplify at its own maxZoom, so that is one above the archive's.
  const indexOptions = { extent, buffer: extent / 64, tolerance, maxZoom: maxZoom + 1 };
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, indexOptions),
  }));

  return (zoom, x, y) => {
    const tileLayers = indexes.flatMap(({ name, index }) => {
      const features = index
        .getTile(zoom, x, y)
        ?.features.filter(({ tags }) => tags?.minZoom <= zoom);
      return features?.length ? [[name, { features }]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent });
  };
}

function* generateTiles(options: VectorArchiveOptions): Generator<Tile> {
  const { bounds, minZoom, maxZoom } = options;
  const encodeOverview = createTileEncoder(options, OVERVIEW_EXTENT, OVERVIEW_TOLERANCE);
  const encodeDetail = createTileEncoder(options, DETAIL_EXTENT, options.detailTolerance);

  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const encodeTile = zoom < maxZoom ? encodeOverview : encodeDetail;
    for (const [x, y] of listTiles(getTileRange(bounds, zoom))) {
      const data = encodeTile(zoom, x, y);
      if (data.length > 0) {
        yield { zoom, x, y, data: gzipSync(data) };
      }
    }
  }
}

export function writeVectorArchive(file: string, options: VectorArchiveOptions): Promise<void> {
  const layerMetadata = Object.keys(options.layers).map((id) => ({ id, fields: {} }));
  return writeArchive(
    file,
    { format: 'pbf', bounds: options.bounds, vector_layers: layerMetadata },
    generateTiles(options),
  );
}
