import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { createGraphics } from '../../lib/watermark/createGraphics';
import type { Graphics } from '../../services/photos';
import { TITLE_FONT_FAMILY } from '../../styles/tokens';

const FONT_FILE_NAME = `${TITLE_FONT_FAMILY}.ttf`;

export async function loadNativeGraphics(): Promise<Graphics> {
  const fontBase64 =
    Platform.OS === 'android'
      ? await readFileAssets(`fonts/${FONT_FILE_NAME}`, 'base64')
      : await readFile(`${MainBundlePath}/${FONT_FILE_NAME}`, 'base64');
  return createGraphics(Skia, Skia.Data.fromBase64(fontBase64));
}
