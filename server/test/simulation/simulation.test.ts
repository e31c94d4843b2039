// People of every kind take random steps through the API while the clock moves, and after each step
// every invariant must hold. SIM_SEED, SIM_RUNS and SIM_STEPS (the most in a run) make other runs.
import fc from 'fast-check';
import { HOUR, MINUTE } from '@open-house/contract/core/time';
import { expect, test } from 'vitest';
import { takeSnapshot } from '../snapshot';
import { useTestServer } from '../test-server';
import { settleTown } from './people';
import { countIdsUp, rowReader } from './rows';
import { anyStep } from './step';
import { openTown } from './town';

const { server, cast } = useTestServer();
const { SIM_SEED = 1, SIM_RUNS = 3, SIM_STEPS = 300, SIM_REPLAY, SIM_SHRINK } = process.env;

function describeFailure({ counterexamplePath, errorInstance: { cause, town } }) {
  const replay = `SIM_SEED=${SIM_SEED} SIM_STEPS=${SIM_STEPS} SIM_REPLAY=${parseInt(counterexamplePath)}`;
  return [
    ...town.log.slice(SIM_REPLAY ? 0 : -12),
    `Last request: ${town.lastRequest}`,
    cause.stack,
    `To see every step: ${replay} npx vitest run server/test/simulation`,
    'Add SIM_SHRINK=1 to look for fewer steps that fail.',
  ]
    .join('\n')
    .replaceAll('-0000-4000-8000-000000000000', '');
}

/** Gives the outcome of every step. */
async function simulate() {
  await countIdsUp(server.db);
  const readRows = await rowReader(server.db);
  const people = await settleTown(server, cast);
  const start = await takeSnapshot(server);
  const outcomes = [];
  const real = { readRows, onOutcome: (name, outcome) => outcomes.push({ name, outcome }) };

  async function run(steps) {
    await start.restore();
    const town = openTown({ server, cast, people, rows: await readRows() });
    await fc
      .asyncModelRun(() => ({ model: town, real }), steps)
      .catch((cause) => {
        throw Object.assign(new Error('The run failed', { cause }), { town });
      });
  }
  const anyRun = fc.commands([anyStep], { maxCommands: Number(SIM_STEPS), size: 'max' });
  const result = await fc.check(fc.asyncProperty(anyRun, run), {
    seed: Number(SIM_SEED),
    numRuns: SIM_REPLAY ? 1 : Number(SIM_RUNS),
    path: SIM_REPLAY ?? '',
    unbiased: true,
    ...(SIM_SHRINK ? { skipAllAfterTimeLimit: 5 * MINUTE } : { endOnFailure: true }),
  });
  if (result.failed) throw new Error(describeFailure(result));
  return outcomes;
}

test(
  'whatever people do, in whatever order, every invariant holds',
  { timeout: HOUR },
  async ({ annotate }) => {
    const tried = (await simulate()).filter(({ outcome }) => outcome !== 'skipped');
    const refused = tried.filter(({ outcome }) => outcome !== 'done');
    const reasons = new Set(refused.map(({ name, outcome }) => `${name} ${outcome}`).sort());
    const tally = `${refused.length} of ${tried.length} steps were refused:\n${[...reasons].join('\n')}`;
    await annotate(tally);

    // Refused steps change nothing, and so prove little.
    expect(refused.length / tried.length, tally).toBeLessThan(0.2);
    const count = (steps, name) => steps.filter((step) => step.name === name).length;
    const neverWorks = ({ name }) => count(refused, name) >= Math.max(6, count(tried, name));
    expect(refused.filter(neverWorks)).toEqual([]);
  },
);
