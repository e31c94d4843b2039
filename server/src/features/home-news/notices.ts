import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { loadListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';
import type { Notice } from '../notifications/notify';
import type { News } from './tables';

const TIMES_NAMED = 3;

type Words = Pick<Notice, 'type' | 'title' | 'body'>;
type Wording = (context: Context, news: News, home: ListingRow) => Promise<Words | null>;

const priceCut: Wording = async ({ db }, { listingId, cutFromId, price }, home) => {
  if (price !== home.price) return null;
  const former = await db
    .selectFrom('askingPrices')
    .select('price')
    .where('listingId', '=', listingId)
    .where('id', '=', cutFromId)
    .executeTakeFirstOrThrow();
  return {
    type: 'price_cut',
    title: `Price cut: ${home.address}, ${home.city}`,
    body: `Now ${formatMoney(price)}, was ${formatMoney(former.price)}.`,
  };
};

const openHouses: Wording = async ({ db, now }, { eventIds }, home) => {
  const coming = await db
    .selectFrom('events')
    .select(['start', 'end'])
    .where('id', '=', anyOf(eventIds))
    .where('cancelledAt', 'is', null)
    .where('end', '>', now)
    .orderBy('start')
    .limit(TIMES_NAMED)
    .execute();
  if (coming.length === 0) return null;
  return {
    type: 'open_house_added',
    title: `New open ${coming.length > 1 ? 'houses' : 'house'}: ${home.address}, ${home.city}`,
    body: dotted(...coming.map((span) => formatSpan(span, home.timeZone))),
  };
};

/** Null when the news no longer holds, or its home's page cannot be opened. */
export async function noticeOf(context: Context, news: News): Promise<Notice | null> {
  const { listingId } = news;
  const home = await loadListing(context, listingId);
  if (!home.isPublic || !isOnMarket(home.status)) return null;
  const words = await (news.cutFromId === null ? openHouses : priceCut)(context, news, home);
  return words && { ...words, route: `/listings/${listingId}`, data: { listingId } };
}
