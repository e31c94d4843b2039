import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql, type RawBuilder } from 'kysely';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { ListingGrant } from '../listings/access';
import { loadListing } from '../listings/load-listing';
import { requireRight } from '../parties/parties';
import type { Viewer } from '../visits/attendees';
import { tallyListing, type SummaryTally } from './summarize';
import type { ReportRow } from './tables';

export interface ReportGrant extends Pick<ListingGrant, 'listing'> {
  report: ReportRow;
  viewer: Viewer;
}

/** True of a row named `reports` unless it was for earlier sellers, who left before this one came. */
export function isForSeller(sellerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from present_parties own
    where own.listing_id = reports.listing_id and own.part = 'seller' and own.user_id = ${sellerId}
      and (own.joined_at < reports.sent_at or exists (
        select from listing_parties addressee
        where addressee.listing_id = own.listing_id and addressee.user_id = reports.seller_id
          and coalesce(addressee.left_at, 'infinity') > own.joined_at
      ))
  )`;
}

export async function reportReader(request: AccessRequest): Promise<ReportGrant & SignedIn> {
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
  return { caller, listing, report, viewer: reportViewerOf({ caller }) };
}

/** A report is for the sellers, so it shows nobody how to reach a visitor. */
export function reportViewerOf({ caller }: SignedIn): Viewer {
  return { userId: caller.id, seesContact: false };
}

export async function summaryReader(request: AccessRequest): Promise<{ tally: SummaryTally }> {
  signedIn(request);
  const tally = (await tallyListing(request, param(request, 'listingId'))) ?? refuse(NOT_FOUND);
  requireRight(request, tally, 'follow');
  return { tally };
}
