import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { browserOf } from '../door/browser.test-data';

export const BY_LINK = {
  agentName: 'Olga Outside',
  sendTo: 'olga@example.test',
  buyerName: 'Lin Chen',
  price: '$515,000',
};

export async function openOfferForm({ server, agent, listing }) {
  const { url } = await agent.call(offerLinksApi.share, {
    listingId: listing.id,
    recipient: 'Olga',
  });
  return browserOf(server).open(url);
}

export function uploadTo({ url }, file, fields = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries({ file, ...fields })) body.set(name, value);
  return fetch(url, { method: 'POST', body });
}
