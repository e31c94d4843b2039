import { sql } from 'kysely';
import { on } from '../../domain-events';
import { photosUnderReview } from '../photos/domain-events';

export const keepListedPhotos = on(photosUnderReview, async ({ db }, { photoIds, keep }) => {
  const showing = await db
    .selectFrom('listings')
    .select('photos')
    .where(sql<boolean>`photos && (select ${photoIds}::uuid[])`)
    .execute();
  keep(showing.flatMap(({ photos }) => photos));
});
