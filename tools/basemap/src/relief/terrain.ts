import sharp from 'sharp';
import { TILE_SIZE, type TileRange } from '../tileGrid';
import { interpolate, readSample } from './raster';

/** One byte per pixel of `range` in each band. */
export interface Terrain {
  range: TileRange;
  /** 0 is full shadow, `FLAT_SHADE` is level ground and 255 faces the light. */
  shade: Uint8Array;
  vegetation: Uint8Array;
  /** Bare rock, snow and ice. */
  alpine: Uint8Array;
}

export const FLAT_SHADE = 160;

const DRY_COLOR = Uint8Array.of(243, 236, 220);
const FOREST_COLOR = Uint8Array.of(190, 217, 171);
const ALPINE_COLOR = Uint8Array.of(244, 243, 241);
const HIGHLIGHT_COLOR = Uint8Array.of(255, 254, 244);
const MAX_HIGHLIGHT = 0.6;

/** Multiplies the ground color. Blue decreases least, as under a clear sky. */
const SHADOW_COLOR = Uint8Array.of(128, 143, 156);

function encodeJpeg(pixels: Uint8ClampedArray): Promise<Buffer> {
  return sharp(pixels, { raw: { width: TILE_SIZE, height: TILE_SIZE, channels: 3 } })
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

export function renderFlatTile(): Promise<Buffer> {
  const length = TILE_SIZE * TILE_SIZE * 3;
  return encodeJpeg(
    Uint8ClampedArray.from({ length }, (_, index) => readSample(DRY_COLOR, index % 3)),
  );
}

export function renderTerrainTile(terrain: Terrain, x: number, y: number): Promise<Buffer> {
  const { range } = terrain;
  const width = range.columnCount * TILE_SIZE;
  const originIndex = ((y - range.y) * width + (x - range.x)) * TILE_SIZE;
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 3);

  for (let pixelIndex = 0; pixelIndex < TILE_SIZE * TILE_SIZE; pixelIndex++) {
    const index =
      originIndex + Math.floor(pixelIndex / TILE_SIZE) * width + (pixelIndex % TILE_SIZE);
    const shade = readSample(terrain.shade, index);
    const vegetation = readSample(terrain.vegetation, index) / 255;
    const alpine = readSample(terrain.alpine, index) / 255;
    const shadow = Math.max(0, 1 - shade / FLAT_SHADE);
    const highlight = Math.max(0, (shade - FLAT_SHADE) / (255 - FLAT_SHADE)) * MAX_HIGHLIGHT;

    for (let channel = 0; channel < 3; channel++) {
      let value = readSample(DRY_COLOR, channel);
      value = interpolate(value, readSample(FOREST_COLOR, channel), vegetation);
      value = interpolate(value, readSample(ALPINE_COLOR, channel), alpine);
      value = interpolate(value, readSample(HIGHLIGHT_COLOR, channel), highlight);
      pixels[pixelIndex * 3 + channel] =
        value * interpolate(1, readSample(SHADOW_COLOR, channel) / 255, shadow);
    }
  }
  return encodeJpeg(pixels);
}
