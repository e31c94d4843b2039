import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { PREPARERS, SELLERS, SIGNED_IN } from '../../../test/world';

export async function scene({ server, seller, listing: { id: listingId }, event }) {
  const tomorrow = spanFrom(later(server.clock.now(), DAY), HOUR);
  const proposal = await seller.call(proposalsApi.propose, { listingId, ...tomorrow });
  const blocked = await seller.call(proposalsApi.block, {
    listingId,
    ...spanFrom(tomorrow.end, HOUR),
  });
  return {
    allowed: {
      listingSeller: SELLERS,
      proposalAgent: PREPARERS,
      proposer: SELLERS,
      signedInViewer: SIGNED_IN,
    },
    params: { proposalId: proposal.id, blockedTimeId: blocked.id },
    inputs: { propose: tomorrow, accept: {}, block: { start: event.start, end: event.end } },
  };
}
