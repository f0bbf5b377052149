/**
 * Registers a mock for each library's native module, so that the libraries' JavaScript runs
 * unmodified. Import this file before any adapter.
 */
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { installNitro } from './nitroModules';

function mockAsyncMethod(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

export function mockEventEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

/** Returns an implementation of checkMultiple or requestMultiple with one result for all. */
export function resolveEachPermission(result: string) {
  return async (permissions: string[]) =>
    Object.fromEntries(permissions.map((permission) => [permission, result]));
}

const storedValues = new Map<string, string>();
export const keychainPasswords = new Map<string, string>();

export const nativeModules = {
  Appearance: {
    ...mockEventEmitterMethods(),
    getColorScheme: () => 'light',
    setColorScheme: jest.fn(),
  },
  BlobModule: {
    getConstants: () => ({}),
    createFromParts: jest.fn(),
    addNetworkingHandler: jest.fn(),
    addWebSocketHandler: jest.fn(),
    removeWebSocketHandler: jest.fn(),
  },
  WebSocketModule: {
    ...mockEventEmitterMethods(),
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  },
  RNAsyncStorage: {
    getValues: jest.fn(async (_database: string, keys: string[]) =>
      keys.map((key) => ({ key, value: storedValues.get(key) ?? null })),
    ),
    setValues: jest.fn(async (_database: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => storedValues.set(key, value)),
    ),
    removeValues: jest.fn(async (_database: string, keys: string[]) =>
      keys.forEach((key) => storedValues.delete(key)),
    ),
    getKeys: jest.fn(async () => [...storedValues.keys()]),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) =>
        keychainPasswords.has(service) && { password: keychainPasswords.get(service) },
    ),
    setGenericPasswordForOptions: jest.fn(async ({ service }, _username, password) => {
      keychainPasswords.set(service, password);
      return { service };
    }),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) =>
      keychainPasswords.delete(service),
    ),
  },
  RNCNetInfo: {
    ...mockEventEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: mockAsyncMethod({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  RNPermissions: {
    check: mockAsyncMethod('denied'),
    request: mockAsyncMethod('granted'),
    checkMultiple: jest.fn(resolveEachPermission('denied')),
    requestMultiple: jest.fn(resolveEachPermission('granted')),
  },
  RNCGeolocation: {
    ...mockEventEmitterMethods(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  NotifeeApiModule: {
    ...mockEventEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    requestPermission: mockAsyncMethod({ authorizationStatus: 1 }),
    getNotificationSettings: mockAsyncMethod({ authorizationStatus: 1 }),
    createChannel: mockAsyncMethod(),
    displayNotification: mockAsyncMethod(),
    createTriggerNotification: mockAsyncMethod(),
    getTriggerNotificationIds: mockAsyncMethod([]),
    getInitialNotification: mockAsyncMethod(null),
    cancelNotification: mockAsyncMethod(),
    cancelAllNotifications: mockAsyncMethod(),
    cancelAllNotificationsWithIds: mockAsyncMethod(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: mockAsyncMethod(false),
    open: mockAsyncMethod({ success: true }),
  },
  ReactNativeFs: {
    getConstants: () => ({
      CachesDirectoryPath: '/app/cache',
      DocumentDirectoryPath: '/app/documents',
      MainBundlePath: '/app/bundle',
    }),
    exists: mockAsyncMethod(false),
    mkdir: mockAsyncMethod(),
    copyFile: mockAsyncMethod(),
    copyFileAssets: mockAsyncMethod(),
    moveFile: mockAsyncMethod(),
    unlink: mockAsyncMethod(),
    readDir: mockAsyncMethod([]),
    readFile: mockAsyncMethod(''),
    readFileAssets: mockAsyncMethod(''),
    writeFile: mockAsyncMethod(),
  },
  RNCCameraRoll: { ...mockEventEmitterMethods(), saveToCameraRoll: mockAsyncMethod() },
  RNCCameraRollPermission: mockEventEmitterMethods(),
  NitroModules: { install: installNitro },
  RNSkiaModule: {
    // Skia binds these methods as it loads. A test that draws assigns a real API over them.
    install: () =>
      Reflect.set(globalThis, 'SkiaApi', {
        AnimatedImage: { MakeAnimatedImageFromEncoded: jest.fn() },
        Image: { MakeImageFromEncoded: jest.fn() },
        SVG: { MakeFromData: jest.fn() },
        Typeface: { MakeFreeTypeFaceFromData: jest.fn() },
      }),
  },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNCDatePicker: { open: jest.fn(), dismiss: mockAsyncMethod() },
  RNCTimePicker: { open: jest.fn(), dismiss: mockAsyncMethod() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  MLRNCameraModule: { setStop: mockAsyncMethod() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

// TurboModuleRegistry also reads from NativeModules.
Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  jest.clearAllMocks();
  storedValues.clear();
  keychainPasswords.clear();
});
