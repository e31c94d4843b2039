import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import {
  consumerOrVerifiedAgent,
  signedIn,
  verifiedAgent,
  type SignedIn,
} from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import type { ListingRow } from './tables';

export interface ListingGrant extends SignedIn {
  listing: ListingRow;
}

/** Whose eyes a reply is for. A seller sees less of a visitor than an agent does. */
export type Side = 'agent' | 'seller';

const findListing = lookUp((wanted, db) =>
  db.selectFrom('listings').selectAll().where('id', '=', wanted),
);

export async function loadListing(context: Context, listingId: string): Promise<ListingRow> {
  return (await findListing(context, listingId)) ?? refuse(NOT_FOUND);
}

export async function listingAgent(request: AccessRequest): Promise<ListingGrant> {
  const { caller } = verifiedAgent(request);
  const listing = await loadListing(request, param(request, 'listingId'));
  return listing.agentId === caller.id ? { caller, listing } : refuse(NOT_ALLOWED);
}

export async function listingSeller(request: AccessRequest): Promise<ListingGrant> {
  const { caller } = signedIn(request);
  const listing = await loadListing(request, param(request, 'listingId'));
  return listing.sellerId === caller.id ? { caller, listing } : refuse(NOT_ALLOWED);
}

export function isInvolved({ agentId, sellerId }: ListingRow, caller: Caller | null): boolean {
  return caller !== null && [agentId, sellerId].includes(caller.id);
}

/** Anyone, with or without an account. A draft is seen only by its agent and its seller. */
export async function listingViewer(
  request: AccessRequest,
): Promise<{ caller: Caller | null; listing: ListingRow }> {
  const { caller } = request;
  const listing = await loadListing(request, param(request, 'listingId'));
  const isHidden = listing.status === 'draft' && !isInvolved(listing, caller);
  return isHidden ? refuse(NOT_FOUND) : { caller, listing };
}

/** Anyone who can have listings of their own, with the column that says which they are. */
export function listingOwner(
  request: AccessRequest,
): SignedIn & { ownerColumn: 'agentId' | 'sellerId' } {
  const { caller } = consumerOrVerifiedAgent(request);
  return { caller, ownerColumn: caller.role === 'agent' ? 'agentId' : 'sellerId' };
}

/** The caller's side of a sale: its seller, or one of its agents while they are verified. */
export function sideOf(
  request: AccessRequest,
  sellerId: string | null,
  agentIds: (string | null)[],
): Side {
  if (signedIn(request).caller.id === sellerId) return 'seller';
  return agentIds.includes(verifiedAgent(request).caller.id) ? 'agent' : refuse(NOT_ALLOWED);
}

/** The listing's agent or its seller. */
export async function listingSide(request: AccessRequest): Promise<ListingGrant & { side: Side }> {
  const { caller } = signedIn(request);
  const listing = await loadListing(request, param(request, 'listingId'));
  return { caller, listing, side: sideOf(request, listing.sellerId, [listing.agentId]) };
}
