import { isDeepStrictEqual } from 'node:util';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { NewOffer, Revision } from '@open-house/contract/offers/endpoints';
import {
  ALREADY_PAST,
  MAX_VERSIONS,
  OFFER_ACCEPTED,
  TAKES_NO_OFFERS,
  TOO_MANY_VERSIONS,
  type Actor,
} from '@open-house/contract/offers/offer';
import {
  INSPECTION_PROTECTED,
  mayWaiveInspection,
  termsOf,
  type Terms,
} from '@open-house/contract/offers/terms';
import { sql } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { findCreated } from '../../db/find-created';
import { atomically, type Context } from '../../services';
import { findAgentProfile, requireClient } from '../agents/profiles';
import type { ListingGrant } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import type { ListingRow } from '../listings/tables';
import { refuseIfNobodyAnswers } from '../listings/takes-requests';
import { partOf } from '../parties/parties';
import { readSellingSide } from '../parties/selling-side';
import type { OfferRequest } from './access';
import { record, setStatus } from './record';
import type { OfferRow } from './tables';

/** For each sender, never for each home: that would tell a sender how many others there are. */
export const OFFERS_SENT: RateLimit = { name: 'offers', tries: 100, per: DAY };

export function requireTakingOffers(listing: ListingRow): void {
  refuseIfNobodyAnswers(listing);
  if (!isOnMarket(listing.status)) refuse(TAKES_NO_OFFERS);
}

export function requireLawful({ state }: ListingRow, terms: Terms): void {
  if (terms.waivesInspection && !mayWaiveInspection(state)) refuse(INSPECTION_PROTECTED);
}

/** The listing agent may enter one that has expired, since the seller must still see it. */
function checkTerms({ now }: Context, listing: ListingRow, terms: Terms, actor: Actor): void {
  requireTakingOffers(listing);
  requireLawful(listing, terms);
  if (actor === 'sender' && terms.expiresAt && terms.expiresAt <= now)
    refuseField('expiresAt', ALREADY_PAST);
}

type Origin = Pick<OfferRow, 'listingId' | 'road' | 'isInHouse'> &
  Partial<Pick<OfferRow, 'id' | 'senderId' | 'buyerId' | 'agentName' | 'agentFirm' | 'sendTo'>>;

/** Gives the offer's id. */
export function takeOffer(request: Context, origin: Origin, given: Revision): Promise<string> {
  const { listingId, road, senderId = null } = origin;
  const actor = road === 'typed' ? 'listing_agent' : 'sender';
  const terms = termsOf(given);
  return atomically(request, async (context) => {
    const { db, now } = context;
    const earlier = await findCreated(context, 'offers', origin.id, { listingId, road, senderId });
    if (earlier) return earlier.id;
    const listing = await lockListing(context, listingId);
    checkTerms(context, listing, terms, actor);
    const offer = await db
      .insertInto('offers')
      .values({
        ...origin,
        place: sql`(select count(*) + 1 from offers where listing_id = ${listingId})`,
        buyerName: given.buyerName,
        terms,
        receivedAt: now,
        revisedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await record({ ...context, offer, listing, actor }, { kind: 'received', terms });
    return offer.id;
  });
}

type Sending = Context & ListingGrant & { input: NewOffer };

/**
 * Nobody on the selling side can attach a client's account to an offer. It would enter the closing
 * without the client's say, before people who may have seen that client's anonymous visit.
 */
async function originOf(context: Sending): Promise<Omit<Origin, 'listingId'>> {
  const { caller, listing } = context;
  const { buyerId, isOwnBuyer, agentName, agentFirm, sendTo } = context.input;
  if (partOf(listing, caller, 'manage'))
    return {
      road: 'typed',
      isInHouse: Boolean(isOwnBuyer || buyerId),
      agentName,
      agentFirm,
      sendTo,
    };

  if (buyerId) await requireClient(context, caller.id, buyerId);
  const isInHouse = (await readSellingSide(context, listing.id)).includes(caller.id);
  return {
    road: 'app',
    isInHouse,
    senderId: caller.id,
    buyerId: isInHouse ? null : buyerId,
    agentName: caller.displayName,
    agentFirm: (await findAgentProfile(context, caller.id))?.brokerage,
  };
}

export async function sendOffer(context: Sending): Promise<string> {
  const { caller, listing, input } = context;
  const origin = await originOf(context);
  await rateLimit(context, OFFERS_SENT, caller.id);
  return takeOffer(context, { ...origin, id: input.id, listingId: listing.id }, input);
}

/** The same terms again are a retry, unless they answer the seller or reopen the offer. */
export async function reviseOffer(context: OfferRequest & { input: Revision }): Promise<void> {
  const { now, offer, listing, actor, input } = context;
  const { buyerName } = input;
  const terms = termsOf(input);
  const isRenamed = buyerName !== offer.buyerName;
  const isSame = !isRenamed && isDeepStrictEqual(terms, offer.terms);
  if (isSame && ['received', 'presented', 'backup'].includes(offer.status)) return;
  if (offer.status === 'accepted') refuse(OFFER_ACCEPTED);
  if (offer.version >= MAX_VERSIONS) refuse(TOO_MANY_VERSIONS);
  checkTerms(context, listing, terms, actor);
  await setStatus(
    context,
    { status: 'received', terms, buyerName, version: offer.version + 1, revisedAt: now },
    { kind: 'revised', terms, note: isRenamed ? "The buyer's name was changed" : null },
  );
}
