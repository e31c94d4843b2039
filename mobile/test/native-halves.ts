// For the device's tests, in which our code and each library's JavaScript run, and the test plays
// the native half. Import this first, and load the code under test once its halves are in place.
import { Platform } from 'react-native';

const core = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule } = core;
const halves = {};

/** jest-expo makes a new double at each call, and a test must hold the one that the library has. */
export function nativeHalf(name, behavior) {
  halves[name] ??= requireOptionalNativeModule(name) ?? {};
  return Object.assign(halves[name], behavior);
}
core.requireNativeModule = nativeHalf;

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
}));

export const nativeError = (code) => Object.assign(new Error(code), { code });

export const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());
