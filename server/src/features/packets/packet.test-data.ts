import { packetsApi } from '@open-house/contract/packets/endpoints';

export async function sendPacket({ agent, listing }, ...documentIds) {
  const link = await agent.call(packetsApi.send, {
    listingId: listing.id,
    recipient: 'Otto Outside',
    documentIds,
  });
  return { ...link, linkToken: link.url.split('/').at(-1) };
}
