import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { fakePush } from './fake-push';
import { fakeTracking } from './fake-tracking';
import { memoryStorage } from './memory-storage';

const answering = (answer) => jest.fn(async () => answer);

function memoryFiles() {
  const files = new Map();
  return {
    keep: async (key, file) => void files.set(key, file),
    read: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
  };
}

/** A phone whose every ability is a Jest spy. Fire `scan` or `blocked` on its "viewfinder". */
export function fakeDevice() {
  return {
    serverUrl: process.env.TEST_SERVER_URL,
    release: { version: '1.0.0', update: jest.fn(async () => {}) },
    newId: randomUUID,
    calendar: { add: answering('added') },
    composer: { open: answering('opened') },
    haptics: { tick: jest.fn(), confirm: jest.fn() },
    keptFiles: memoryFiles(),
    location: {
      current: answering('denied'),
      withoutAsking: answering(null),
      lastKnown: answering(null),
    },
    network: { onChange: jest.fn(() => () => {}) },
    otherApps: {
      dial: answering('opened'),
      email: answering('opened'),
      directions: answering('opened'),
      browse: answering('opened'),
    },
    picker: {
      choosePhotos: answering([]),
      takePhoto: answering('denied'),
      chooseDocument: answering([]),
      shrink: jest.fn(async ({ file }) => file),
    },
    push: fakePush(),
    scanner: { Viewfinder: (handlers) => <View testID="viewfinder" {...handlers} /> },
    secrets: memoryStorage(),
    sharing: {
      shareText: answering('offered'),
      shareFile: answering('offered'),
      openFile: answering('offered'),
      copy: answering('copied'),
    },
    storage: memoryStorage(),
    tracking: fakeTracking(),
  };
}
