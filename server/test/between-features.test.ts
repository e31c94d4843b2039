// When one thing changes, what hangs on it in other features follows.
import { api } from '@open-house/contract/api';
import { DAY, later } from '@open-house/contract/core/time';
import { expect, test } from 'vitest';
import { noticesOf } from './notices';
import { useTestServer } from './test-server';

const { server, cast } = useTestServer();

const tomorrow = () => later(server.clock.now(), DAY);
const reread = ({ id }) => cast.stranger.call(api.events.get, { eventId: id });

test("a rejected agent's coming events are cancelled, and a live one runs on", async () => {
  const [{ agent, listing, event: live }, buyer] = await Promise.all([
    cast.openHouse(),
    cast.buyer(),
  ]);
  const coming = await cast.event(agent, listing, { start: tomorrow() });
  await buyer.call(api.rsvps.save, { eventId: coming.id });

  await cast.setAgentStatus(agent, 'rejected');
  expect(await reread(coming)).toMatchObject({ status: 'cancelled' });
  expect(await noticesOf(server, buyer, 'event_cancelled')).toHaveLength(1);
  expect(await reread(live)).toMatchObject({ status: 'live' });
});

test("an event goes back to its listing's agent when its cover host is rejected", async () => {
  const [{ agent, listing }, cover] = await Promise.all([cast.openHouse(), cast.agent()]);
  const { id: eventId } = await cast.event(agent, listing, { start: tomorrow() });
  await agent.call(api.hosting.handOver, { eventId, agentCode: cover.agentCode });

  await cast.setAgentStatus(cover, 'rejected');
  expect(await agent.call(api.events.get, { eventId })).toMatchObject({
    status: 'scheduled',
    hostId: agent.id,
  });
  expect(await noticesOf(server, agent, 'event_handed_over')).toHaveLength(1);
});

test("a home's sellers and co-agents are told when it passes to the team's lead", async () => {
  const { agent, teamLead } = await cast.team();
  const listing = await cast.listing(agent);
  const others = [await cast.coAgent(agent, listing), await cast.seller(agent, listing)];

  await agent.call(api.teams.leave);
  const newsFor = (person) => noticesOf(server, person, 'listing_people_changed');
  for (const person of others)
    expect(await newsFor(person)).toMatchObject([{ title: 'Lee Leader is the lead agent now' }]);
  expect(await newsFor(teamLead)).toEqual([]);
});

const WAYS_TO_JOIN = {
  'as a cover host': ({ agent, event }, { agentCode }) =>
    agent.call(api.hosting.handOver, { eventId: event.id, agentCode }),
  'as a co-agent': async ({ agent, listing }, joiner) => {
    const { code } = await agent.call(api.listingPeople.inviteCoAgent, { listingId: listing.id });
    await joiner.call(api.listingPeople.joinAsCoAgent, { code });
  },
};

test.each(Object.entries(WAYS_TO_JOIN))(
  "an agent loses the notice of a client's visit when a teammate joins that home %s",
  async (_, join) => {
    const [house, { agent, teamAgent }] = await Promise.all([cast.openHouse(), cast.team()]);
    await cast.checkIn(await cast.buyer({ agentCode: agent.agentCode }), house.event);
    await server.runJobs();
    expect(await noticesOf(server, agent, 'client_checked_in')).toHaveLength(1);

    await join(house, teamAgent);
    expect(await noticesOf(server, agent, 'client_checked_in')).toEqual([]);
  },
);
