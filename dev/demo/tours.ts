import { randomUUID } from 'node:crypto';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { dayOf, HOUR, later } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { spanOn } from '@open-house/contract/showing-rules/slots';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { renderPdf } from '../../server/src/pdf/pdf';
import type { Demo } from './demo';
import { inDays } from './scheduling';

const TOURED = ['15 Tamarack Terrace', '90 Larkspur Avenue', '64 Pemberly Street'];
const ELSEWHERE = { address: '22 Juniper Walk', city: 'Brookline', state: 'MA' };

async function addAgreement({ now, people: { buyer, buyerAgent } }: Demo): Promise<void> {
  const agreementId = randomUUID();
  await buyerAgent.call(buyerAgreementsApi.save, {
    agreementId,
    buyerId: buyer.id,
    kind: 'exclusive',
    startsOn: addDays(dayOf(now), -35),
    endsOn: addDays(dayOf(now), 55),
    payBasis: 'percent',
    pay: '2.5',
  });
  const title = 'Buyer agreement';
  const bytes = await renderPdf({ title }, (pdf) => {
    pdf.write("A sample for the demo. An agent would attach their brokerage's signed form.");
  });
  const file = new File([new Uint8Array(bytes)], `${title}.pdf`);
  await buyerAgent.call(buyerAgreementsApi.attach, { agreementId, file });
}

/** Two showings are confirmed, one still waits, and one is at a home that is not listed here. */
async function addTour(demo: Demo): Promise<void> {
  const { server, homes, people } = demo;
  const { call } = people.buyerAgent;
  const { id: tourId } = await call(toursApi.create, {
    buyerId: people.buyer.id,
    start: inDays(demo, 4, '13:00'),
  });
  const toured = homes.all.filter(({ listing }) => TOURED.includes(listing.address));
  for (const { listing } of toured)
    await call(toursApi.addListing, { tourId, listingId: listing.id });
  server.geocoder.matches.set(ELSEWHERE.address, { lat: 42.3318, lng: -71.1412, zip: '02445' });
  await call(toursApi.addAddress, { tourId, ...ELSEWHERE });
  await call(toursApi.send, { tourId });

  for (const { home, status, requestId, time } of (await call(toursApi.get, { tourId })).stops) {
    const isDemoAgents = toured.some(
      ({ listing, agent }) => listing.id === home.id && agent === people.agent,
    );
    if (isDemoAgents && status === 'requested' && requestId && time)
      await people.agent.call(showingsApi.confirm, { requestId, slot: time.start });
  }
}

async function addOpenHousePlan({ people: { buyer } }: Demo): Promise<void> {
  const { items } = await buyer.call(favoritesApi.list);
  const [hours] = items.flatMap(({ listing: { nextOpenHouse, timeZone, state } }) =>
    nextOpenHouse && state === 'MA'
      ? spanOn(dayOf(nextOpenHouse.start, timeZone), { from: '11:00', to: '16:00' }, timeZone)
      : [],
  );
  if (hours) await buyer.call(toursApi.planOpenHouses, hours);
}

export async function addTours(demo: Demo): Promise<void> {
  demo.clock.set(later(demo.now, -4 * HOUR));
  await addAgreement(demo);
  await addTour(demo);
  await addOpenHousePlan(demo);
}
