import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import {
  COMPARISON_LINK_DAYS,
  COMPARISON_PURPOSE,
} from '@open-house/contract/offer-comparisons/endpoints';
import { LINK_REVOKED } from '@open-house/contract/private-links/private-link';
import type { AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { seesOffers } from '../offers/access';
import { linkHolder, type PrivateLink } from '../private-links/open-link';
import type { SharedLinkPurpose } from '../private-links/purpose';

export const COMPARISON_LINK: SharedLinkPurpose = {
  name: COMPARISON_PURPOSE,
  title: 'Offers',
  path: links.offerComparison,
  lasts: COMPARISON_LINK_DAYS * DAY,
  issuerRight: 'manage',
};

/** Its issuer can open it too, so it works only while they may see the offers. */
export async function listingByLink(context: Context, link: PrivateLink): Promise<GuardedListing> {
  const listing = await loadListing(context, link.subjectId);
  return (await seesOffers(context, listing, link.issuerId)) ? listing : refuse(LINK_REVOKED);
}

export async function comparisonLinkHolder(
  request: AccessRequest,
): Promise<{ listing: GuardedListing }> {
  const { link } = await linkHolder(COMPARISON_LINK)(request);
  return { listing: await listingByLink(request, link) };
}
