import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The app's `.test.tsx` files render screens, and run under jest-expo instead.
    include: ['{contract,server,mobile,build,dev,deploy}/**/*.test.ts'],
    globalSetup: 'server/test/template-database.ts',
    setupFiles: 'server/test/seed-properties.ts',
    // Neither UTC nor Eastern, so code that leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // Each file has a database of its own, so files can share their loaded modules.
    isolate: false,
    // More would run out of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
