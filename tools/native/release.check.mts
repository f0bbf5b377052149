import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readText,
  runCommand,
  runReactNativeCli,
} from './checkSupport.mts';

const API_URL = 'https://api.trailhail.test';
const HERMES_HOST_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST_DIRECTORY}/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(server\/)?(dev|test|e2e|bench|tools)\/|\.test\.tsx?$/;

/** Uses the release options of Gradle and Xcode, except that it keeps Metro's cache. */
async function buildBundle(platform: string, bundlePath: string, apiUrl: string): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { API_URL: apiUrl },
  );
}

function findDevelopmentFiles(absolutePaths: string[]): string[] {
  return absolutePaths
    .map((absolutePath) => path.relative('.', absolutePath))
    .filter((relativePath) => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;

    before(() => buildBundle(platform, bundlePath, API_URL));

    it('compiles to Hermes bytecode', async (context) => {
      const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

      await assert.doesNotReject(
        runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]),
      );

      context.diagnostic(
        `${platform} bytecode: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`,
      );
    });

    it('contains API_URL', () => {
      assert.ok(readText(bundlePath).includes(API_URL));
    });

    it('contains no development or test code', () => {
      const { sources } = JSON.parse(readText(`${bundlePath}.map`));

      assert.ok(sources.includes(path.resolve('index.js')));
      assert.deepEqual(findDevelopmentFiles(sources), []);
    });
  });
}

describe('a release build', () => {
  for (const apiUrl of ['', 'http://api.trailhail.test']) {
    it(`fails when API_URL is "${apiUrl}"`, async () => {
      await assert.rejects(
        buildBundle('android', `${OUTPUT_DIRECTORY}/invalid.bundle`, apiUrl),
        /requires API_URL to be an https address/,
      );
    });
  }
});

describe('the server build', () => {
  it('contains no development or test code', async () => {
    const compilerArguments = ['--project', 'server/tsconfig.build.json', '--listFilesOnly'];

    const output = await runCommand('server/node_modules/.bin/tsc', compilerArguments);

    const sourcePaths = output.split('\n');
    assert.ok(sourcePaths.includes(path.resolve('server/src/main.ts')));
    assert.deepEqual(findDevelopmentFiles(sourcePaths), []);
  });
});
