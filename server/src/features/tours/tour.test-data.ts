import { DAY, later, millisecondsBetween, MINUTE } from '@open-house/contract/core/time';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';

/** Homes on one road, each a nine-minute drive from the next. */
export const onTheRoad = (step) => ({
  address: `${step} Long Road`,
  lat: 42.3 + step / 50,
  lng: -71.1,
});

/** "1 Long Road 40 confirmed": each stop, with its minutes after `start`. */
export const outline = ({ stops }, start) =>
  stops.map(({ home, time, status }) =>
    [home.address, time ? millisecondsBetween(start, time.start) / MINUTE : 'out', status].join(
      ' ',
    ),
  );

/** A draft for this time tomorrow, from the foot of the road, with three homes added out of order. */
export async function draftedTour(server, cast, { approval } = {}) {
  const [lister, agent] = await Promise.all([
    cast.agent(),
    cast.agent({ displayName: 'Robin Rep' }),
  ]);
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  const homes = await Promise.all([1, 2, 3].map((step) => cast.listing(lister, onTheRoad(step))));
  const start = later(server.clock.now(), DAY);
  const { id: tourId } = await agent.call(toursApi.create, { buyerId: buyer.id, start });
  const change = (endpoint, args) => agent.call(endpoint, { tourId, ...args });
  const read = (reader = agent) => reader.call(toursApi.get, { tourId });

  function addressOf(step) {
    const { address, ...position } = onTheRoad(step);
    server.geocoder.matches.set(address, { ...position, zip: '02139' });
    return { address, city: 'Cambridge', state: 'MA' };
  }
  await change(toursApi.setOrigin, addressOf(0));
  for (const { id: listingId } of [homes[2], homes[0], homes[1]]) {
    if (approval) await lister.call(showingRulesApi.save, { listingId, approval });
    await change(toursApi.addListing, { listingId });
  }

  const stopAt = async (step) =>
    (await read()).stops.find(({ home }) => home.address === onTheRoad(step).address);
  return {
    ...{ lister, agent, buyer, homes, start, tourId, change, read, addressOf, stopAt },
    at: (minutes) => later(start, minutes * MINUTE),
    plan: async (reader) => outline(await read(reader), start),
    async answer(step, name, input) {
      const { requestId, time } = await stopAt(step);
      const request = await lister.call(showingsApi[name], {
        requestId,
        slot: time?.start,
        ...input,
      });
      await server.runJobs();
      return request;
    },
  };
}
