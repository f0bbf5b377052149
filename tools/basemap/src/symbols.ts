import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import sharp from 'sharp';

const GLYPHS_PER_RANGE = 256;
const GLYPH_COUNT = 65536;
const ICON_SIZE = 12;

/** SVG shapes that are legible on both the light and the dark map. */
const ICONS = Object.entries({
  town: '<circle cx="6" cy="6" r="2.4" fill="#FFFFFF" stroke="#4A5654" stroke-width="1.2"/>',
  peak: '<path d="M6 1.6 10.8 10H1.2Z" fill="#6B5638" stroke="#F4EEE2" stroke-linejoin="round"/>',
});

/** Writes every range, empty ones too: MapLibre Native fails a tile if one is missing. */
export async function buildGlyphs(fontFile: string, outputDirectory: string): Promise<void> {
  const font = await readFile(fontFile);
  const directory = path.join(outputDirectory, 'glyphs', 'label');
  await mkdir(directory, { recursive: true });
  for (let start = 0; start < GLYPH_COUNT; start += GLYPHS_PER_RANGE) {
    const end = start + GLYPHS_PER_RANGE - 1;
    const glyphs = await promisify(fontnik.range)({ font, start, end });
    await writeFile(path.join(directory, `${start}-${end}.pbf`), glyphs);
  }
}

export async function buildSprites(outputDirectory: string): Promise<void> {
  const shapes = ICONS.map(
    ([, shape], index) => `<g transform="translate(${index * ICON_SIZE})">${shape}</g>`,
  );
  const svg = `<svg width="${ICONS.length * ICON_SIZE}" height="${ICON_SIZE}">${shapes.join('')}</svg>`;

  for (const [name, pixelRatio] of Object.entries({ sprite: 1, 'sprite@2x': 2 })) {
    const size = ICON_SIZE * pixelRatio;
    const entries = ICONS.map(([id], index) => [
      id,
      { x: index * size, y: 0, width: size, height: size, pixelRatio },
    ]);
    const file = path.join(outputDirectory, name);
    await writeFile(`${file}.json`, JSON.stringify(Object.fromEntries(entries)));
    await sharp(Buffer.from(svg), { density: 72 * pixelRatio }).toFile(`${file}.png`);
  }
}
