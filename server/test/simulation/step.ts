import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@open-house/contract/core/time';
import { ALL_JOBS } from '../../src/jobs/all-jobs';
import { findLeaks } from './pry';
import { COMMANDS, INVARIANTS } from './shares';
import { isRefused, NOTHING_TO_PICK, pickerFor } from './town';

const FEATURES_IN_FOCUS = 6;
const FOCUS_WEIGHT = 8;

const TIME_PASSES = {
  name: 'time passes',
  weight: Math.ceil(COMMANDS.reduce((sum, { weight }) => sum + weight, 0) / 20),
  async act({ server, pick }) {
    server.clock.advance(pick([10 * MINUTE, HOUR, HOUR, 3 * HOUR, 6 * HOUR, DAY, 3 * DAY]));
    for (const job of ALL_JOBS.filter(({ schedule }) => schedule)) await server.runJob(job);
  },
};

const CHECKS = [...INVARIANTS, ['nothing private is readable', findLeaks]];

function demandNone(rule, breaches) {
  if (breaches.length > 0) throw new Error(`Broken: ${rule}\n${JSON.stringify(breaches[0])}`);
}

async function outcomeOf(act, town) {
  try {
    await act(town);
    return 'done';
  } catch (error) {
    if (error === NOTHING_TO_PICK) return 'skipped';
    if (isRefused(error)) return `refused: ${error.code}`;
    throw error;
  }
}

/** A fast-check command. Its model is the town, whose rows say what can be done next. */
const stepOf = ({ name, act }, seed) => ({
  toString: () => name,
  check: () => true,
  async run(town, { readRows, outcomes }) {
    const { server, log } = town;
    server.clock.advance(MINUTE);
    const step = { name, callers: [] };
    Object.assign(town, { step, pick: pickerFor(seed), now: server.clock.now() });
    const heading = log.push(`${town.now} ${name}`) - 1;
    const outcome = await outcomeOf(act, town);
    outcomes.push({ name, outcome });
    if (outcome === 'skipped' && step.callers.length === 0) return void log.pop();
    if (outcome !== 'done') log[heading] += ` (${outcome})`;

    demandNone('no job fails', await server.runJobs());
    step.sent = server.messageSender.sent.splice(0);
    Object.assign(town, { before: town.rows, rows: await readRows(), now: server.clock.now() });
    for (const [rule, findBreaches] of CHECKS) demandNone(rule, await findBreaches(town));
  },
});

/** A few features for one run to dwell on. With even weights, a long chain of steps is rare. */
export function someFeatures(seed) {
  const features = [...new Set(COMMANDS.map(({ feature }) => feature))];
  const pick = pickerFor(seed);
  return Array.from({ length: FEATURES_IN_FOCUS }, () => pick(features));
}

export const anyStep = (focus) =>
  fc.oneof(
    ...[...COMMANDS, TIME_PASSES].map((command) => ({
      weight: command.weight * (focus.includes(command.feature) ? FOCUS_WEIGHT : 1),
      arbitrary: fc.noShrink(fc.nat()).map((seed) => stepOf(command, seed)),
    })),
  );
