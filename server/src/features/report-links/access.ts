import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { REPORT_LINK_DAYS, REPORT_LINK_PURPOSE } from '@open-house/contract/report-links/endpoints';
import { param, type AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { loadListing } from '../listings/load-listing';
import { linkHolder, type PrivateLink } from '../private-links/open-link';
import type { SharedLinkPurpose } from '../private-links/purpose';
import type { ReportGrant } from '../reports/access';

export const REPORT_LINK: SharedLinkPurpose = {
  name: REPORT_LINK_PURPOSE,
  title: 'Reports',
  path: links.reports,
  lasts: REPORT_LINK_DAYS * DAY,
  issuerRight: 'manage',
};

export async function grantByLink(
  context: Context,
  { subjectId: listingId, issuerId }: PrivateLink,
  reportId: string,
): Promise<ReportGrant> {
  const report = await context.db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and({ id: reportId, listingId }))
    .executeTakeFirst();
  return {
    report: report ?? refuse(NOT_FOUND),
    listing: await loadListing(context, listingId),
    // Its issuer can open it too, so it lists no visit that is kept from them.
    viewer: { userId: issuerId, seesContact: false },
  };
}

export async function reportLinkHolder(request: AccessRequest): Promise<ReportGrant> {
  const { link } = await linkHolder(REPORT_LINK)(request);
  return grantByLink(request, link, param(request, 'reportId'));
}
