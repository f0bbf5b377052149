import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareService } from '../services/share';

/**
 * The library's Android file provider serves only the cache directory. The receiving app reads
 * the copy after the sheet closes, so it is deleted by the next share instead of by this one.
 */
async function copyToCache(fileUri: string): Promise<string> {
  const shareDirectory = `${CachesDirectoryPath}/share`;
  if (await exists(shareDirectory)) {
    await unlink(shareDirectory);
  }
  await mkdir(shareDirectory);
  const copyUri = `file://${shareDirectory}${fileUri.slice(fileUri.lastIndexOf('/'))}`;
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
