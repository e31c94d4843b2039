import { reportsApi } from '@open-house/contract/reports/endpoints';
import { EVERYONE } from '../../../test/world';
import { shareReports } from './link.test-data';

// Everyone is handed this link, the buyer's own agent too, so it is one that lists no code.
export async function scene({ agent, lateCoAgent, listing }) {
  const { id: reportId } = await agent.call(reportsApi.send, { listingId: listing.id });
  const { linkToken } = await shareReports(lateCoAgent, listing);
  return { allowed: { reportLinkHolder: EVERYONE }, params: { reportId, linkToken } };
}
