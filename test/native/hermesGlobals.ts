/**
 * Replaces Node's globals with those of the phone. Import this file first, before any module that
 * reads a global as it loads.
 */
import './nativeModules';
import './nativeNetworking';

const ABSENT_GLOBALS = [
  'BroadcastChannel',
  'Buffer',
  'CloseEvent',
  'crypto',
  'DOMException',
  'MessageChannel',
  'MessageEvent',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
];

/** React Native's setup keeps an existing value of these globals. */
const REPLACED_GLOBALS = ['fetch', 'Headers', 'navigator', 'Request', 'Response'];

const ABSENT_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of [...ABSENT_GLOBALS, ...REPLACED_GLOBALS]) {
  Reflect.deleteProperty(globalThis, name);
}
for (const name of ABSENT_INTL_CLASSES) {
  Reflect.deleteProperty(Intl, name);
}

// Without this global, react-native-get-random-values assumes a debugger and uses Math.random.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

// The Jest preset skips these startup steps, which define WebSocket, URL, Request, Event and others.
jest.requireActual('react-native/Libraries/Core/setUpXHR');
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
jest.requireActual('react-native/src/private/setup/setUpDOM').default();
