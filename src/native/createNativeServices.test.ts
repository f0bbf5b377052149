import '../../test/native/hermesGlobals';
import { nativeModules } from '../../test/native/nativeModules';
import { createNativeServices } from './createNativeServices';

it('removes a trailing slash from the API address', () => {
  expect(createNativeServices('https://api.test/').apiUrl).toBe('https://api.test');
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme preference to the system as %s', (preference, expected) => {
  createNativeServices('https://api.test').applyColorScheme(preference);

  expect(nativeModules.Appearance.setColorScheme).toHaveBeenCalledWith(expected);
});

describe('storage', () => {
  const { storage } = createNativeServices('https://api.test');

  it('reads a stored value', async () => {
    await storage.setItem('theme', 'dark');

    expect(await storage.getItem('theme')).toBe('dark');
  });

  it('lists the keys that have not been removed', async () => {
    await storage.setItem('theme', 'dark');
    await storage.setItem('session', '{}');

    await storage.removeItem('session');

    expect(await storage.getAllKeys()).toEqual(['theme']);
  });

  it('rejects a failed write', async () => {
    nativeModules.RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));

    await expect(storage.setItem('theme', 'dark')).rejects.toThrow('disk is full');
  });
});
