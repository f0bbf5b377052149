import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  createPointFeature,
  formatFeatureCollection,
  PLACE_MANIFEST,
  setUpImportFixture,
} from './importFixture.js';

const { db, databaseUrl } = await setUpTestDatabase();
const { directory, writeManifest, importPlaces, listPlaceNames } = await setUpImportFixture({ db });

const features = [createPointFeature({ name: 'Elk Park' }), createPointFeature({ name: null })];
const manifest = { ...PLACE_MANIFEST, file: 'command.geojson' };
const manifestName = path.basename(
  await writeManifest(formatFeatureCollection(features), manifest),
);

function runImportCommand(...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/import.ts', ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: directory },
  });
}

it("prints the summary of a manifest in the caller's directory", async () => {
  const { stdout } = await runImportCommand(manifestName);

  expect(stdout.trimEnd().split('\n')).toEqual([
    'test-places (places): 2 read, 1 inserted, 0 updated, 0 unchanged, 0 deleted',
    '  1 skipped: no name',
    '    feature 2',
  ]);
});

it('exits with code 1 after importing the manifests that follow a failed one', async () => {
  await expect(runImportCommand('absent.json', manifestName)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('absent.json failed: cannot read'),
  });

  expect(await listPlaceNames()).toEqual(['Elk Park']);
});

it('deletes over 20% of a source with --force', async () => {
  await importPlaces([createPointFeature({ name: 'Old Camp' })]);

  await runImportCommand(manifestName, '--force');

  expect(await listPlaceNames()).toEqual(['Elk Park']);
});

it('prints the usage for an unknown option', async () => {
  await expect(runImportCommand('--forse', manifestName)).rejects.toThrow('Usage: npm run import');
});
