import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareService } from '../services/share';
import { deleteIfPresent } from './files';

export const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/**
 * The library's Android file provider serves only the cache directory. The receiving app reads
 * the copy after the sheet closes, so it is deleted by the next share instead of by this one.
 */
async function copyToCache(fileUri: string): Promise<string> {
  await deleteIfPresent(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  const copyUri = `file://${SHARE_DIRECTORY}${fileUri.slice(fileUri.lastIndexOf('/'))}`;
  await copyFile(fileUri, copyUri);
  return copyUri;
}

export const nativeShareService: ShareService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareImage(fileUri) {
    const url = Platform.OS === 'android' ? await copyToCache(fileUri) : fileUri;
    await Share.open({ url, type: 'image/jpeg', failOnCancel: false });
  },
};
