import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { Inputs } from '../config';
import { runProgram } from '../system';
import type { Bounds, TileRange } from '../tileGrid';
import { interpolate, readSample, smoothStep, warpRaster } from './raster';
import { FLAT_SHADE, type Terrain } from './terrain';

export const NATIONAL_BOUNDS: Bounds = [-180, 11.5, -51, 73.5];
export const NATIONAL_MAX_ZOOM = 6;

const [WEST, SOUTH, EAST, NORTH] = NATIONAL_BOUNDS;
const PIXELS_PER_DEGREE = 30;
const WIDTH = (EAST - WEST) * PIXELS_PER_DEGREE;
const HEIGHT = (NORTH - SOUTH) * PIXELS_PER_DEGREE;
const EDGE_FADE_WIDTH = 2 * PIXELS_PER_DEGREE;
const SHADE_GAIN = 260;

/** MapLibre magnifies the last zoom, where full shadows would look like stains. */
const MAGNIFIED_CONTRAST = 0.6;

type PixelFunction = (red: number, green: number, blue: number) => number;

/** Reads the RGB pixels of `NATIONAL_BOUNDS` from an equirectangular world image. */
function readWorldImage(file: string): Promise<Buffer> {
  return sharp(file)
    .resize(360 * PIXELS_PER_DEGREE)
    .extract({
      left: (WEST + 180) * PIXELS_PER_DEGREE,
      top: (90 - NORTH) * PIXELS_PER_DEGREE,
      width: WIDTH,
      height: HEIGHT,
    })
    .raw()
    .toBuffer();
}

function createBand(image: Buffer, getValue: PixelFunction): Uint8Array {
  return new Uint8Array(WIDTH * HEIGHT).map((_, index) =>
    getValue(
      readSample(image, index * 3),
      readSample(image, index * 3 + 1),
      readSample(image, index * 3 + 2),
    ),
  );
}

function openImage(samples: Uint8Array | Uint8ClampedArray, channels: 1 | 2 | 3): Sharp {
  return sharp(samples, { raw: { width: WIDTH, height: HEIGHT, channels } });
}

/** Blurs `band` with `landMask` as its alpha, which extends land values over the water. */
function blurLand(band: Uint8Array, landMask: Uint8Array, sigma: number): Promise<Buffer> {
  const samples = new Uint8Array(band.length * 2).map((_, index) =>
    readSample(index % 2 === 0 ? band : landMask, Math.floor(index / 2)),
  );
  return openImage(samples, 2)
    .blur({ sigma, precision: 'float', minAmplitude: 0.02 })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Returns 255 for land that does not touch water, since shore pixels mix both colors. */
async function createLandMask(relief: Buffer): Promise<Uint8Array> {
  const land = createBand(relief, (red, green, blue) =>
    blue > red + 22 && blue > green + 8 ? 0 : 255,
  );
  const blurredLand = await openImage(land, 1).blur(1).extractChannel(0).raw().toBuffer();
  return blurredLand.map((value) => (value > 240 ? 255 : 0));
}

const getLuminance: PixelFunction = (red, green, blue) => 0.3 * red + 0.59 * green + 0.11 * blue;

/** Foliage absorbs red light. */
const getVegetation: PixelFunction = (red) => 255 * smoothStep(135, 15, red);

const getSnow: PixelFunction = (_red, _green, blue) => 255 * smoothStep(110, 190, blue);

/** Writes a GeoTIFF with the bands of `Terrain` into `directory` and returns its path. */
export async function writeNationalTerrain(inputs: Inputs, directory: string): Promise<string> {
  const relief = await readWorldImage(inputs.shadedRelief);
  const satellite = await readWorldImage(inputs.satelliteImage);
  const landMask = await createLandMask(relief);
  const luminance = createBand(relief, getLuminance);
  const meanLuminance = await blurLand(luminance, landMask, 14);
  const vegetation = await blurLand(createBand(satellite, getVegetation), landMask, 0.9);
  const coastalVegetation = await blurLand(vegetation, landMask, 4);
  const snow = createBand(satellite, getSnow);

  const samples = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const x = index % WIDTH;
    const y = Math.floor(index / WIDTH);
    const fade = smoothStep(2, EDGE_FADE_WIDTH, Math.min(x, y, WIDTH - x, HEIGHT - y));
    const isLand = readSample(landMask, index) > 0;
    // Dividing by the local mean removes the image's own tint and leaves its shading.
    const brightness = isLand ? readSample(luminance, index) / readSample(meanLuminance, index) : 1;
    samples[index * 3] = FLAT_SHADE + (Math.min(brightness, 1.3) - 1) * SHADE_GAIN * fade;
    samples[index * 3 + 1] = readSample(isLand ? vegetation : coastalVegetation, index) * fade;
    samples[index * 3 + 2] = readSample(snow, index) * fade;
  }

  const imageFile = path.join(directory, 'national.png');
  const terrainFile = path.join(directory, 'national.tif');
  await openImage(samples, 3)
    .extend({
      top: (90 - NORTH) * PIXELS_PER_DEGREE,
      right: (180 - EAST) * PIXELS_PER_DEGREE,
      bottom: (SOUTH + 90) * PIXELS_PER_DEGREE,
      background: { r: FLAT_SHADE, g: 0, b: 0 },
    })
    .toFile(imageFile);
  await runProgram('gdal_translate', ['-a_ullr', -180, 90, 180, -90], [imageFile, terrainFile]);
  return terrainFile;
}

export async function readNationalTerrain(terrainFile: string, range: TileRange): Promise<Terrain> {
  const bands = await warpRaster(terrainFile, `${terrainFile}.bin`, {
    range,
    resampling: 'cubic',
    dataType: 'Byte',
  });
  const pixelCount = bands.length / 3;
  const shade = bands.subarray(0, pixelCount);
  if (range.zoom >= NATIONAL_MAX_ZOOM) {
    for (let index = 0; index < pixelCount; index++) {
      shade[index] = Math.round(
        interpolate(FLAT_SHADE, readSample(shade, index), MAGNIFIED_CONTRAST),
      );
    }
  }
  return {
    range,
    shade,
    vegetation: bands.subarray(pixelCount, 2 * pixelCount),
    alpine: bands.subarray(2 * pixelCount),
  };
}
