import sharp from 'sharp';

export const MARK_TURQUOISE = [0x40, 0xe0, 0xd0];
export const WHITE = [255, 255, 255];

const JPEG_TOLERANCE = 24;

/** Decodes with sharp, so that Skia does not check its own output. */
export function decodePixels(jpeg: Buffer) {
  return sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
}

export function getPixel({ data, info }, x: number, y: number): number[] {
  const offset = (y * info.width + x) * info.channels;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the number and the bounding box of the pixels that have `color`. */
export function findColor({ data, info }, [red, green, blue]: number[]) {
  const { abs, floor, min, max } = Math;
  const region = { pixelCount: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let offset = 0; offset < data.length; offset += info.channels) {
    const difference = max(
      abs(data[offset] - red),
      abs(data[offset + 1] - green),
      abs(data[offset + 2] - blue),
    );
    if (difference <= JPEG_TOLERANCE) {
      const x = (offset / info.channels) % info.width;
      const y = floor(offset / info.channels / info.width);
      region.pixelCount += 1;
      region.left = min(region.left, x);
      region.right = max(region.right, x);
      region.top = min(region.top, y);
      region.bottom = y;
    }
  }
  return region;
}
