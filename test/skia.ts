import { readFileSync } from 'node:fs';
import { createGraphics } from '../src/lib/watermark/createGraphics';

export const FONT_PATH = `${__dirname}/../src/assets/fonts/Comfortaa-Bold.ttf`;

let pendingSkia;

/** Loads Skia's WebAssembly build on first use. It has the same API as Skia on the phone. */
export function loadSkia() {
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  pendingSkia ??= initializeCanvasKit().then(JsiSkApi);
  return pendingSkia;
}

export async function loadGraphics() {
  const skia = await loadSkia();
  return createGraphics(skia, skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH))));
}
