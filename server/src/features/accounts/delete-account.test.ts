import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { SIGNED_OUT } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { register } from '../../../../dev/people';
import { OPINIONS } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { registerDevice } from '../notifications/pushes.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, event, coming, listingId;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  coming = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
  listingId = listing.id;
});

const deleteAccount = (person) => person.call(accountsApi.deleteAccount);

test("a buyer's visits and feedback stay, in sent reports too, and nothing else of them does", async () => {
  const rep = await cast.agent();
  const buyer = await cast.buyer({ displayName: 'Ottilie Vanterpool' });
  const phone = '+16175550123';
  await cast.checkIn(buyer, event, { anonymous: false, phone, textConsent: true });
  await cast.feedback(buyer, event);
  await buyer.call(buyersApi.saveProfile, { agentCode: rep.agentCode });
  server.clock.advance(MINUTE);
  await cast.checkIn(buyer, await cast.event(agent, listing));
  await buyer.call(rsvpsApi.save, { eventId: coming.id });
  await buyer.call(favoritesApi.add, { listingId });
  await buyer.call(favoritesApi.saveNote, { listingId, note: 'Room for the harpsichord' });
  await buyer.call(savedSearchesApi.save, { city: 'Nantucket', maxPrice: '76543219' });
  await registerDevice(buyer);
  const day = server.clock.now().slice(0, 10);
  const report = await agent.call(reportsApi.send, { listingId, from: day, to: day });
  await server.runJobs();

  const marks = [buyer.id, buyer.email, phone, 'Vanterpool', 'harpsichord', '76543219'];
  expect(await tablesHolding(server, marks)).toEqual(
    expect.arrayContaining(['visits', 'notifications']),
  );
  await deleteAccount(buyer);
  expect(await tablesHolding(server, marks)).toEqual([]);

  const visits = [
    { label: `Buyer #${buyer.anonCode}` },
    { label: 'Former user', anonCode: null, phone: null, textConsent: false, feedback: OPINIONS },
  ];
  const byLabel = ({ items }) => items.sort((a, b) => a.label.localeCompare(b.label));
  expect(byLabel(await agent.call(visitsApi.visitors, { listingId }))).toMatchObject(visits);
  expect(byLabel(await seller.call(reportsApi.visitors, { reportId: report.id }))).toMatchObject(
    visits,
  );
  expect(await noticesOf(server, rep, 'agent_link_changed')).toMatchObject([
    { title: 'A client deleted their account' },
  ]);
});

test('the session ends at once, and the email is free for a new, empty account', async () => {
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await deleteAccount(buyer);
  await expectRefusal(buyer.call(accountsApi.me), SIGNED_OUT);
  const again = await register(server.url, {
    role: 'buyer',
    displayName: 'Bea',
    email: buyer.email,
  });
  expect((await again.call(visitsApi.doorstep, { eventId: event.id })).visit).toBeNull();
});

test("a seller's listing stays on the market, unlinked", async () => {
  await deleteAccount(seller);
  expect(await agent.call(listingDetailsApi.get, { listingId })).toMatchObject({
    status: 'active',
    sellerId: null,
  });
});

test("an agent's listings are withdrawn, their events cancelled and their clients told", async () => {
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  await buyer.call(rsvpsApi.save, { eventId: coming.id });
  await cast.checkIn(buyer, event);
  await deleteAccount(agent);

  expect(await buyer.call(eventsApi.get, { eventId: coming.id })).toMatchObject({
    status: 'cancelled',
    listing: { status: 'withdrawn' },
  });
  for (const type of ['event_cancelled', 'agent_link_changed'])
    expect(await noticesOf(server, buyer, type)).toHaveLength(1);
  expect((await buyer.call(accountsApi.me)).buyerProfile.agent).toBeNull();
  expect((await seller.call(reportsApi.summary, { listingId })).visits).toBe(1);
});

test("an event that was handed to the agent goes back to the listing's agent, and goes ahead", async () => {
  const standIn = await cast.agent({ displayName: 'Stan Din' });
  await agent.call(hostingApi.handOver, { eventId: coming.id, agentCode: standIn.agentCode });
  await deleteAccount(standIn);
  expect(await agent.call(eventsApi.get, { eventId: coming.id })).toMatchObject({
    status: 'scheduled',
    hostName: 'Alex Agent',
  });
  expect(await noticesOf(server, agent, 'event_handed_over')).toMatchObject([
    { title: 'You are the host now' },
  ]);
});
