import { refuseField } from '@open-house/contract/core/errors';
import { DAY, later } from '@open-house/contract/core/time';
import { PHOTO_GONE } from '@open-house/contract/photos/endpoints';
import { anyOf, idsOf } from '../../db/any-of';
import { isUnreferenced } from '../../db/is-unreferenced';
import { emit } from '../../domain-events';
import { removeUnusedFiles } from '../../files/store/prune-files';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { photosUnderReview } from './domain-events';

/** Time to finish the form that a photo was uploaded in. */
export const FIRST_REVIEW_AFTER = 2 * DAY;
const NEXT_REVIEW_AFTER = 30 * DAY;
const BATCH = 500;

/** Call it in the transaction that starts to use these photos, so that pruning passes them by. */
export async function holdPhotos({ db }: Context, field: string, ids: string[]): Promise<void> {
  const held = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', anyOf(ids))
    .forKeyShare()
    .execute();
  if (held.length < new Set(ids).size) refuseField(field, PHOTO_GONE);
}

async function removeUnusedPhotos(context: Context, photoIds: string[]): Promise<void> {
  const unclaimed = new Set(photoIds);
  const keep = (used: string[]): void => used.forEach((id) => unclaimed.delete(id));
  await emit(context, photosUnderReview, { photoIds, keep });
  const removed = await context.db
    .deleteFrom('photos')
    .where('id', '=', anyOf([...unclaimed]))
    .where(await isUnreferenced(context, 'photos'))
    .returning(['small', 'large'])
    .execute();
  await removeUnusedFiles(
    context,
    removed.flatMap(({ small, large }) => [small, large]),
  );
}

async function reviewBatch(context: Context): Promise<number> {
  const { db, now } = context;
  const due = await db
    .selectFrom('photos')
    .select('id')
    .where('reviewAt', '<=', now)
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  await removeUnusedPhotos(context, idsOf(due));
  await db
    .updateTable('photos')
    .set({ reviewAt: later(now, NEXT_REVIEW_AFTER) })
    .where('id', '=', anyOf(idsOf(due)))
    .execute();
  return due.length;
}

/** Deletes the photos that nothing shows. */
export const prunePhotos: Job<unknown> = {
  name: 'prune-photos',
  schedule: '17 * * * *',
  run: (context) => drain(context, reviewBatch),
};

/** The next pruning takes it, unless something else shows it too. */
export async function releasePhoto({ db, now }: Context, photoId: string | null): Promise<void> {
  await db.updateTable('photos').set({ reviewAt: now }).where('id', '=', photoId).execute();
}
