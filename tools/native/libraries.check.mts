import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { describe, it } from 'node:test';
import type { Config } from '@react-native-community/cli-types';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readText,
  runCommand,
  runReactNativeCli,
} from './checkSupport.mts';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const { dependencies: linkedLibraries }: Config = JSON.parse(await runReactNativeCli(['config']));

const { dependencies } = JSON.parse(readText('package.json'));
const nativeLibraryNames = Object.keys(dependencies).filter(isNativeLibrary);

function isNativeLibrary(name: string): boolean {
  const fileNames = readdirSync(`node_modules/${name}`);
  return name !== 'react-native' && fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

function readPermissions(manifestPath: string): string[] {
  return readText(manifestPath).match(/android\.permission\.\w+/g) ?? [];
}

describe(`the ${nativeLibraryNames.length} native libraries`, () => {
  for (const platform of PLATFORMS) {
    it(`autolink on ${platform}`, () => {
      const unlinkedNames = nativeLibraryNames.filter(
        (name) => !linkedLibraries[name]?.platforms[platform],
      );

      assert.deepEqual(unlinkedNames, []);
    });

    it(`pass codegen on ${platform}`, async () => {
      const outputDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
      rmSync(outputDirectory, { recursive: true, force: true });

      await runCommand('node', [
        CODEGEN_SCRIPT,
        '-p',
        '.',
        '-t',
        platform,
        '-o',
        outputDirectory,
        '-f',
      ]);

      const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
      const missingSpecNames = nativeLibraryNames
        .flatMap(
          (name) => JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig ?? [],
        )
        .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
        .map(({ name }) => name)
        .filter((specName) => !generatedPaths.some((filePath) => filePath.includes(specName)));
      assert.deepEqual(missingSpecNames, []);
    });
  }

  it('merge only Android permissions that the app declares or removes', () => {
    const reviewedPermissions = readPermissions('android/app/src/main/AndroidManifest.xml');
    const unreviewedPermissions = nativeLibraryNames
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(readPermissions)
      .filter((permission) => !reviewedPermissions.includes(permission));

    assert.deepEqual(unreviewedPermissions, []);
  });
});
