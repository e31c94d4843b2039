import { reportsApi } from '@open-house/contract/reports/endpoints';

export async function sale({ agent, listing, params }) {
  params.reportId = (await agent.call(reportsApi.send, { listingId: listing.id })).id;
}
