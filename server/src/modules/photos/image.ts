import sharp from 'sharp';

import { ProblemError } from '../../http/problem.js';
import type { PhotoVariant } from './schemas.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const THUMBNAIL_SIZE_PX = 480;
const JPEG_QUALITY = 90;

interface EncodedImage {
  width: number;
  height: number;
  files: Record<PhotoVariant, Buffer>;
}

function rejectInvalidImage(): never {
  const message = 'must be a complete JPEG, PNG or WebP image';
  throw new ProblemError(400, 'invalid_image', `file ${message}`, {
    errors: [{ field: 'file', message }],
    userMessage: 'That file isn’t a photo we can read.',
  });
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function validateImageHeader(bytes: ArrayBuffer): Promise<void> {
  if (bytes.byteLength === 0) {
    rejectInvalidImage();
  }
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectInvalidImage();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    const detail = `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`;
    throw new ProblemError(413, 'image_too_large', detail, {
      userMessage: `Photos can have up to ${MAX_PIXEL_COUNT / 1_000_000} megapixels.`,
    });
  }
}

/** Re-encodes an upload as upright JPEGs. sharp copies no metadata, so GPS tags are dropped. */
export async function encodeImage(bytes: ArrayBuffer): Promise<EncodedImage> {
  await validateImageHeader(bytes);
  const image = sharp(bytes, { autoOrient: true, failOn: 'error' }).flatten({
    background: 'white',
  });
  const [full, thumbnail] = await Promise.all([
    image.clone().jpeg({ quality: JPEG_QUALITY }).toBuffer({ resolveWithObject: true }),
    image
      .clone()
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  ]).catch(rejectInvalidImage);
  return {
    width: full.info.width,
    height: full.info.height,
    files: { full: full.data, thumbnail },
  };
}
