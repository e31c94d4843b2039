// Whatever happens to an offer goes through here, into its history and to those who should hear.
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { letterOf, type Actor, type OfferEntry } from '@open-house/contract/offers/offer';
import type { StoredStatus } from '@open-house/contract/offers/status';
import { anyOf } from '../../db/any-of';
import { enqueue } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import type { GuardedListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { whoSeesOffers } from './access';
import { senderMessage } from './sender-link';
import type { OfferRow } from './tables';

type Happening = Context & {
  offer: OfferRow;
  listing: GuardedListing;
  actor: Actor | null;
  /** It follows from something that the selling side has just been told. */
  isSideEffect?: boolean;
};
type Entry = Pick<OfferEntry, 'kind'> & Partial<Pick<OfferEntry, 'terms' | 'note'>>;

/** What follows "Your offer" or "Offer B". `declined` reads the same whether or not another won. */
const NEWS: Partial<Record<OfferEntry['kind'], string>> = {
  received: 'was received',
  revised: 'was revised',
  presented: 'was presented to the seller',
  countered: 'was countered',
  best_and_final: 'has a request for best and final',
  backup: 'is kept as a backup',
  accepted: 'was accepted',
  declined: 'was not accepted',
  withdrawn: 'was withdrawn',
  fell_through: 'fell through',
  off_market: 'has ended, since the home is off the market',
};

/** All who see the home's offers, but for whoever is acting. */
export async function tellSellingSide(
  context: Omit<Happening, 'actor'>,
  news: string,
  body: string,
): Promise<void> {
  const { offer, listing, caller } = context;
  const readers = await whoSeesOffers(context, listing);
  await announce(context, 'offers', readers, listing.id);
  await notify(
    context,
    readers.filter((id) => id !== caller?.id),
    {
      type: 'offer_news',
      title: `Offer ${letterOf(offer.place)} ${news}`,
      body,
      route: `/listings/${listing.id}/offers/${offer.id}`,
      data: { listingId: listing.id },
    },
  );
}

async function tellSender(context: Happening, news: string, { kind, note }: Entry): Promise<void> {
  const { offer, listing, actor } = context;
  const words = { title: `Your offer ${news}`, body: dotted(listing.address, note) };
  const isOwnDoing = actor === 'sender';
  // The first message is how an agent with no account keeps their link.
  if (offer.sendTo && (!isOwnDoing || kind === 'received'))
    await enqueue(context, senderMessage, { offerId: offer.id, ...words });
  if (!isOwnDoing)
    await notify(context, [offer.senderId], {
      ...words,
      type: 'offer_news',
      route: `/offers/${offer.id}`,
      data: { listingId: listing.id },
    });
}

export async function record(context: Happening, entry: Entry): Promise<void> {
  const { db, now, offer, listing, actor } = context;
  await db
    .insertInto('offerEntries')
    .values({ ...entry, offerId: offer.id, at: now, actor })
    .execute();
  const news = NEWS[entry.kind];
  const sender = news || actor === 'sender' ? offer.senderId : null;
  await announce(
    context,
    'offers',
    [...(await whoSeesOffers(context, listing)), sender],
    listing.id,
  );
  if (!news) return;
  await tellSender(context, news, entry);
  const { price } = entry.terms ?? offer.terms;
  if (actor && !context.isSideEffect && entry.kind !== 'presented')
    await tellSellingSide(context, news, dotted(listing.address, formatMoney(price)));
}

/** A new status ends any counter or request that was waiting. */
export async function setStatus(
  context: Happening,
  changes: Partial<OfferRow> & { status: StoredStatus },
  entry: Partial<Entry> = {},
): Promise<void> {
  await context.db
    .updateTable('offers')
    .set({ counter: null, dueAt: null, ...changes })
    .where('id', '=', context.offer.id)
    .execute();
  await record(context, { kind: changes.status, ...entry });
}

export function lockOffers(
  { db }: Context,
  listingIds: string[],
  statuses: StoredStatus[],
): Promise<OfferRow[]> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('listingId', '=', anyOf(listingIds))
    .where('status', 'in', statuses)
    .orderBy('listingId')
    .orderBy('place')
    .forNoKeyUpdate()
    .execute();
}
