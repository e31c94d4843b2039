// People of every kind take random steps through the API while the clock moves, and after each step
// every invariant must hold. SIM_SEED is the first run's seed, SIM_RUNS their number, SIM_STEPS the
// most steps in one, and SIM_FOCUS the features, with commas, that every run dwells on.
import fc from 'fast-check';
import { HOUR, MINUTE } from '@open-house/contract/core/time';
import { beforeAll, expect, test } from 'vitest';
import { KEEPING_PLANS } from '../kept-plans';
import { takeSnapshot } from '../snapshot';
import { useTestServer } from '../test-server';
import { settleTown } from './people';
import { countIdsUp, rowReader } from './rows';
import { setUpShares } from './shares';
import { anyStep, someFeatures } from './step';
import { openTown } from './town';

const { server, cast } = useTestServer(KEEPING_PLANS);
const { SIM_SEED = 1, SIM_RUNS = 3, SIM_STEPS = 400, SIM_FOCUS = '', SIM_SHRINK } = process.env;
const SEEDS = Array.from({ length: SIM_RUNS }, (_, at) => Number(SIM_SEED) + at);

const outcomes = [];
let people, start;
beforeAll(async () => {
  await countIdsUp(server.db);
  people = await settleTown(server, cast);
  start = await takeSnapshot(server);
});

async function run(steps) {
  await start.restore();
  const readRows = await rowReader(server.db);
  const town = openTown({ server, cast, people, rows: await readRows() });
  await setUpShares(town);
  await fc
    .asyncModelRun(() => ({ model: town, real: { readRows, outcomes } }), steps)
    .catch((error) => {
      throw Object.assign(error, { town });
    });
}

function describeFailure(seed, { town, stack }) {
  const replay = `SIM_SEED=${seed} SIM_RUNS=1 SIM_STEPS=${SIM_STEPS} SIM_FOCUS=${SIM_FOCUS}`;
  const lines = [
    ...town.log.slice(SEEDS.length === 1 ? 0 : -6),
    `Last request: ${town.lastRequest}`,
    ...stack.split('\n').slice(0, 2),
    `To see every step: ${replay} npx vitest run server/test/simulation`,
    'Add SIM_SHRINK=1 to look for fewer steps that fail.',
  ];
  return lines.join('\n').replaceAll('-0000-4000-8000-000000000000', '');
}

test.each(SEEDS)(
  'every invariant holds after every step of run %i',
  { timeout: HOUR },
  async (seed) => {
    const focus = [...someFeatures(seed), ...SIM_FOCUS.split(',')];
    const anyRun = fc.commands([anyStep(focus)], { maxCommands: Number(SIM_STEPS), size: 'max' });
    const result = await fc.check(fc.asyncProperty(anyRun, run), {
      ...{ seed, numRuns: 1, unbiased: true },
      ...(SIM_SHRINK ? { skipAllAfterTimeLimit: MINUTE } : { endOnFailure: true }),
    });
    if (result.failed) expect.fail(describeFailure(seed, result.errorInstance));
  },
);

test('the steps mostly succeed, since a refused one proves little', async ({ annotate }) => {
  const tried = outcomes.filter(({ outcome }) => outcome !== 'skipped');
  const refused = tried.filter(({ outcome }) => outcome !== 'done');
  const count = (steps, name) => steps.filter((step) => step.name === name).length;
  const reasons = refused.map(
    ({ name, outcome }) => `${name} (${count(refused, name)} of ${count(tried, name)}) ${outcome}`,
  );
  const tally = [`Refused: ${refused.length} of ${tried.length}`, ...new Set(reasons.sort())];
  const names = [...new Set(tried.map(({ name }) => name))].sort();
  const done = names.map((name) => `${name} ${count(tried, name) - count(refused, name)}`);
  await annotate(`Done: ${done.join(', ')}`);
  await annotate(tally.join('\n'));

  expect(refused.length / tried.length).toBeLessThan(0.2);
  const neverWorks = ({ name }) => count(refused, name) >= Math.max(6, count(tried, name));
  expect(refused.filter(neverWorks)).toEqual([]);
});
