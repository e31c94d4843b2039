const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'sonner-native',
  'lucide-react-native',
  '@shopify/flash-list',
];

// Neither UTC nor Eastern, so code that leans on the machine's zone fails.
process.env.TZ = 'America/Los_Angeles';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/native-doubles.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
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

export default { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 };
