import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';

/** Its CommonJS build, which needs no compiling. */
const LUCIDE = dirname(createRequire(import.meta.url).resolve('lucide-react-native'));

const SHIPPED_AS_MODULES = ['@?react-native', '@?expo', 'standard-navigation', 'sonner-native'];

// Neither UTC nor Eastern, so code that leans on the machine's zone fails.
process.env.TZ = 'America/Los_Angeles';

// Told of no engine, Babel would rewrite much that Hermes runs as it is written.
const babel = (platform, preset) => [
  '<rootDir>/test/transformer.mjs',
  {
    presets: [preset],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  },
];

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
    '^lucide-react-native/icons/(.*)$': `${LUCIDE}/icons/$1.js`,
  },
  transform: {
    '/node_modules/.+\\.m?[jt]sx?$': babel(platform, './test/library-preset.cjs'),
    '\\.m?[jt]sx?$': babel(platform, 'babel-preset-expo'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
});

export default {
  projects: ['ios', 'android'].map(project),
  // The query cache sets timers that are days long.
  forceExit: true,
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: './test/sequencer.mjs',
  testTimeout: 180_000,
};
