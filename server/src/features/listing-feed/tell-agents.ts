import type { Context } from '../../services';
import { loadListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';

const NEWS = {
  ended: {
    lead: 'The listing service ended',
    body: 'It is off the market here too. Its coming events, requests and open offers have ended.',
  },
  granted: {
    lead: 'An admin gave another agent',
    body: "It went with the listing service's member ID, along with its coming events.",
  },
  reassigned: {
    lead: 'The listing service has another agent for',
    body: 'Your record no longer follows the service. Withdraw it if the listing is not yours.',
  },
};

/** Of what the feed did to claimed homes, which nobody here asked for. */
export async function tellAgents(
  context: Context,
  listingIds: string[],
  news: keyof typeof NEWS,
): Promise<void> {
  const { lead, body } = NEWS[news];
  for (const listingId of listingIds) {
    const listing = await loadListing(context, listingId);
    await notify(context, whoMay(listing, 'manage'), {
      type: 'feed_changed_listing',
      title: `${lead} ${listing.address}`,
      body,
      route: `/listings/${listingId}`,
      data: { listingId },
    });
  }
}
