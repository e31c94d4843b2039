import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { netSheetOf, type NetSheet } from '@open-house/contract/net-sheets/net-sheet';
import { escalatedPrice } from '@open-house/contract/offers/escalation';
import { letterOf, type Offer, type SentOffer } from '@open-house/contract/offers/offer';
import { isOpen, statusAt } from '@open-house/contract/offers/status';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import { nestedInstant, nestedRow } from '../../db/nested';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import type { ListingRow } from '../listings/tables';
import { likelyClosingDay, readSellersCosts } from '../net-sheets/read-costs';
import { isOnSellingSide } from '../parties/selling-side';
import type { OfferRow } from './tables';

interface Agreed {
  price: string;
  closingOn: string;
}

type FullOffer = SentOffer &
  Omit<OfferRow, 'status'> & {
    sendersPhone: string | null;
    isSenderSelling: boolean;
    agreed: Agreed | null;
  };

/** Of a row named `offers`. Null unless its sender is still an agent, neither rejected nor suspended. */
export const SENDERS_PHONE = sql<string | null>`(
  select profile.phone from agent_profiles profile join users on users.id = profile.user_id
  where users.id = offers.sender_id and users.role = 'agent'
    and profile.status <> 'rejected' and not users.is_suspended
)`;

const HISTORY = sql<SentOffer['history']>`to_json(array(
  select json_build_object(
    'kind', kind, 'at', ${nestedInstant('entry.at')}, 'actor', actor, 'terms', entry.terms, 'note', note)
  from offer_entries entry where offer_id = offers.id order by entry.id
))`;

const FILES = sql<SentOffer['files']>`to_json(array(
  select json_build_object('id', file.id, 'name', name, 'actor', actor)
  from offer_files file where offer_id = offers.id order by attached_at, name
))`;

/** A closing's price and date can still change, and the seller's net follows them. */
const AGREED = nestedRow<Agreed | null>(sql`
  select price::text, closing_on from closings where closings.id = offers.closing_id and price is not null
`);

async function findOffers({ db, now }: Context, which: RawBuilder<boolean>): Promise<FullOffer[]> {
  const rows = await db
    .selectFrom('offers')
    .selectAll()
    .select([
      listingBriefOf('offers.listingId').as('listing'),
      HISTORY.as('history'),
      FILES.as('files'),
      AGREED.as('agreed'),
      SENDERS_PHONE.as('sendersPhone'),
      isOnSellingSide(sql.ref('offers.senderId'), sql.ref('offers.listingId')).as(
        'isSenderSelling',
      ),
    ])
    .where(which)
    .orderBy('place')
    .execute();
  return rows.map((row) => ({
    ...row,
    ...row.terms,
    status: statusAt(row.status, row.terms.expiresAt, now),
  }));
}

/** As their senders see them, in the order given. */
export async function readSentOffers(context: Context, offerIds: string[]): Promise<SentOffer[]> {
  const offers = await findOffers(context, sql`offers.id = ${anyOf(offerIds)}`);
  return offers
    .sort((a, b) => offerIds.indexOf(a.id) - offerIds.indexOf(b.id))
    .map((offer) => ({
      ...offer,
      files: offer.files.filter(({ actor }) => actor === 'sender'),
      history: offer.history.filter(
        ({ kind, actor }) => actor === 'sender' || (kind !== 'attached' && kind !== 'detached'),
      ),
    }));
}

export async function readSentOffer(context: Context, offerId: string): Promise<SentOffer> {
  const [offer] = await readSentOffers(context, [offerId]);
  return offer ?? refuse(NOT_FOUND);
}

/** Every offer on a home, whatever became of it. For its sellers and agents alone. */
export async function readOffers(context: Context, listing: ListingRow): Promise<Offer[]> {
  const offers = await findOffers(context, sql`offers.listing_id = ${listing.id}`);
  const costs = await readSellersCosts(context, listing);
  const usualDay = likelyClosingDay(context, listing);
  const sheetAt = (price: string, offer: FullOffer): NetSheet =>
    netSheetOf(costs, {
      price,
      offer,
      closingOn: offer.agreed?.closingOn ?? offer.closingOn ?? usualDay,
    });

  function escalationOf(offer: FullOffer): Offer['escalation'] {
    if (!offer.escalationCap || !isOpen(offer)) return null;
    const rivals = offers.filter((other) => other !== offer && isOpen(other));
    const reaches = escalatedPrice(
      offer,
      rivals.map(({ price }) => price),
    );
    return {
      reaches,
      netIfReached: sheetAt(reaches, offer).netToSeller,
      netAtCap: sheetAt(offer.escalationCap, offer).netToSeller,
      meetsAnother:
        reaches !== offer.escalationCap && rivals.some(({ escalationCap }) => escalationCap),
    };
  }

  return offers.map((offer) => ({
    ...offer,
    ...offer.agreed,
    ...sheetAt(offer.agreed?.price ?? offer.price, offer),
    letter: letterOf(offer.place),
    agentContact: offer.sendTo ?? offer.sendersPhone,
    isInHouse: offer.isInHouse || offer.isSenderSelling,
    hasLostSender: offer.road === 'app' && offer.sendersPhone === null,
    escalation: escalationOf(offer),
  }));
}
