const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'sonner-native',
  'lucide-react-native',
];

// Neither UTC nor Eastern, so code that leans on the machine's zone fails.
process.env.TZ = 'America/Los_Angeles';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/native-doubles.ts', '<rootDir>/test/motion-doubles.ts'],
  // renderRouter fakes timers for the first render. StatusBar later hands such a fake to Node's
  // clearImmediate, which then stops running immediates, and with them React.
  fakeTimers: {
    doNotFake: [
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'nextTick',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The smaller build is an ES module only, which Jest cannot require.
    '^libphonenumber-js/min/es6$': 'libphonenumber-js/min',
  },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
});

export default {
  projects: ['ios', 'android'].map(project),
  // The query cache sets timers that are days long.
  forceExit: true,
  maxWorkers: 2,
  testSequencer: './test/sequencer.mjs',
  testTimeout: 180_000,
};
