import { DAY, later } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { AGENTS, CONSUMERS, MARKED_NAME } from '../../../test/world';

const ELSEWHERE = { address: '5 Birch Road', city: 'Somerville', state: 'MA' };

/** A showing would name the anonymous buyer, so only their own plan takes in the world's home. */
export async function scene({ server, listing, event, buyer, buyersAgent }) {
  await buyer.call(favoritesApi.add, { listingId: listing.id });
  await buyer.call(toursApi.planOpenHouses, { start: event.start, end: event.end });

  const start = later(server.clock.now(), DAY);
  const { id: tourId } = await buyersAgent.call(toursApi.create, { buyerId: buyer.id, start });
  await buyersAgent.call(toursApi.addAddress, { tourId, ...ELSEWHERE });
  await buyersAgent.call(toursApi.send, { tourId });
  const [{ id: stopId }] = (await buyer.call(toursApi.get, { tourId })).stops;
  await buyer.call(toursApi.saveNote, { tourId, stopId, note: `${MARKED_NAME} likes the porch.` });
  return {
    allowed: {
      consumerOrVerifiedAgent: [...AGENTS, ...CONSUMERS],
      tourViewer: ['buyersAgent', 'buyer', 'housemate'],
      tourPlanner: ['buyersAgent'],
      tourAgent: ['buyersAgent'],
    },
    params: { tourId, stopId },
    inputs: { create: { start }, addAddress: ELSEWHERE, setOrigin: ELSEWHERE },
  };
}
