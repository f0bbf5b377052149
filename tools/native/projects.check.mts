import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { PBXFileReference, PBXResourcesBuildPhase, XcodeProject } from '@bacons/xcode';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { readText } from './checkSupport.mts';

const PROJECT_DIRECTORIES = ['android/app/src', 'ios/Trailhail', 'ios/Trailhail.xcodeproj'];
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

function findFiles(directories: string[], pattern: RegExp): string[] {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((relativePath) => path.join(directory, relativePath))
      .filter((filePath) => pattern.test(filePath)),
  );
}

describe('both projects', () => {
  it('have well-formed XML files', () => {
    for (const filePath of findFiles(PROJECT_DIRECTORIES, /\.(xml|plist|xcprivacy|xcscheme)$/)) {
      const result = XMLValidator.validate(readText(filePath));
      assert.equal(result, true, `${filePath}: ${JSON.stringify(result)}`);
    }
  });

  it('start the component that app.json names', () => {
    const { name } = JSON.parse(readText('app.json'));
    const activityPath = 'android/app/src/main/java/com/trailhail/app/MainActivity.kt';

    assert.ok(readText(activityPath).includes(`getMainComponentName(): String = "${name}"`));
    assert.ok(readText('ios/Trailhail/SceneDelegate.swift').includes(`withModuleName: "${name}"`));
  });
});

describe('the Android project', () => {
  it('has a file for each image and XML resource that it references', () => {
    const resourceNames = findFiles(['android/app/src/main/res'], /\.(xml|png)$/).map((filePath) =>
      filePath.replace(/.*\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '@$1/$2'),
    );
    const missingNames = findFiles(['android/app/src'], /\.xml$/)
      .flatMap((filePath) => readText(filePath).match(/@(drawable|mipmap|xml)\/\w+/g) ?? [])
      // AppCompat provides the abc_ resources.
      .filter((name) => !name.includes('/abc_') && !resourceNames.includes(name));

    assert.deepEqual(missingNames, []);
  });
});

describe('the Xcode project', () => {
  const projectObjects = [...XcodeProject.open('ios/Trailhail.xcodeproj/project.pbxproj').values()];
  const infoPlist = parsePlist(readText('ios/Trailhail/Info.plist')) as Record<string, unknown>;

  it('references only files that exist', () => {
    const missingPaths = projectObjects
      .filter(PBXFileReference.is)
      .filter((reference) => reference.props.sourceTree === '<group>')
      .map((reference) => reference.getRealPath())
      // `pod install` creates the Pods directory.
      .filter((filePath) => !filePath.includes('/Pods/') && !existsSync(filePath));

    assert.deepEqual(missingPaths, []);
  });

  it('copies the basemap and the fonts into the app', () => {
    const resourceNames = projectObjects
      .filter(PBXResourcesBuildPhase.is)
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.getDisplayName()));

    for (const assetPath of ['src/assets/map', ...findFiles(['src/assets/fonts'], /\.ttf$/)]) {
      assert.ok(resourceNames.includes(path.basename(assetPath)), `${assetPath} is not copied`);
    }
  });

  it('registers every font', () => {
    const fontNames = findFiles(FONT_DIRECTORIES, /\.ttf$/).map((font) => path.basename(font));

    assert.deepEqual(infoPlist.UIAppFonts, fontNames);
  });

  it('allows only HTTPS', () => {
    assert.deepEqual(
      { ...(infoPlist.NSAppTransportSecurity as object) },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });
});
