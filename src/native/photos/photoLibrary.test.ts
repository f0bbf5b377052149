import { nativeModules, resolveEachPermission } from '../../../test/native/nativeModules';
import { Platform } from 'react-native';
import { describePlatform } from '../../../test/native/describePlatform';
import { createNativePhotoLibraryService } from './photoLibrary';

const { RNPermissions: permissionModule } = nativeModules;
const { saveToCameraRoll } = nativeModules.RNCCameraRoll;
const PHOTO_URI = 'file:///app/documents/photos/user-1/summit.jpg';

function createLibrary(platformVersion = 36) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platformVersion);
  return createNativePhotoLibraryService();
}

function createSaveError(domain: string) {
  return Object.assign(new Error('Unable to save'), { code: 'E_UNABLE_TO_SAVE', domain });
}

it('saves without an album, which would need full library access', async () => {
  await createLibrary().savePhoto(PHOTO_URI);

  expect(saveToCameraRoll).toHaveBeenCalledWith(PHOTO_URI, { type: 'photo', album: '' });
});

it('rejects when the library cannot store the photo', async () => {
  saveToCameraRoll.mockRejectedValueOnce(createSaveError('PHPhotosErrorDomain'));

  await expect(createLibrary().savePhoto(PHOTO_URI)).rejects.toThrow('Unable to save');
});

describePlatform('ios', () => {
  it('reports refused add-only access as denied', async () => {
    permissionModule.request.mockResolvedValueOnce('blocked');

    expect(await createLibrary().requestPermission()).toBe('denied');
    expect(permissionModule.request).toHaveBeenCalledWith('ios.permission.PHOTO_LIBRARY_ADD_ONLY');
  });

  it('resolves when only reading the saved photo back fails', async () => {
    saveToCameraRoll.mockRejectedValueOnce(createSaveError('RCTErrorDomain'));

    await expect(createLibrary().savePhoto(PHOTO_URI)).resolves.toBeUndefined();
  });
});

describePlatform('android', () => {
  it('needs no permission from API level 29 on', async () => {
    expect(await createLibrary(29).requestPermission()).toBe('granted');
    expect(permissionModule.requestMultiple).not.toHaveBeenCalled();
  });

  it('reports a refused storage permission as denied on API level 28', async () => {
    permissionModule.requestMultiple.mockImplementationOnce(resolveEachPermission('denied'));

    expect(await createLibrary(28).requestPermission()).toBe('denied');
    expect(permissionModule.requestMultiple).toHaveBeenCalledWith([
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
