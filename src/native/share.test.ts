import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules } from '../../test/native/nativeModules';
import { nativeShareService as share } from './share';

const { RNShare: shareModule, ReactNativeFs: fileModule } = nativeModules;
const PHOTO_URI = 'file:///app/documents/photos/summit.jpg';

it('shares text', async () => {
  await share.shareText('40.3120, -105.6459');

  expect(shareModule.open.mock.lastCall[0]).toMatchObject({ message: '40.3120, -105.6459' });
});

describe.each([
  ['shareText', () => share.shareText('Bear Lake')],
  ['shareImage', () => share.shareImage(PHOTO_URI)],
])('%s', (_methodName, openSheet) => {
  it('resolves when the user dismisses the sheet', async () => {
    shareModule.open.mockResolvedValueOnce({ success: false });

    await expect(openSheet()).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot be opened', async () => {
    shareModule.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(openSheet()).rejects.toThrow('not_available');
  });
});

describePlatform('ios', () => {
  it('shares the original image', async () => {
    await share.shareImage(PHOTO_URI);

    expect(shareModule.open.mock.lastCall[0].urls).toEqual([PHOTO_URI]);
  });
});

describePlatform('android', () => {
  it('shares a copy of the image from the cache directory', async () => {
    await share.shareImage(PHOTO_URI);

    expect(fileModule.copyFile).toHaveBeenCalledWith(
      '/app/documents/photos/summit.jpg',
      '/app/cache/share/summit.jpg',
      {},
    );
    expect(shareModule.open.mock.lastCall[0].url).toBe('file:///app/cache/share/summit.jpg');
  });

  it('deletes the copy from the previous share', async () => {
    fileModule.exists.mockResolvedValueOnce(true);

    await share.shareImage(PHOTO_URI);

    expect(fileModule.unlink).toHaveBeenCalledWith('/app/cache/share');
  });

  it('does not open the sheet when the copy fails', async () => {
    fileModule.copyFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(share.shareImage(PHOTO_URI)).rejects.toThrow('ENOSPC');
    expect(shareModule.open).not.toHaveBeenCalled();
  });
});
