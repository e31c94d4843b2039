import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { loadListing, sideOf, type ListingGrant } from '../listings/access';
import type { ReportRow } from './tables';

export interface ReportGrant extends ListingGrant {
  report: ReportRow;
}

/** The listing's agent, or the seller whom it was sent to for as long as they are the seller. */
export async function reportReader(request: AccessRequest): Promise<ReportGrant> {
  const { caller } = signedIn(request);
  const report =
    (await request.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', param(request, 'reportId'))
      .executeTakeFirst()) ?? refuse(NOT_FOUND);
  const listing = await loadListing(request, report.listingId);
  sideOf(request, report.sellerId === listing.sellerId ? report.sellerId : null, [listing.agentId]);
  return { caller, listing, report };
}
