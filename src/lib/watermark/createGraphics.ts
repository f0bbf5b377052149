import type { SkData } from '@shopify/react-native-skia';
import type { Graphics } from '../../services/photos';

export function createGraphics(skia: Graphics['skia'], fontData: SkData): Graphics {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) {
    throw new Error('fontData is not a font that Skia can read');
  }
  return { skia, typeface };
}
