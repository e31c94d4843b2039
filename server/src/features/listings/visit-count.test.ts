import { listingsApi } from '@open-house/contract/listings/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { cast } = useTestServer();

const cardOf = async (person) => (await person.call(listingsApi.mine)).items[0];

test("a listing's card counts the visits that its summary does", async () => {
  const { agent, listing, event } = await cast.openHouse();
  expect(await cardOf(agent)).toMatchObject({ visits: 0, listedAt: listing.listedAt });

  await cast.checkIn(await cast.buyer(), event);
  await cast.addGuest(agent, event);
  await cast.addGuest(agent, event, { kind: 'neighbor' });
  const { id } = await cast.checkIn(await cast.buyer(), event);
  await agent.call(visitsApi.leaveOut, { eventId: event.id, visitId: id, leftOut: true });

  const summary = await agent.call(reportsApi.summary, { listingId: listing.id });
  expect([(await cardOf(agent)).visits, summary.visits]).toEqual([2, 2]);
});

test('a teammate, who may not see visitors, gets no count of them', async () => {
  const { agent, teamLead, assistant } = await cast.team();
  await cast.listing(agent);
  const cards = await Promise.all([agent, teamLead, assistant].map(cardOf));
  expect(cards.map(({ visits }) => visits)).toEqual([0, null, null]);
});
