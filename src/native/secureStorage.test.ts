import { nativeModules } from '../../test/native/nativeModules';
import { nativeSecureStorage as storage } from './secureStorage';

const keychain = nativeModules.RNKeychainManager;

it('returns null for an absent key', async () => {
  expect(await storage.getItem('token')).toBeNull();
});

it('stores each key separately', async () => {
  await storage.setItem('token', 'first');
  await storage.setItem('emergencyToken', 'second');

  expect(await storage.getItem('token')).toBe('first');
  expect(await storage.getItem('emergencyToken')).toBe('second');
});

it('removes only the given key', async () => {
  await storage.setItem('token', 'first');
  await storage.setItem('emergencyToken', 'second');

  await storage.removeItem('token');

  expect(await storage.getItem('token')).toBeNull();
  expect(await storage.getItem('emergencyToken')).toBe('second');
});

it('keeps a value on this device and readable without a prompt', async () => {
  await storage.setItem('token', 'secret');

  expect(keychain.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects a failed read instead of reporting the key as absent', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  await expect(storage.getItem('token')).rejects.toThrow('E_CRYPTO_FAILED');
});

it('rejects a failed write', async () => {
  keychain.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  await expect(storage.setItem('token', 'secret')).rejects.toThrow('E_CRYPTO_FAILED');
});
