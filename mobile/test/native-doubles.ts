import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The libraries' own doubles for their native halves. None of our code is replaced.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
Object.assign(jest.requireActual('react-native-reanimated/mock'), { useReducedMotion: () => true });

// Android's date and time dialogs, for which their library ships no native double.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn(), dismiss: jest.fn() };

globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

// Hermes lacks these parts of Intl, so code that leans on them must fail here too.
for (const part of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  delete Intl[part];

const { WebSocket: NodeWebSocket, fetch: nodeFetch, AbortController } = globalThis.nodeNetwork;

// Node parses a reply outside Jest's sandbox. Libraries do not take its objects for plain ones, and
// react-hook-form then changes them in place of a copy.
async function fetch(...args) {
  const response = await nodeFetch(...args);
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
}

// Node's socket throws an error that nobody listens for; a phone's does not.
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

for (const [name, value] of Object.entries({ fetch, AbortController, WebSocket: PhoneWebSocket })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it likes, so updates cannot all be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
