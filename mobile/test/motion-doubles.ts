import { useRef } from 'react';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// What Reanimated's double lacks for the real sheet and the real gallery to be drawn.
const reanimated = jest.requireActual('react-native-reanimated/mock');
const { useSharedValue: sharedValue } = reanimated;

function makeMutable(initial) {
  const { get, set } = sharedValue(initial);
  return Object.defineProperty({ get, set, modify: set }, 'value', { get, set });
}

Object.assign(reanimated, {
  makeMutable,
  useAnimatedRef: useRef,
  clamp: (value, least, most) => Math.min(Math.max(value, least), most),
});

// A test's views have no native tags, and the sheet warns when its scroll view lacks one.
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', { value: () => 1 });
