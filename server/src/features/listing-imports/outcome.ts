import type { ImportOutcome } from '@open-house/contract/listing-imports/outcome';
import type { Batch } from './batches';
import type { ListingFile } from './read-file';

const NO_COUNTS = {
  created: 0,
  updated: 0,
  unchanged: 0,
  drafts: 0,
  conflicts: 0,
  events: 0,
  movedEvents: 0,
  cancelledEvents: 0,
  pastOpenHouses: 0,
};

export function outcomeOf({ plans, skipped }: Batch): ImportOutcome {
  const outcome: ImportOutcome = { skipped, warnings: [], ...NO_COUNTS };
  for (const plan of plans) {
    outcome[plan.outcome] += 1;
    if (!plan.saved && plan.home.status === 'draft') outcome.drafts += 1;
    if (plan.conflicts.length > 0) outcome.conflicts += 1;
    outcome.events += plan.openHouses.length;
    outcome.movedEvents += plan.moves.length;
    outcome.cancelledEvents += plan.cancellations.length;
    outcome.pastOpenHouses += plan.pastOpenHouses;
    for (const reason of plan.warnings) outcome.warnings.push({ row: plan.given.row, reason });
  }
  return outcome;
}

/** Adds up a file's batches, and the rows that were skipped as it was read. */
export function totalOf(file: ListingFile, outcomes: ImportOutcome[]): ImportOutcome {
  const total: ImportOutcome = {
    ...NO_COUNTS,
    skipped: [file, ...outcomes].flatMap(({ skipped }) => skipped).sort((a, b) => a.row - b.row),
    warnings: [file, ...outcomes].flatMap(({ warnings }) => warnings),
  };
  for (const name of Object.keys(NO_COUNTS) as (keyof typeof NO_COUNTS)[])
    for (const outcome of outcomes) total[name] += outcome[name];
  return total;
}
