import { refuseField } from '@open-house/contract/core/errors';
import { DAY, later } from '@open-house/contract/core/time';
import { PHOTO_GONE } from '@open-house/contract/photos/endpoints';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';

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

async function reviewBatch({ db, now }: Context): Promise<number> {
  const due = await db
    .selectFrom('photos')
    .select('id')
    .where('reviewAt', '<=', now)
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .execute();
  const isDue = sql<boolean>`id = any(${idsOf(due)})`;
  await sql`
    delete from photos photo where ${isDue}
      and (select count(*) from listings where photos @> array[photo.id]) = 0
      and not exists (select from agent_profiles where photo_id = photo.id)
  `.execute(db);
  await db
    .updateTable('photos')
    .set({ reviewAt: later(now, NEXT_REVIEW_AFTER) })
    .where(isDue)
    .execute();
  return due.length;
}

/** Deletes the photos that no listing and no agent shows. */
export const prunePhotos: Job<unknown> = {
  name: 'prune-photos',
  schedule: '17 * * * *',
  run: (context) => drain(context, reviewBatch),
};

/** The next pruning takes it, unless something else shows it too. */
export async function releasePhoto({ db, now }: Context, photoId: string | null): Promise<void> {
  await db.updateTable('photos').set({ reviewAt: now }).where('id', '=', photoId).execute();
}
