import { DAY, later } from '@open-house/contract/core/time';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { AGENTS, LISTING_AGENTS, LISTING_SIDE } from '../../../test/world';
import { readablePdf } from '../compliance/scene.test-data';

// The offer carries the marked buyer's account under another name, so that a leak of it shows.
export async function scene({ server, buyersAgent, buyer, listing }) {
  const terms = { buyerName: 'The Elm Trust', price: '510000' };
  const { id: offerId } = await buyersAgent.call(offersApi.send, {
    ...terms,
    listingId: listing.id,
    buyerId: buyer.id,
  });
  const { id: offerFileId } = await buyersAgent.call(offersApi.attach, {
    offerId,
    file: readablePdf,
  });
  return {
    allowed: {
      offerWriter: AGENTS,
      offersReader: LISTING_SIDE,
      offersAnswerer: LISTING_AGENTS,
      offerAuthor: [...LISTING_AGENTS, 'buyersAgent'],
      offerReader: [...LISTING_SIDE, 'buyersAgent'],
      offerFileKeeper: ['buyersAgent'],
      offerSellingSide: LISTING_SIDE,
      offerAnswerer: LISTING_AGENTS,
    },
    params: { offerId, offerFileId },
    inputs: {
      send: terms,
      revise: { ...terms, price: '515000' },
      counter: { price: '520000' },
      askBestAndFinal: { offerIds: [offerId], dueAt: later(server.clock.now(), DAY) },
    },
  };
}
