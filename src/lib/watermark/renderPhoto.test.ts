import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { decodePixels, findColor, getPixel, MARK_TURQUOISE, WHITE } from '../../../test/pixels';
import { loadGraphics } from '../../../test/skia';
import { renderPhoto } from './renderPhoto';

const WIDTH = 900;
const HEIGHT = 1200;

let graphics;
let drawText;

beforeAll(async () => {
  graphics = await loadGraphics();
  const canvas = graphics.skia.Surface.Make(1, 1).getCanvas();
  drawText = jest.spyOn(Object.getPrototypeOf(canvas), 'drawText');
});

beforeEach(() => drawText.mockClear());

function listDrawnLines() {
  return drawText.mock.calls.map(([text]) => text);
}

function createScene(options = {}) {
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'black', ...options },
  });
}

async function renderScene({
  scene = createScene(),
  name = 'Zapata Falls Trail',
  timeZone = 'America/Denver',
  takenAt = '2027-01-09T18:00:00Z',
  variant = 'full',
} = {}) {
  const capturedBase64 = (await scene.jpeg().toBuffer()).toString('base64');
  const content = { place: { name, timeZone }, takenAt: new Date(takenAt) };
  return Buffer.from(renderPhoto(graphics, capturedBase64, content)[variant], 'base64');
}

async function renderPixels(options = {}) {
  return decodePixels(await renderScene(options));
}

it('draws the mark in the bottom left corner', async () => {
  const mark = findColor(await renderPixels(), MARK_TURQUOISE);

  expect(mark.pixelCount).toBeGreaterThan(1000);
  expect(mark.right).toBeLessThan(0.2 * WIDTH);
  expect(mark.top).toBeGreaterThan(0.8 * HEIGHT);
});

it('draws the place name and the date', async () => {
  const text = findColor(await renderPixels(), WHITE);

  expect(listDrawnLines()).toEqual(['Zapata Falls Trail', 'January 9, 2027 · Trailhail']);
  expect(text.right).toBeGreaterThan(0.5 * WIDTH);
});

it('draws the same pixels until midnight at the place, and others after it', async () => {
  const timeZone = 'Pacific/Honolulu';

  const morning = await renderScene({ timeZone, takenAt: '2027-01-09T18:00:00Z' });
  const beforeMidnight = await renderScene({ timeZone, takenAt: '2027-01-10T09:59:00Z' });
  const afterMidnight = await renderScene({ timeZone, takenAt: '2027-01-10T10:01:00Z' });

  expect(beforeMidnight.equals(morning)).toBe(true);
  expect(afterMidnight.equals(morning)).toBe(false);
});

it.each(['white', 'black'])('draws light text on a dark ground on a %s photo', async (color) => {
  const pixels = await renderPixels({ scene: createScene({ background: color }) });

  // This row crosses the lowercase letters of the name.
  const nameRow = Array.from({ length: 300 }, (_, index) => getPixel(pixels, 170 + index, 1082)[1]);
  // Gray levels 235 and 100 have a contrast ratio of 5.
  expect(Math.max(...nameRow)).toBeGreaterThan(235);
  expect(nameRow.filter((level) => level < 100).length).toBeGreaterThan(nameRow.length / 2);
});

it('leaves the photo above the watermark unchanged', async () => {
  const jpeg = await renderScene({ scene: createScene({ background: 'white' }) });

  const upperPart = sharp(jpeg).extract({ left: 0, top: 0, width: WIDTH, height: 1000 });
  const pixels = await decodePixels(await upperPart.toBuffer());
  expect(findColor(pixels, WHITE).pixelCount).toBe(WIDTH * 1000);
});

it('wraps a long name without losing a word', async () => {
  const name =
    'Upper Sand Creek Lake and Music Pass Trailhead at the Sangre de Cristo Wilderness Boundary';

  await renderScene({ name });

  expect(listDrawnLines().slice(0, -1).join(' ')).toBe(name);
});

it.each([
  ['many words', 'Sangre de Cristo Wilderness '.repeat(10)],
  ['one long word', 'W'.repeat(200)],
])('keeps a name of %s inside the margins', async (_title, name) => {
  const text = findColor(await renderPixels({ name }), WHITE);

  expect(text.right).toBeGreaterThan(0.8 * WIDTH);
  expect(text.right).toBeLessThan(0.95 * WIDTH);
  expect(text.top).toBeGreaterThan(0.8 * HEIGHT);
});

it.each([
  ['keeps an ʻokina and a macron', 'Puʻu Pīhea', 'Puʻu Pīhea'],
  ['composes a combining tilde', 'Can\u0303on', 'Cañon'],
  ['omits a character that the font lacks', 'Bear Lake 🐻', 'Bear Lake'],
  ['replaces a line break', 'Bear\nLake', 'Bear Lake'],
])('%s', async (_title, name, expectedLine) => {
  await renderScene({ name });

  const [line, , , , font] = drawText.mock.calls[0];
  expect(line).toBe(expectedLine);
  expect(font.getGlyphIDs(line)).not.toContain(0);
});

it('turns a 400x300 JPEG with EXIF orientation 6 into an upright 300x400', async () => {
  const scene = createScene({ width: 300, height: 300 })
    .extend({ left: 100, background: 'red' })
    .withMetadata({ orientation: 6 });

  const pixels = await renderPixels({ scene });

  const redEdge = findColor(pixels, [255, 0, 0]);
  expect(pixels.info).toMatchObject({ width: 300, height: 400 });
  expect(redEdge).toMatchObject({ left: 0, top: 0, right: 299 });
  expect(redEdge.bottom).toBeLessThan(102);
});

it('drops the GPS tags with all other EXIF data', async () => {
  const scene = createScene().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 37/1 17/1' },
  });
  const capturedMetadata = await sharp(await scene.clone().jpeg().toBuffer()).metadata();

  const metadata = await sharp(await renderScene({ scene })).metadata();

  expect(capturedMetadata.exif).toBeDefined();
  expect(metadata.exif).toBeUndefined();
});

it('reduces a detailed photo to 2048 pixels and 1 MB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 50 };

  const jpeg = await renderScene({ scene: createScene({ width: 2592, height: 1944, noise }) });

  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1536 });
  expect(jpeg.byteLength).toBeLessThanOrEqual(1_000_000);
});

it('makes a thumbnail of 480 pixels', async () => {
  const { info } = await renderPixels({ variant: 'thumbnail' });

  expect(info).toMatchObject({ width: 360, height: 480 });
});

it('throws when the capture is not an image', () => {
  expect(() => renderPhoto(graphics, btoa('not an image'), {})).toThrow('Skia can decode');
});
