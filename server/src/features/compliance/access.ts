import type { DeliveredCopy } from '@open-house/contract/compliance/document';
import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { consumer, consumerOrVerifiedAgent, signedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { ListingGrant } from '../listings/access';
import { loadListing } from '../listings/load-listing';
import { actingPartOf, requireRight } from '../parties/parties';
import { findCopy } from './copies';
import type { ItemRow } from './tables';

export interface ListedItem extends Pick<ListingGrant, 'listing'> {
  item: ItemRow;
}

export type ItemGrant = ListingGrant & ListedItem;

export interface DocumentGrant extends ItemGrant {
  documentId: string;
}

async function loadItem(request: AccessRequest, itemId: string): Promise<ItemGrant> {
  const { caller } = signedIn(request);
  const item =
    (await request.db
      .selectFrom('complianceItems')
      .selectAll()
      .where('id', '=', itemId)
      .executeTakeFirst()) ?? refuse(NOT_FOUND);
  return { caller, item, listing: await loadListing(request, item.listingId) };
}

async function loadDocument(request: AccessRequest): Promise<DocumentGrant> {
  const documentId = param(request, 'documentId');
  const document = await request.db
    .selectFrom('disclosureDocuments')
    .select('itemId')
    .where('id', '=', documentId)
    .executeTakeFirst();
  return { documentId, ...(await loadItem(request, document?.itemId ?? refuse(NOT_FOUND))) };
}

export async function itemAgent(request: AccessRequest): Promise<ItemGrant> {
  const grant = await loadItem(request, param(request, 'disclosureId'));
  requireRight(request, grant.listing, 'manage');
  return grant;
}

/** The listing's agents and sellers. */
export async function itemSide(request: AccessRequest): Promise<ItemGrant> {
  const grant = await loadItem(request, param(request, 'disclosureId'));
  requireRight(request, grant.listing, 'follow');
  return grant;
}

export async function documentRecipient(
  request: AccessRequest,
): Promise<DocumentGrant & { copy: DeliveredCopy }> {
  const { caller } = consumer(request);
  const grant = await loadDocument(request);
  const copy = await findCopy({ ...request, caller }, grant.documentId);
  return { ...grant, copy: copy ?? refuse(NOT_ALLOWED) };
}

/** The listing's side, someone to whom this version was delivered, or that person's agent. */
export async function documentReader(request: AccessRequest): Promise<DocumentGrant> {
  const { caller } = consumerOrVerifiedAgent(request);
  const grant = await loadDocument(request);

  const isAllowed =
    actingPartOf(grant.listing, caller, 'follow') ||
    (await findCopy({ ...request, caller }, grant.documentId));
  return isAllowed ? grant : refuse(NOT_ALLOWED);
}
