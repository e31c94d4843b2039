import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { AGENTS, CONSUMERS } from '../../../test/world';

export async function scene({ cast, buyer, agent, event, listing }) {
  await cast.feedback(buyer, event, { tags: ['systems', 'fees'] });
  await agent.call(concernsApi.answer, { listingId: listing.id, tag: 'fees', text: 'They fell.' });
  return {
    allowed: { consumerOrVerifiedAgent: [...AGENTS, ...CONSUMERS] },
    inputs: { answer: { tag: 'systems', text: 'The seller has a roof quote.' } },
  };
}
