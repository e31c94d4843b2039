import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { NOT_YOUR_LISTING } from '@open-house/contract/listings/endpoints';
import { rightToEdit } from '@open-house/contract/listings/listing';
import type { Part, Right } from '@open-house/contract/parties/parts';
import { consumer, signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
import { partOf, requireRight } from '../parties/parties';
import { loadListing, type GuardedListing } from './load-listing';

export interface ListingGrant extends SignedIn {
  listing: GuardedListing;
}

type ListingRule = (request: AccessRequest) => Promise<ListingGrant & { part: Part }>;

/** Lets in those of the listing's parties who have the right. */
export function listingRight(right: Right): ListingRule {
  return async (request) => {
    const { caller } = signedIn(request);
    const listing = await loadListing(request, param(request, 'listingId'));
    return { caller, listing, part: requireRight(request, listing, right) };
  };
}

export const listingLead = listingRight('lead');
export const listingAgent = listingRight('manage');
export const listingSeller = listingRight('sell');
export const listingSide = listingRight('follow');
export const listingPreparer = listingRight('prepare');
export const listingCoordinator = listingRight('coordinate');
export const listingParty = listingRight('view');

/** For a tool that only a home's real agent may use, and not someone who hosts there for them. */
export function ownHomesOnly(rule: ListingRule): ListingRule {
  return async (request) => {
    const grant = await rule(request);
    return grant.listing.listedBy ? refuse(NOT_YOUR_LISTING) : grant;
  };
}

/** Its agents and, while it is a draft, those who prepare it. */
export async function listingEditor(request: AccessRequest): Promise<ListingGrant> {
  const grant = await listingPreparer(request);
  requireRight(request, grant.listing, rightToEdit(grant.listing));
  return grant;
}

/** Anyone, with or without an account. A home that was never published is seen only by its parties. */
export async function listingViewer(
  request: AccessRequest,
): Promise<{ caller: Caller | null; listing: GuardedListing }> {
  const { caller } = request;
  const listing = await loadListing(request, param(request, 'listingId'));
  const isModerating = caller?.isAdmin && listing.hiddenFor.includes('moderated');
  const isHidden = !listing.isPublic && !partOf(listing, caller) && !isModerating;
  return isHidden ? refuse(NOT_FOUND) : { caller, listing };
}

export async function signedInViewer(request: AccessRequest): Promise<ListingGrant> {
  const { caller } = signedIn(request);
  return { ...(await listingViewer(request)), caller };
}

export interface ShopperGrant extends ListingGrant {
  buyerId: string;
}

/** A buyer who can see the home. */
export async function shopper(request: AccessRequest): Promise<ShopperGrant> {
  const { caller } = consumer(request);
  return { ...(await listingViewer(request)), caller, buyerId: caller.id };
}
