import { reportsApi } from '@open-house/contract/reports/endpoints';
import { LISTING_SIDE } from '../../../test/world';

export async function scene({ agent, listing }) {
  const report = await agent.call(reportsApi.send, { listingId: listing.id });
  return {
    allowed: { reportReader: LISTING_SIDE, summaryReader: LISTING_SIDE },
    params: { reportId: report.id },
    inputs: { send: { note: 'A good start.' }, previewPdf: { note: 'A good start.' } },
  };
}
