import { DAY, later } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { LISTING_AGENTS } from '../../../test/world';

export async function scene({ server, agent, listing }) {
  const { id } = await agent.call(showingsApi.enter, {
    listingId: listing.id,
    kind: 'appraisal',
    name: 'Abe Appraiser',
    slot: later(server.clock.now(), DAY),
  });
  return {
    allowed: { requestManager: LISTING_AGENTS },
    params: { requestId: id },
    inputs: { issue: {} },
  };
}
