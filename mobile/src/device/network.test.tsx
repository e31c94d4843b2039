import { nativeHalf } from '../../test/native-halves';

const { EventEmitter } = jest.requireMock('expo-modules-core');
const system = new EventEmitter();
nativeHalf('ExpoNetwork', { addListener: system.addListener.bind(system) });

const { network } = jest.requireActual('./network');

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const PORTAL = { ...WIFI, isInternetReachable: false };
const CELL = { ...WIFI, type: 'CELLULAR' };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

const report = (state) => system.emit('onNetworkStateChanged', { ...state });

test.each([
  ['changes of bandwidth are not news', [WIFI, WIFI, WIFI], [true]],
  ['a move from Wi-Fi to the cell network is', [WIFI, CELL, CELL], [true, true]],
  ["so is getting past a Wi-Fi's sign-in page", [PORTAL, WIFI], [true, true]],
  ['a signal is lost once and found once', [WIFI, NONE, NONE, WIFI], [true, false, true]],
])('%s', (_, states, expected) => {
  const heard = [[], []];
  const stops = heard.map((list) => network.onChange((isConnected) => list.push(isConnected)));
  states.forEach(report);
  stops.forEach((stop) => stop());
  report(NONE);
  expect(heard).toEqual([expected, expected]);
});
