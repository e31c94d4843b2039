import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { HAS_OWN_OFFER, type Actor } from '@open-house/contract/offers/offer';
import { OPEN } from '@open-house/contract/offers/status';
import type { Right } from '@open-house/contract/parties/parts';
import { signedIn, verifiedAgent } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';
import { listingRight, ownHomesOnly, signedInViewer, type ListingGrant } from '../listings/access';
import { loadListing, lockListing, type GuardedListing } from '../listings/load-listing';
import { partOf, requireRight, whoMay } from '../parties/parties';
import type { OfferFileRow, OfferRow } from './tables';

export interface OfferGrant {
  offer: OfferRow;
  listing: GuardedListing;
  /** Which side is asking. */
  actor: Actor;
}

export type OfferRequest = Context & OfferGrant;

/** The home's sellers and agents, less an agent who joined it with an offer of their own still open. */
export async function whoSeesOffers({ db }: Context, listing: GuardedListing): Promise<string[]> {
  const open = await db
    .selectFrom('offers')
    .select('senderId')
    .where('listingId', '=', listing.id)
    .where('status', 'in', OPEN)
    .execute();
  return whoMay(listing, 'follow').filter(
    (id) => partOf(listing, { id }, 'sell') || !open.some(({ senderId }) => senderId === id),
  );
}

export async function seesOffers(
  context: Context,
  listing: GuardedListing,
  userId?: string | null,
): Promise<boolean> {
  return (await whoSeesOffers(context, listing)).some((id) => id === userId);
}

function offersRight(right: Right): (request: AccessRequest) => Promise<ListingGrant> {
  return async (request) => {
    const grant = await ownHomesOnly(listingRight(right))(request);
    return (await seesOffers(request, grant.listing, grant.caller.id))
      ? grant
      : refuse(HAS_OWN_OFFER);
  };
}

export const offersReader = offersRight('follow');
export const offersAnswerer = offersRight('manage');

export function offerWriter(request: AccessRequest): Promise<ListingGrant> {
  verifiedAgent(request);
  return signedInViewer(request);
}

export async function loadOffer(
  context: Context,
  offerId: string,
): Promise<Omit<OfferGrant, 'actor'>> {
  const found = await context.db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .executeTakeFirst();
  const offer = found ?? refuse(NOT_FOUND);
  return { offer, listing: await loadListing(context, offer.listingId) };
}

function offerRight(
  right: Right,
  { orSender = false } = {},
): (request: AccessRequest) => Promise<OfferGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const { offer, listing } = await loadOffer(request, param(request, 'offerId'));
    if (orSender && offer.senderId === caller.id) {
      verifiedAgent(request);
      return { offer, listing, actor: 'sender' };
    }
    requireRight(request, listing, right);
    if (!(await seesOffers(request, listing, caller.id))) refuse(HAS_OWN_OFFER);
    return { offer, listing, actor: 'listing_agent' };
  };
}

export const offerSellingSide = offerRight('follow');
export const offerAnswerer = offerRight('manage');
export const offerReader = offerRight('follow', { orSender: true });
/** Its sender, and the listing's agents, who enter what reaches them by other roads. */
export const offerAuthor = offerRight('manage', { orSender: true });

/** A sender sees only their own, since the listing agent could attach a rival's by mistake. */
export async function loadOfferFile(
  { db, offer, actor }: OfferRequest,
  id: string,
): Promise<OfferFileRow> {
  const file = await db
    .selectFrom('offerFiles')
    .selectAll()
    .where((eb) => eb.and({ id, offerId: offer.id, ...(actor === 'sender' && { actor }) }))
    .executeTakeFirst();
  return file ?? refuse(NOT_FOUND);
}

/** The side that attached it. */
export async function offerFileKeeper(request: AccessRequest): Promise<OfferGrant> {
  const grant = await offerAuthor(request);
  const file = await loadOfferFile({ ...request, ...grant }, param(request, 'offerFileId'));
  return file.actor === grant.actor ? grant : refuse(NOT_FOUND);
}

/** Changes to one home's offers take turns. `change` gets the offer and its home as they are by then. */
export function changeOffer<Request extends OfferRequest, Result>(
  request: Request,
  change: (context: Request) => Promise<Result>,
): Promise<Result> {
  return atomically(request, async (context) => {
    const listing = await lockListing(context, request.listing.id);
    const offer = (await lockRow(context, 'offers', request.offer.id)) ?? refuse(NOT_FOUND);
    return change({ ...context, listing, offer });
  });
}
