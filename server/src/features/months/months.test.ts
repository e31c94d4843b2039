import { closingsApi } from '@open-house/contract/closings/endpoints';
import { DAY, later, millisecondsBetween } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { monthsApi } from '@open-house/contract/months/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { acceptOffer, PURCHASE } from '../closings/closing.test-data';
import { consenting } from '../contacts/folder.test-data';

const { server, cast } = useTestServer();

const month = '2037-03';
const NOTHING = {
  openHouses: 0,
  visitors: 0,
  leads: 0,
  showings: 0,
  closings: 0,
  closedVolume: '0',
  unpriced: 0,
};

const totalOf = async (agent, wanted = month) =>
  (await agent.call(monthsApi.mine, { month: wanted })).total;

test("a team's month adds up its agents' work, and the credit stays when one leaves", async () => {
  const { teamId, teamLead, agent, teamAgent } = await cast.team();
  const listing = await cast.listing(agent);
  const event = await cast.event(agent, listing, { hostId: teamAgent.id });
  const gia = consenting('Gia Guest', '617-555-0170');
  const junk = { ...consenting('Asdf', '617-555-0171'), id: crypto.randomUUID() };
  const notBuying = ['neighbor', 'agent'].map((kind) => ({
    ...consenting(kind, '617-555-0172'),
    kind,
  }));
  for (const guest of [gia, gia, {}, junk, ...notBuying])
    await cast.addGuest(teamAgent, event, guest);
  await teamAgent.call(visitsApi.leaveOut, { eventId: event.id, visitId: junk.id, leftOut: true });
  await cast.event(agent, listing, { type: 'private' });
  await agent.call(eventsApi.cancel, { eventId: (await cast.event(agent, listing)).id });
  await cast.event(agent, await cast.listing(agent), { start: later(server.clock.now(), 9 * DAY) });
  server.clock.advance(DAY);
  await agent.call(closingsApi.finish, {
    closingId: await acceptOffer(server, { agent, listing }, { price: '512k' }),
  });
  server.clock.advance(DAY);
  await agent.call(teamsApi.leave);

  const hosted = { ...NOTHING, openHouses: 1, visitors: 3, leads: 1 };
  const sold = { ...NOTHING, showings: 1, closings: 1, closedVolume: '512000' };
  const total = { ...hosted, showings: 1, closings: 1, closedVolume: '512000' };
  expect(await teamLead.call(monthsApi.ofTeam, { teamId, month })).toMatchObject({
    total,
    agents: [
      { name: 'Alex Agent', ...sold },
      { name: 'Tam Teammate', ...hosted },
    ],
  });
  expect(await teamAgent.call(monthsApi.ofTeam, { teamId, month })).toEqual({ total, agents: [] });
  expect([await totalOf(agent), await totalOf(teamAgent), await totalOf(teamLead)]).toEqual([
    sold,
    hosted,
    NOTHING,
  ]);
});

test("closed volume counts each closing once, with clients' purchases, and owns up to a missing price", async () => {
  const { teamId, teamLead, agent, teamAgent } = await cast.team();
  const [shared, other, fallen] = [
    await cast.listing(agent),
    await cast.listing(agent),
    await cast.listing(agent),
  ];
  await cast.coAgent(agent, shared);
  const accept = (listing, price) => acceptOffer(server, { agent, listing }, { price });
  const unpriced = await accept(other);
  for (const closingId of [await accept(shared, '500000'), unpriced])
    await agent.call(closingsApi.finish, { closingId });
  await agent.call(closingsApi.fallThrough, {
    closingId: await accept(fallen, '1m'),
    relist: true,
  });
  const purchase = await teamAgent.call(closingsApi.startPurchase, PURCHASE);
  await teamAgent.call(closingsApi.finish, { closingId: purchase.id });

  const total = async () => (await teamLead.call(monthsApi.ofTeam, { teamId, month })).total;
  expect(await total()).toMatchObject({ closings: 3, closedVolume: '910000.50', unpriced: 1 });
  await agent.call(closingsApi.saveTerms, { closingId: unpriced, price: '500000' });
  expect(await total()).toMatchObject({ closedVolume: '1410000.50', unpriced: 0 });
  expect(await totalOf(teamAgent)).toMatchObject({ closings: 1, closedVolume: '410000.50' });
});

test('a visit that is left out of the figures is not in the month', async () => {
  const { agent, event } = await cast.openHouse();
  const { id: visitId } = await cast.checkIn(await cast.buyer(), event);
  await agent.call(visitsApi.leaveOut, { eventId: event.id, visitId, leftOut: true });
  expect(await totalOf(agent)).toEqual({ ...NOTHING, openHouses: 1 });
});

test('an agent who works alone has months too, which end at midnight where the home is', async () => {
  const lastEvening = '2037-04-01T01:00:00.000Z';
  server.clock.advance(millisecondsBetween(server.clock.now(), lastEvening));
  const agent = await cast.agent();
  await cast.event(agent, await cast.listing(agent));

  expect(await totalOf(agent)).toEqual({ ...NOTHING, openHouses: 1 });
  expect(await totalOf(agent, '2037-04')).toEqual(NOTHING);
});
