import { DAY, later } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';

export async function byName({ server, suspect, listing, params }) {
  const wish = { listingId: listing.id, slots: [later(server.clock.now(), 5 * DAY)] };
  params.requestId = (await suspect.call(showingsApi.request, wish)).id;
}
