import type { FileContent } from '@open-house/contract/core/endpoint';
import type { ImportChoices } from '@open-house/contract/listing-imports/choices';
import type { ImportOutcome, RowNote } from '@open-house/contract/listing-imports/outcome';
import type { SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import { unpack } from '../../thread/parcels';
import { planHome, type Plan } from './plan';
import type { ListingFile } from './read-file';
import type { FileHome } from './read-row';
import { findSavedHomes } from './saved-homes';

export type ImportRequest = Context & SignedIn & { input: ImportChoices; file: FileContent };

export interface Batch {
  plans: Plan[];
  skipped: RowNote[];
}

export async function planBatch(
  context: ImportRequest,
  { isDayFirst }: ListingFile,
  homes: FileHome[],
): Promise<Batch> {
  const matchesOf = await findSavedHomes(context, context.caller.id, homes);
  const planning = { now: context.now, isDayFirst, overwrite: context.input.overwrite === true };
  const rowByListing = new Map<string, number>();
  const rows = homes.map((home): Plan | RowNote => {
    const plan = planHome(home, matchesOf(home), planning);
    if ('reason' in plan || !plan.saved) return plan;
    // One row can name a listing by its number, and another by its address.
    const earlier = rowByListing.get(plan.saved.id);
    if (earlier) return { row: home.row, reason: `Row ${earlier} is the same listing.` };
    rowByListing.set(plan.saved.id, home.row);
    return plan;
  });
  return {
    plans: rows.filter((row) => 'outcome' in row),
    skipped: rows.filter((row) => 'reason' in row),
  };
}

function count(outcome: ImportOutcome, plan: Plan): void {
  outcome[plan.outcome] += 1;
  if (!plan.saved && plan.home.status === 'draft') outcome.drafts += 1;
  if (plan.conflicts.length > 0) outcome.conflicts += 1;
  outcome.events += plan.openHouses.length;
  outcome.pastOpenHouses += plan.pastOpenHouses;
  for (const reason of plan.warnings) outcome.warnings.push({ row: plan.given.row, reason });
}

/** Hands the file's homes over a batch at a time, with the share done after it, and adds them up. */
export async function inBatches(
  { homes, skipped }: ListingFile,
  work: (homes: FileHome[], share: number) => Promise<Batch>,
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = {
    created: 0,
    updated: 0,
    unchanged: 0,
    drafts: 0,
    conflicts: 0,
    events: 0,
    pastOpenHouses: 0,
    skipped: [...skipped],
    warnings: [],
  };
  for (const [index, parcel] of homes.entries()) {
    const batch = await work(unpack(parcel), (index + 1) / homes.length);
    for (const plan of batch.plans) count(outcome, plan);
    outcome.skipped.push(...batch.skipped);
  }
  outcome.skipped.sort((a, b) => a.row - b.row);
  return outcome;
}
