import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { replaceDatabaseName } from '../../server/dev/databaseAdmin.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const ENV_FILE = join(SERVER_DIRECTORY, '.env');

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function createDatabaseUrl() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is not set. Export it, or put it in server/.env.');
  }
  const databaseName = `trailhail_e2e_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(process.env.DATABASE_URL, databaseName);
}

export async function startServerProcess({ databaseUrl, hasSimulator }) {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'trailhail-photos-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      PHOTO_DIRECTORY: photoDirectory,
      GUIDE_SIMULATOR: hasSimulator ? 'on' : 'off',
    },
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = /^Trailhail API: (\S+)/.exec(line);
      if (match) {
        resolve(match[1]);
      } else if (line.startsWith('{')) {
        console.error(line);
      }
    });
  });

  async function stop() {
    child.kill('SIGTERM');
    await exit;
    await rm(photoDirectory, { recursive: true });
  }
  return { url, stop };
}
