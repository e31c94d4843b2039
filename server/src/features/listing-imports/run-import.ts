import { refuseField } from '@open-house/contract/core/errors';
import { NO_LISTING_COLUMNS } from '@open-house/contract/listing-imports/endpoints';
import type { ImportOutcome } from '@open-house/contract/listing-imports/outcome';
import { idsOf } from '../../db/any-of';
import { batchesOf } from '../../jobs/batches';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { afterListingsChange } from '../listings/after-change';
import { teamOfNewListings } from '../teams/paused-seat';
import { HOMES_PER_BATCH, openFile, planBatch, type ImportRequest, type OpenFile } from './batches';
import { outcomeOf, totalOf } from './outcome';
import { savePlans, toWrite } from './save-plans';

// Enough for a smooth progress bar. Each part costs a commit, and a refetch in the agent's app.
const MAX_PARTS = 50;

/** The row's lock also makes two imports by one agent take turns. */
async function recordProgress(context: ImportRequest, share: number): Promise<void> {
  await context.db
    .insertInto('runningImports')
    .values({ agentId: context.caller.id, share })
    .onConflict((conflict) => conflict.column('agentId').doUpdateSet({ share }))
    .execute();
  await announce(context, 'listings', [context.caller.id]);
}

function importPart(
  request: ImportRequest,
  part: OpenFile,
  share: number,
): Promise<ImportOutcome[]> {
  return atomically(request, async (context) => {
    await recordProgress(context, share);
    const agentId = context.caller.id;
    const owners = { agentId, teamId: await teamOfNewListings(context, agentId) };
    const outcomes: ImportOutcome[] = [];
    const listingIds: string[] = [];
    for (const homes of batchesOf(part.homes, HOMES_PER_BATCH)) {
      const batch = await planBatch(context, part, homes);
      const writes = batch.plans.map((plan) => toWrite(plan, owners));
      listingIds.push(...idsOf(await savePlans(context, writes)));
      outcomes.push(outcomeOf(batch));
    }
    await afterListingsChange(context, listingIds);
    return outcomes;
  });
}

/**
 * Each part commits by itself, so that no lock is held for long. If the import is cut short,
 * the same file again finishes it and doubles nothing.
 */
export async function runImport(request: ImportRequest): Promise<ImportOutcome> {
  const file = await openFile(request);
  const { mlsNumber, address, streetName } = file.columns;
  if ((mlsNumber ?? address ?? streetName) === undefined) refuseField('file', NO_LISTING_COLUMNS);
  const agentId = request.caller.id;
  const parts = batchesOf(
    file.homes,
    Math.max(HOMES_PER_BATCH, Math.ceil(file.homes.length / MAX_PARTS)),
  );
  const outcomes: ImportOutcome[] = [];
  try {
    for (const [index, homes] of parts.entries()) {
      const share = (index + 1) / parts.length;
      outcomes.push(...(await importPart(request, { ...file, homes }, share)));
    }
    return totalOf(file, outcomes);
  } finally {
    await request.db.deleteFrom('runningImports').where('agentId', '=', agentId).execute();
  }
}
