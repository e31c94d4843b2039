import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

// The production files start whole servers, with many connections, so they are kept apart.
const LONG_FILES = [
  'twins/twins',
  'production/faults',
  'simulation/simulation',
  'anonymity',
  'bad-input',
  'production/processes',
  'access',
  'deletion',
  'production/operating',
].map((name) => `server/test/${name}.test.ts`);

// These mostly wait out a real deadline, which costs nothing while other files are left to run.
const WAITING_FILES = [
  'server/src/features/safety/faults.test.ts',
  'server/src/tasks/tasks.test.ts',
];

/** With no earlier run to go by, Vitest takes a small file for a quick one, and leaves it for last. */
class LongFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const long = [...LONG_FILES, ...WAITING_FILES].flatMap((path) =>
      files.filter(({ moduleId }) => moduleId.endsWith(path)),
    );
    return [...new Set([...long, ...(await super.sort(files))])];
  }
}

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
    // One works while another waits. More than four would run out of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    // Requests leave much short-lived garbage, which a larger young heap collects less often.
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: LongFilesFirst },
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
