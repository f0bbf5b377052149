import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readConfig, type Config } from './config';
import { writeManifest } from './manifest';
import { buildRelief } from './relief/buildRelief';
import { buildGlyphs, buildSprites } from './symbols';
import { buildNationalVectors, buildRegionVectors } from './vector/buildVectors';

const CONFIG_FILE = path.join(import.meta.dirname, '../basemap.json');
const APP_DIRECTORY = path.join(import.meta.dirname, '../../../src');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/map');
const MANIFEST_FILE = path.join(APP_DIRECTORY, 'styles/map/basemapManifest.json');

const STEPS: Record<string, (config: Config) => Promise<unknown>> = {
  symbols: ({ inputs }) =>
    Promise.all([buildGlyphs(inputs.font, OUTPUT_DIRECTORY), buildSprites(OUTPUT_DIRECTORY)]),
  vectors: ({ inputs }) => buildNationalVectors(inputs, OUTPUT_DIRECTORY),
  relief: (config) => buildRelief(config, OUTPUT_DIRECTORY),
  contours: ({ regions }) =>
    Promise.all(regions.map((region) => buildRegionVectors(region, OUTPUT_DIRECTORY))),
};

const { values, positionals } = parseArgs({
  options: { data: { type: 'string' } },
  allowPositionals: true,
});
if (!values.data || positionals.some((name) => !Object.hasOwn(STEPS, name))) {
  console.error(`Usage: npm run build -- --data <directory> [${Object.keys(STEPS).join('] [')}]`);
  process.exit(2);
}

const config = await readConfig(CONFIG_FILE, values.data);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, runStep] of Object.entries(STEPS)) {
  if (positionals.length === 0 || positionals.includes(name)) {
    console.time(name);
    await runStep(config);
    console.timeEnd(name);
  }
}
await writeManifest(MANIFEST_FILE, OUTPUT_DIRECTORY, config.regions);
