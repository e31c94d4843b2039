import type { Page } from '@open-house/contract/core/reply';
import type { Favorite } from '@open-house/contract/favorites/favorite';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { feedbackOf } from '../visits/feedback-of';
import { listingCardOf } from '../listings/card';
import type { ActivityView } from '../visits/activity-view';

interface FavoritesView extends ActivityView {
  buyerId: string;
  cursor?: string | null;
}

export function readFavorites(
  { db, now }: Context,
  { buyerId, visits, showsHome, cursor }: FavoritesView,
): Promise<Page<Favorite>> {
  const latestFeedback = sql<Favorite['feedback']>`(
    select ${feedbackOf('visits.id')}
    from ${visits} visits join feedback rated on rated.visit_id = visits.id
    where visits.owner_id = ${buyerId} and visits.listing_id = favorites.listing_id
    order by visits.checked_in_at desc limit 1
  )`;
  const favorites = db
    .selectFrom('favorites')
    .innerJoin('listings', 'listings.id', 'favorites.listingId')
    .leftJoin('reactions', (join) =>
      join.onRef('reactions.listingId', '=', 'listings.id').on('reactions.buyerId', '=', buyerId),
    )
    .leftJoin('privateNotes as notes', (join) =>
      join.onRef('notes.listingId', '=', 'listings.id').on('notes.buyerId', '=', buyerId),
    )
    .select(['favorites.id', 'favorites.createdAt', 'reaction', 'notes.note'])
    .select([
      listingCardOf('favorites.listingId', now).as('listing'),
      latestFeedback.as('feedback'),
    ])
    .where('favorites.buyerId', '=', buyerId)
    .where(showsHome('favorites.listingId'));
  return readPage(favorites, {
    by: 'favorites.createdAt',
    id: 'favorites.id',
    direction: 'desc',
    cursor,
  });
}
