// These run in the agent's own request, so nothing here may depend on who follows the home.
import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import { fanOut } from '../../jobs/fan-out';
import type { Context } from '../../services';
import { newsFanOut } from './fan-out';

async function spreadLater(context: Context, noting: RawBuilder<{ id: string }>): Promise<void> {
  const { rows } = await noting.execute(context.db);
  if (rows.length === 0) return;
  const ids = sql`select unnest(${idsOf(rows)}::uuid[])`;
  await fanOut(context, newsFanOut, { ids, as: 'newsIds', alongWith: {} });
}

/** Of a row named `listings`. A change that stood for under ten minutes is taken for a typing slip. */
const formerPrice = sql`
  select id, price from (
    select id, kind, price, lead(at) over (order by id) - at as stood_for
    from asking_prices where listing_id = listings.id
  ) asked
  where kind <> 'changed' or stood_for >= interval '10 minutes'
  order by id desc limit 1
`;

export function notePriceCuts(context: Context, listingIds: string[]): Promise<void> {
  return spreadLater(
    context,
    sql`
      with outdated as (
        update home_news news set is_current = false from listings
        where listing_id = any(${listingIds}) and listings.id = listing_id and is_current
          and (news.price <> listings.price or news.status <> listings.status::text)
      )
      insert into home_news (listing_id, at, price, status, cut_from_id)
      select listings.id, ${context.now}, listings.price, status, former.id
      from listings, lateral (${formerPrice}) former
      where listings.id = any(${listingIds}) and listings.price < former.price
        and is_public and status in ('active', 'under_offer')
      on conflict do nothing returning id
    `,
  );
}

/** An open house is news once, so moving it tells nobody here. */
export function noteOpenHouses(context: Context, listingIds: string[]): Promise<void> {
  return spreadLater(
    context,
    sql`
      insert into home_news (listing_id, at, price, status, event_ids)
      select listings.id, ${context.now}, price, status, array_agg(events.id)
      from listings join events on events.listing_id = listings.id
      where listings.id = any(${listingIds}) and events.type = 'open_house'
        and events."end" > ${context.now} and not exists (
          select from home_news news
          where news.listing_id = listings.id and events.id = any(event_ids)
        )
      group by listings.id returning id
    `,
  );
}
