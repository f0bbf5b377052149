import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';
import type { PhotoVariant } from '../../offline/photoFiles';
import type { Graphics } from '../../services/photos';
import { drawWatermark, type ImageSize, type WatermarkContent } from './drawWatermark';

// Importing Skia's enums as values would load its native module.
const JPEG: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

const MAX_PHOTO_SIDE_PX = 2048;
const MAX_THUMBNAIL_SIDE_PX = 480;
/** Uploads in 80 s at 100 kbit/s. */
const MAX_PHOTO_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [85, 70, 50, 25];

/** Returns a copy of `image` that is at most `maxSidePx` wide and high. The caller disposes it. */
function resizeImage(
  { skia }: Graphics,
  image: SkImage,
  maxSidePx: number,
  drawOverlay?: (canvas: SkCanvas, size: ImageSize) => void,
): SkImage {
  const scale = Math.min(1, maxSidePx / Math.max(image.width(), image.height()));
  const width = Math.round(image.width() * scale);
  const height = Math.round(image.height() * scale);
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width}x${height} surface`);
  }
  const canvas = surface.getCanvas();
  const source = skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = skia.XYWHRect(0, 0, width, height);
  canvas.drawImageRectOptions(image, source, destination, LINEAR_FILTER, NEAREST_MIPMAP);
  drawOverlay?.(canvas, { width, height });
  const resizedImage = surface.makeImageSnapshot();
  surface.dispose();
  return resizedImage;
}

/** Encodes at the highest quality that fits in `MAX_PHOTO_BYTE_COUNT`. */
function encodeJpeg(image: SkImage): string {
  let base64 = '';
  for (const quality of JPEG_QUALITIES) {
    base64 = image.encodeToBase64(JPEG, quality);
    if ((base64.length * 3) / 4 <= MAX_PHOTO_BYTE_COUNT) {
      break;
    }
  }
  return base64;
}

/**
 * Turns the camera's JPEG into watermarked base64 JPEGs. Skia applies the EXIF orientation as it
 * decodes and writes no EXIF tags, so the results are upright and carry no GPS position.
 */
export function renderPhoto(
  graphics: Graphics,
  capturedBase64: string,
  content: WatermarkContent,
): Record<PhotoVariant, string> {
  const { skia } = graphics;
  const capturedImage = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(capturedBase64));
  if (!capturedImage) {
    throw new Error('capturedBase64 is not an image that Skia can decode');
  }
  const fullImage = resizeImage(graphics, capturedImage, MAX_PHOTO_SIDE_PX, (canvas, size) =>
    drawWatermark(graphics, canvas, size, content),
  );
  const thumbnailImage = resizeImage(graphics, fullImage, MAX_THUMBNAIL_SIDE_PX);
  const files = { full: encodeJpeg(fullImage), thumbnail: encodeJpeg(thumbnailImage) };
  [capturedImage, fullImage, thumbnailImage].forEach((image) => image.dispose());
  return files;
}
