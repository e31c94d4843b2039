import { DAY, later } from '@open-house/contract/core/time';
import { anyOf, idsOf } from '../../db/any-of';
import { isUnreferenced } from '../../db/is-unreferenced';
import { drain } from '../../jobs/drain';
import { enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';

const NEXT_REVIEW_AFTER = 7 * DAY;
const BATCH = 500;

/** A job, so that it follows the commit and outlasts the bucket's outages. */
export const removeFromBucket: Job<{ id: string }> = {
  name: 'remove-from-bucket',
  lane: 'bulk',
  async run({ db, fileStore }, { id }) {
    if (fileStore.name !== 'bucket') throw new Error('S3_URL is not set.');
    await fileStore.remove(db, id);
  },
};

/** Removes now those of these files that no row refers to. Pruning would within a week. */
export function removeUnusedFiles(request: Context, fileIds: string[]): Promise<void> {
  return atomically(request, async (context) => {
    const removed = await context.db
      .deleteFrom('files')
      .where('id', '=', anyOf(fileIds))
      .where(await isUnreferenced(context, 'files', { except: ['file_parts'] }))
      .returning(['id', 'store'])
      .execute();
    const inBucket = removed.filter(({ store }) => store === 'bucket');
    await enqueueEach(context, removeFromBucket, inBucket);
  });
}

/** For the end of a request, which must not fail over what pruning will make up for. */
export function tidyAway(context: Context, fileId: string): Promise<void> {
  return removeUnusedFiles(context, [fileId]).catch((error: unknown) =>
    context.log.warn({ err: error }, 'file left for pruning'),
  );
}

async function reviewBatch(context: Context): Promise<number> {
  const { db, now } = context;
  const due = db.selectFrom('files').select('id').where('reviewAt', '<=', now).limit(BATCH);
  const reviewed = await db
    .updateTable('files')
    .set({ reviewAt: later(now, NEXT_REVIEW_AFTER) })
    .where('id', 'in', due.forUpdate().skipLocked())
    .returning('id')
    .execute();
  await removeUnusedFiles(context, idsOf(reviewed));
  return reviewed.length;
}

export const pruneFiles: Job<unknown> = {
  name: 'prune-files',
  schedule: '23 * * * *',
  run: (context) => drain(context, reviewBatch),
};
