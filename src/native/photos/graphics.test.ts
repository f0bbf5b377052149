import { nativeModules } from '../../../test/native/nativeModules';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { FONT_PATH, loadSkia } from '../../../test/skia';
import { loadNativeGraphics } from './graphics';

const { ReactNativeFs: fileModule } = nativeModules;

const { readFont, expectedPath } = Platform.select({
  ios: { readFont: fileModule.readFile, expectedPath: '/app/bundle/Comfortaa-Bold.ttf' },
  android: { readFont: fileModule.readFileAssets, expectedPath: 'fonts/Comfortaa-Bold.ttf' },
});

beforeAll(async () => Object.assign(globalThis.SkiaApi, await loadSkia()));

it('loads the title font from the app bundle', async () => {
  readFont.mockResolvedValueOnce(readFileSync(FONT_PATH, 'base64'));

  const { typeface } = await loadNativeGraphics();

  expect(readFont).toHaveBeenCalledWith(expectedPath);
  expect(typeface.getGlyphIDs('ʻñ')).not.toContain(0);
});

it('rejects when the font file is damaged', async () => {
  readFont.mockResolvedValueOnce(btoa('not a font'));

  await expect(loadNativeGraphics()).rejects.toThrow('not a font that Skia can read');
});
