import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import basemapManifest from '../../styles/map/basemapManifest.json';
import { deleteIfPresent } from '../files';

/** The name of `src/assets/map` in the iOS bundle and in the Android assets. */
const ASSET_DIRECTORY_NAME = 'map';

/** MapLibre cannot read byte ranges from an APK, so each basemap version is copied out once. */
async function copyAndroidAssets(): Promise<string> {
  const parentDirectory = `${DocumentDirectoryPath}/basemap`;
  const versionDirectory = `${parentDirectory}/${basemapManifest.version}`;
  if (await exists(versionDirectory)) {
    return versionDirectory;
  }

  // Any remaining content is an older version or an interrupted copy.
  await deleteIfPresent(parentDirectory);
  await mkdir(parentDirectory);
  const temporaryDirectory = `${parentDirectory}/partial`;
  await copyFileAssets(ASSET_DIRECTORY_NAME, temporaryDirectory);
  await moveFile(temporaryDirectory, versionDirectory);
  return versionDirectory;
}

/** Resolves to the file URL of the directory that contains the bundled basemap. */
export async function prepareMapAssets(): Promise<string> {
  const directory =
    Platform.OS === 'android'
      ? await copyAndroidAssets()
      : `${MainBundlePath}/${ASSET_DIRECTORY_NAME}`;
  return `file://${encodeURI(directory)}`;
}
