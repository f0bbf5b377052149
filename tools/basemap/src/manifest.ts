import { createHash } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Region } from './config';

async function hashDirectory(directory: string): Promise<string> {
  const hash = createHash('sha256');
  for (const name of (await readdir(directory, { recursive: true })).sort()) {
    const file = path.join(directory, name);
    if ((await stat(file)).isFile()) {
      hash.update(name).update(await readFile(file));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** The style reads `regions`. Android copies the assets again when `version` changes. */
export async function writeManifest(
  file: string,
  assetDirectory: string,
  regions: Region[],
): Promise<void> {
  const manifest = {
    version: await hashDirectory(assetDirectory),
    regions: regions.map(({ id }) => ({ id })),
  };
  await writeFile(file, `${JSON.stringify(manifest, null, 2)}\n`);
}
