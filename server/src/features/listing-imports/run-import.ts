import { refuseField } from '@open-house/contract/core/errors';
import { NO_LISTING_COLUMNS } from '@open-house/contract/listing-imports/endpoints';
import type { ImportOutcome } from '@open-house/contract/listing-imports/outcome';
import { takeTurn } from '../../jobs/turns';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { inBatches, planBatch, type Batch, type ImportRequest } from './batches';
import type { ListingFile } from './read-file';
import type { FileHome } from './read-row';
import { savePlans } from './save-plans';

/** The row's lock also makes two imports by one agent take turns. */
async function recordProgress(context: ImportRequest, share: number): Promise<void> {
  await context.db
    .insertInto('runningImports')
    .values({ agentId: context.caller.id, share })
    .onConflict((conflict) => conflict.column('agentId').doUpdateSet({ share }))
    .execute();
  await announce(context, 'listings', [context.caller.id]);
}

function importBatch(
  request: ImportRequest,
  file: ListingFile,
  homes: FileHome[],
  share: number,
): Promise<Batch> {
  return atomically(request, async (context) => {
    await recordProgress(context, share);
    const batch = await planBatch(context, file, homes);
    await savePlans(context, context.caller.id, batch.plans);
    return batch;
  });
}

/**
 * Each batch commits by itself, so that no lock is held for long. If the import is cut short,
 * the same file again finishes it and doubles nothing.
 */
export async function runImport(request: ImportRequest, file: ListingFile): Promise<ImportOutcome> {
  const { mlsNumber, address, streetName } = file.columns;
  if ((mlsNumber ?? address ?? streetName) === undefined) refuseField('file', NO_LISTING_COLUMNS);
  const agentId = request.caller.id;
  try {
    return await inBatches(file, (homes, share) =>
      takeTurn(() => importBatch(request, file, homes, share)),
    );
  } finally {
    await request.db.deleteFrom('runningImports').where('agentId', '=', agentId).execute();
  }
}
