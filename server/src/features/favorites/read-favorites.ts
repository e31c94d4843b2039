import type { Page } from '@open-house/contract/core/reply';
import type { Favorite } from '@open-house/contract/favorites/favorite';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { feedbackOf } from '../visits/feedback-of';
import { listingCardOf } from '../listings/card';
import { isTakenDown } from '../listings/taken-down';
import { maySeeActivity } from '../parties/selling-side';
import type { ActivityView } from '../visits/activity-view';
import { thoughtsOf, type Housemates } from './housemates';

interface FavoritesView extends ActivityView {
  buyerId: string;
  housemates: Housemates;
  cursor?: string | null;
}

/** The household's shortlist: each home that any of them saved, as of when the first did. */
export function readFavorites(
  { db, now }: Context,
  { buyerId, housemates, visits, showsHome, cursor }: FavoritesView,
): Promise<Page<Favorite>> {
  const memberIds = [buyerId, ...housemates.ids];
  const latestFeedback = sql<Favorite['feedback']>`(
    select ${feedbackOf('visits.id')}
    from ${visits} visits join feedback rated on rated.visit_id = visits.id
    where visits.owner_id = ${anyOf(housemates.showsVisits ? memberIds : [buyerId])}
      and visits.listing_id = favorites.listing_id
    order by visits.checked_in_at desc limit 1
  )`;
  const listingId = sql.ref('favorites.listingId');
  const shortlist = db
    .selectFrom('favorites')
    .distinctOn('listingId')
    .select(['id', 'listingId', 'createdAt'])
    .where('buyerId', '=', anyOf(memberIds))
    .where(isTakenDown('favorites.listingId'), 'is', false)
    .where(
      sql<boolean>`case when buyer_id = ${buyerId} then ${showsHome('favorites.listingId')}
        else ${maySeeActivity(housemates.readerId, listingId)} end`,
    )
    .orderBy(sql`listing_id, created_at, id`);
  const favorites = db
    .selectFrom(shortlist.as('favorites'))
    .innerJoin('listings', 'listings.id', 'favorites.listingId')
    .leftJoin('reactions', (join) =>
      join.onRef('reactions.listingId', '=', 'listings.id').on('reactions.buyerId', '=', buyerId),
    )
    .leftJoin('privateNotes as notes', (join) =>
      join.onRef('notes.listingId', '=', 'listings.id').on('notes.buyerId', '=', buyerId),
    )
    .where(sql<boolean>`'not_for_display' <> all(hidden_for)`)
    .select(['favorites.id', 'favorites.createdAt', 'reaction', 'notes.note'])
    .select([
      listingCardOf('favorites.listingId', now).as('listing'),
      latestFeedback.as('feedback'),
      thoughtsOf(housemates, listingId).as('housemates'),
    ]);
  return readPage(favorites, {
    by: 'favorites.createdAt',
    id: 'favorites.id',
    direction: 'desc',
    cursor,
  });
}
