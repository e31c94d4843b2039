import { offersApi } from '@open-house/contract/offers/endpoints';
import { findBuyerProfile } from '../buyers/profiles';

export async function byName(play) {
  const { server, suspect, agent, listing, params } = play;
  const { agentId } = await findBuyerProfile(server, suspect.id);
  const sender = Object.values(play).find((person) => agentId && person?.id === agentId) ?? agent;
  const offer = {
    listingId: listing.id,
    buyerId: suspect.id,
    buyerName: 'Sue Spect',
    price: '505000',
  };
  params.offerId = (await sender.call(offersApi.send, offer)).id;
  await agent.call(offersApi.counter, { offerId: params.offerId, price: '515000' });
}
