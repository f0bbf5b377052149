import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import fontUrl from '../../../src/assets/fonts/Comfortaa-Bold.ttf?url';
import { createGraphics } from '../../../src/lib/watermark/createGraphics';

const skia = JsiSkApi(await initializeCanvasKit({ locateFile: () => wasmUrl }));

export const previewGraphics = createGraphics(skia, await skia.Data.fromURI(fontUrl));
