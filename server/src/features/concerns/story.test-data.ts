import { concernsApi } from '@open-house/contract/concerns/endpoints';

export const followUp = ({ agent, listing }) =>
  agent.call(concernsApi.answer, {
    listingId: listing.id,
    tag: 'systems',
    text: 'The seller has a roof quote and will credit it.',
  });
