import { reportLinksApi } from '@open-house/contract/report-links/endpoints';

export async function shareReports(agent, { id: listingId }) {
  const link = await agent.call(reportLinksApi.share, { listingId, recipient: 'Olive Owner' });
  return { ...link, linkToken: link.url.split('/').at(-1) };
}
