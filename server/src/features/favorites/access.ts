import { consumer } from '../../access/roles';
import type { AccessRequest } from '../../access/rule';
import { listingViewer, type ListingGrant } from '../listings/access';

/** A buyer, at a home that they can see. */
export async function shopper(request: AccessRequest): Promise<ListingGrant> {
  return { ...consumer(request), listing: (await listingViewer(request)).listing };
}
