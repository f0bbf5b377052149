import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules, resolveEachPermission } from '../../test/native/nativeModules';
import { createNativeLocationService } from './location';

const permissionModule = nativeModules.RNPermissions;

it('reports undetermined before the first request', async () => {
  expect(await createNativeLocationService().checkPermission()).toBe('undetermined');
});

it('reports granted when the user allows the request', async () => {
  expect(await createNativeLocationService().requestPermission()).toBe('granted');
});

describePlatform('ios', () => {
  it('requests location only while the app is in use', async () => {
    await createNativeLocationService().requestPermission();

    expect(permissionModule.request.mock.calls).toEqual([['ios.permission.LOCATION_WHEN_IN_USE']]);
  });

  it('reports denied when the user refuses the request', async () => {
    permissionModule.request.mockResolvedValueOnce('blocked');

    expect(await createNativeLocationService().requestPermission()).toBe('denied');
  });

  it.each(['blocked', 'unavailable'])(
    'reports denied when the check returns %s',
    async (result) => {
      permissionModule.check.mockResolvedValueOnce(result);

      expect(await createNativeLocationService().checkPermission()).toBe('denied');
    },
  );
});

describePlatform('android', () => {
  it('accepts approximate location', async () => {
    permissionModule.requestMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });

    expect(await createNativeLocationService().requestPermission()).toBe('granted');
  });

  it.each(['denied', 'blocked'])('reports denied when the request returns %s', async (result) => {
    permissionModule.requestMultiple.mockImplementationOnce(resolveEachPermission(result));

    expect(await createNativeLocationService().requestPermission()).toBe('denied');
  });

  it('remembers a refusal in later checks', async () => {
    const location = createNativeLocationService();
    permissionModule.requestMultiple.mockImplementationOnce(resolveEachPermission('blocked'));

    await location.requestPermission();

    expect(await location.checkPermission()).toBe('denied');
  });

  it('reports a permission that was granted in Settings after a refusal', async () => {
    const location = createNativeLocationService();
    permissionModule.requestMultiple.mockImplementationOnce(resolveEachPermission('blocked'));
    await location.requestPermission();

    permissionModule.checkMultiple.mockImplementationOnce(resolveEachPermission('granted'));

    expect(await location.checkPermission()).toBe('granted');
  });
});
