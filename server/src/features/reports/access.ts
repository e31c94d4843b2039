import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql, type RawBuilder } from 'kysely';
import { signedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { ListingGrant } from '../listings/access';
import { loadListing } from '../listings/load-listing';
import { partOf, requireRight } from '../parties/parties';
import { SELLERS, type Viewer } from '../visits/attendees';
import type { ReportRow } from './tables';

export interface ReportGrant extends ListingGrant {
  report: ReportRow;
}

/** True of a row named `reports` unless it was for earlier sellers, who left before this one came. */
export function isForSeller(sellerId: string): RawBuilder<boolean> {
  const sellers = sql`select from present_parties where listing_id = reports.listing_id and part = 'seller'`;
  return sql`exists (
    ${sellers} and user_id = ${sellerId}
      and (joined_at < reports.sent_at or exists (${sellers} and user_id = reports.seller_id))
  )`;
}

export async function reportReader(request: AccessRequest): Promise<ReportGrant> {
  const { caller } = signedIn(request);
  const report =
    (await request.db
      .selectFrom('reports')
      .selectAll()
      .select(isForSeller(caller.id).as('isForCaller'))
      .where('id', '=', param(request, 'reportId'))
      .executeTakeFirst()) ?? refuse(NOT_FOUND);
  const listing = await loadListing(request, report.listingId);
  if (!report.isForCaller) requireRight(request, listing, 'manage');
  return { caller, listing, report };
}

/** A report shows visitors as the sellers see them, but hides from an agent what their console does. */
export function reportViewerOf({ caller, listing }: ListingGrant): Viewer {
  return { ...SELLERS, agentId: partOf(listing, caller, 'sell') ? null : caller.id };
}
