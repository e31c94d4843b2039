import { defaultExclude, defineConfig } from 'vitest/config';

const PRODUCTION = 'server/test/production/**/*.test.ts';

const shared = {
  setupFiles: 'server/test/seed-properties.ts',
  // Neither UTC nor Eastern, so code that leans on the machine's zone fails.
  env: { TZ: 'America/Los_Angeles' },
  // Each file has a database of its own, so files can share their loaded modules.
  isolate: false,
  expect: { poll: { timeout: 20_000 } },
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    globalSetup: 'server/test/template-database.ts',
    // More would run out of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...shared,
          name: 'source',
          // The app's `.test.tsx` files render screens, and run under jest-expo instead.
          include: ['{contract,server,mobile,build,dev,deploy}/**/*.test.ts'],
          exclude: [...defaultExclude, PRODUCTION],
          sequence: { groupOrder: 1 },
        },
      },
      // Each of these starts several whole servers, so they go last, one file at a time.
      {
        test: {
          ...shared,
          name: 'production',
          include: [PRODUCTION],
          maxWorkers: 1,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
