// Sellers with no account, who follow and approve showings by private link.
import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import type { LinkRequest, NewLink } from '@open-house/contract/private-links/private-link';
import { APPROVAL_LINK_PURPOSE } from '@open-house/contract/showing-rules/endpoints';
import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { derivedToken, derivedUrl, shareLink } from '../private-links/issue-link';
import { selectLinks, statusOf } from '../private-links/link-status';
import type { SharedLinkPurpose } from '../private-links/purpose';

export const SHOWING_APPROVALS: SharedLinkPurpose = {
  name: APPROVAL_LINK_PURPOSE,
  title: "Seller's showings",
  path: links.showingApprovals,
  lasts: 180 * DAY,
  issuerRight: 'manage',
};

type Approver = Tables['showingApprovers'] & Pick<Tables['privateLinks'], 'subjectId' | 'sendTo'>;

export const approverUrlOf = (context: Context, approverId: string): string =>
  derivedUrl(context, SHOWING_APPROVALS, approverId);

export async function addApprover(
  context: Context & ListingGrant & { input: LinkRequest },
): Promise<NewLink> {
  const { db, listing } = context;
  const id = randomUUID();
  const link = await shareLink(context, SHOWING_APPROVALS, {
    subjectId: listing.id,
    listingId: listing.id,
    token: derivedToken(context, SHOWING_APPROVALS, id),
    introduction: `See and approve the showings at ${listing.address}:`,
  });
  await db.insertInto('showingApprovers').values({ id, linkId: link.id }).execute();
  return link;
}

/** Those whose link works now. */
export async function readApprovers(
  { db, now }: Context,
  listingIds: string[],
): Promise<Approver[]> {
  const rows = await selectLinks(db)
    .innerJoin('showingApprovers as approver', 'approver.linkId', 'privateLinks.id')
    .select(['approver.id as approverId', 'linkId'])
    .where('subjectId', '=', anyOf(listingIds))
    .execute();
  return rows
    .filter((link) => statusOf(link, now) === 'active')
    .map((row) => ({ ...row, id: row.approverId }));
}
