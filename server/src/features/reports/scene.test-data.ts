import { reportsApi } from '@open-house/contract/reports/endpoints';

export async function scene({ agent, listing }) {
  const report = await agent.call(reportsApi.send, { listingId: listing.id });
  return {
    allowed: { reportReader: ['agent', 'seller'] },
    params: { reportId: report.id },
    inputs: { send: { note: 'A good start.' }, previewPdf: { note: 'A good start.' } },
  };
}
