import { nativeModules } from '../../../test/native/nativeModules';
import { describePlatform } from '../../../test/native/describePlatform';
import { version } from '../../styles/map/basemapManifest.json';
import { createNativeMapService } from './createNativeMapService';

const { ReactNativeFs } = nativeModules;

describePlatform('ios', () => {
  it('returns the directory in the app bundle', async () => {
    expect(await createNativeMapService().prepareAssets()).toBe('file:///app/bundle/map');
  });
});

describePlatform('android', () => {
  const PARENT_DIRECTORY = '/app/documents/basemap';
  const VERSION_DIRECTORY = `${PARENT_DIRECTORY}/${version}`;

  beforeEach(() => ReactNativeFs.exists.mockResolvedValue(false));

  it('copies the assets into a versioned directory', async () => {
    const assetUrl = await createNativeMapService().prepareAssets();

    expect(ReactNativeFs.copyFileAssets).toHaveBeenCalledWith('map', `${PARENT_DIRECTORY}/partial`);
    expect(ReactNativeFs.moveFile).toHaveBeenCalledWith(
      `${PARENT_DIRECTORY}/partial`,
      VERSION_DIRECTORY,
      {},
    );
    expect(assetUrl).toBe(`file://${VERSION_DIRECTORY}`);
  });

  it('does not copy a version that is already present', async () => {
    ReactNativeFs.exists.mockResolvedValue(true);

    await createNativeMapService().prepareAssets();

    expect(ReactNativeFs.copyFileAssets).not.toHaveBeenCalled();
  });

  it('deletes an older version', async () => {
    ReactNativeFs.exists.mockImplementation(async (path) => path === PARENT_DIRECTORY);

    await createNativeMapService().prepareAssets();

    expect(ReactNativeFs.unlink).toHaveBeenCalledWith(PARENT_DIRECTORY);
  });

  it('copies once for concurrent callers', async () => {
    const { prepareAssets } = createNativeMapService();

    await Promise.all([prepareAssets(), prepareAssets()]);

    expect(ReactNativeFs.copyFileAssets).toHaveBeenCalledTimes(1);
  });

  it('does not create the versioned directory when the copy fails', async () => {
    ReactNativeFs.copyFileAssets.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createNativeMapService().prepareAssets()).rejects.toThrow('ENOSPC');

    expect(ReactNativeFs.moveFile).not.toHaveBeenCalled();
  });

  it('copies again on the call after a failure', async () => {
    const { prepareAssets } = createNativeMapService();
    ReactNativeFs.copyFileAssets.mockRejectedValueOnce(new Error('ENOSPC'));
    await Promise.allSettled([prepareAssets()]);

    expect(await prepareAssets()).toBe(`file://${VERSION_DIRECTORY}`);
  });
});
