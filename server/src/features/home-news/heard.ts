import { sql, type Expression, type RawBuilder } from 'kysely';
import { followerIds } from './followers';

/** They have been told of the home as it now stands, or are about to be. Give qualified columns. */
export function hasHeardOf(
  userId: Expression<unknown>,
  listingId: Expression<unknown>,
): RawBuilder<boolean> {
  return sql`exists (
    select from home_news news
    where news.listing_id = ${listingId} and news.is_current and (
      exists (select from home_news_readers told where told.news_id = news.id and told.user_id = ${userId})
      or ${userId} in ${followerIds}
    )
  )`;
}
