import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { formatPlace } from '@open-house/contract/listings/listing';
import { onHiding } from '../moderation/domain-events';
import { fileReport, type AbuseRequest } from '../moderation/file-report';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { ListingGrant } from './access';
import { loadListing } from './load-listing';
import { setHidden } from './set-hidden';

const KIND = 'listing';

export function reportListing(request: AbuseRequest & ListingGrant): Promise<void> {
  const { listing } = request;
  if (!listing.isPublic) refuse(NOT_FOUND);
  return fileReport(request, {
    kind: KIND,
    subjectId: listing.id,
    text: `${listing.address}, ${formatPlace(listing)}\n${listing.description}`.trim(),
    authorId: listing.agentId,
    route: `/listings/${listing.id}`,
  });
}

export const hideReportedListing = onHiding(KIND, async (context, listingId, isHidden) => {
  await setHidden(context, [listingId], 'moderated', isHidden);
  const listing = await loadListing(context, listingId);
  await notify(context, whoMay(listing, 'manage'), {
    type: 'moderation_decided',
    title: `An admin ${isHidden ? 'hid' : 'restored'} ${listing.address}`,
    body: isHidden
      ? 'It was reported. Buyers can no longer find or open it.'
      : 'Buyers can see it again.',
    route: `/listings/${listingId}`,
    data: { listingId },
  });
});
