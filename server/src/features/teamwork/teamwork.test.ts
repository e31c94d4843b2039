import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { NOT_A_POSSIBLE_HOST } from '@open-house/contract/events/event-rules';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { NO_TEAM, teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { resetPassword } from '../accounts/codes.test-data';

const { server, cast } = useTestServer();

const tomorrow = () => later(server.clock.now(), DAY);
const pageOf = (person, { id }) => person.call(listingDetailsApi.get, { listingId: id });
const mark = (agent, { id }, isTeams) =>
  agent.call(teamworkApi.markListing, { listingId: id, isTeams });
const addressesOf = async (person, filter = {}) =>
  (await person.call(listingsApi.mine, filter)).items.map(({ address }) => address).sort();

test("new and imported listings are the team's, and an earlier one only once it is marked", async () => {
  const { teamId, teamLead, teamAgent } = await cast.team();
  const agent = await cast.agent();
  const earlier = await cast.listing(agent, { address: '1 Old Way', status: 'draft' });
  await expectRefusal(mark(agent, earlier, true), NO_TEAM);
  await cast.joinTeam(teamLead, teamId, agent);
  await cast.listing(agent, { address: '2 New Way' });
  const rows =
    'Address,City,State,Zip,Price,Beds,Baths,Type\n3 File Way,Boston,MA,02118,400000,2,1,Condo';
  await agent.call(listingImportsApi.run, { file: new File([rows], 'homes.csv') });

  expect(await addressesOf(teamAgent)).toEqual(['2 New Way', '3 File Way']);
  expect(await addressesOf(teamAgent, { may: 'manage' })).toEqual([]);
  await expectRefusal(pageOf(teamAgent, earlier), NOT_FOUND);

  await mark(agent, earlier, true);
  expect(await pageOf(teamAgent, earlier)).toMatchObject({ isTeams: true, yourPart: 'team_agent' });
});

test('a host is picked from the roster, and hands the event back when the listing is unmarked', async () => {
  const { teamId, teamLead, agent, teamAgent, assistant } = await cast.team();
  const listing = await cast.listing(agent);
  const { id: eventId } = await cast.event(agent, listing, { type: 'private', start: tomorrow() });
  const hosts = await assistant.call(eventsApi.possibleHosts, { listingId: listing.id });
  expect(hosts.items.map(({ name }) => name)).toEqual(['Alex Agent', 'Lee Leader', 'Tam Teammate']);
  const pick = ({ id }) => teamLead.call(eventsApi.pickHost, { eventId, hostId: id });
  await expectRefusal(pick(await cast.agent()), NOT_A_POSSIBLE_HOST);

  await pick(teamAgent);
  const teamEvents = async () => (await teamAgent.call(teamworkApi.events, { teamId })).items;
  expect(await teamEvents()).toMatchObject([{ viewerPart: 'host', qrToken: expect.any(String) }]);
  expect(await takeNotices(server, teamAgent, 'event_handed_over')).toMatchObject([
    { title: 'Lee Leader asked you to host' },
  ]);

  await mark(agent, listing, false);
  expect(await teamEvents()).toEqual([]);
  expect((await agent.call(eventsApi.get, { eventId })).hostId).toBe(agent.id);
});

const WAYS_OUT = {
  leaves: ({ agent }) => agent.call(teamsApi.leave),
  'is removed': ({ teamLead, teamId, agent }) =>
    teamLead.call(teamsApi.remove, { teamId, userId: agent.id }),
  'is rejected': ({ agent }) => cast.setAgentStatus(agent, 'rejected'),
  'becomes a buyer': async ({ agent }) =>
    (await cast.admin()).call(adminApi.setRole, { userId: agent.id, role: 'buyer' }),
  'deletes their account': ({ agent }) => agent.call(accountsApi.deleteAccount),
};

test.each(Object.keys(WAYS_OUT))(
  "when an agent %s, the team's listings and coming events pass to its lead",
  async (way) => {
    const team = await cast.team();
    const { teamLead, agent, teamAgent } = team;
    const [led, own, teammates] = await Promise.all(
      [agent, agent, teamAgent].map((one) => cast.listing(one)),
    );
    await mark(agent, own, false);
    await cast.event(agent, led, { start: tomorrow() });
    await cast.event(agent, led, { start: later(tomorrow(), DAY), hostId: teamAgent.id });
    await cast.event(teamAgent, teammates, { start: tomorrow(), hostId: agent.id });
    await WAYS_OUT[way](team);

    const goingAhead = ({ id }) => ({ status: 'scheduled', hostId: id });
    expect(await pageOf(teamLead, led)).toMatchObject({
      agentId: teamLead.id,
      status: 'active',
      isTeams: true,
      events: [goingAhead(teamLead), goingAhead(teamAgent)],
    });
    expect(await pageOf(teamLead, teammates)).toMatchObject({
      agentId: teamAgent.id,
      events: [goingAhead(teamLead)],
    });
    expect((await pageOf(teamLead, own)).yourPart).toBeNull();
  },
);

test('a code that an agent made for a listing ends when they leave it to the team', async () => {
  const { agent } = await cast.team();
  const { id: listingId } = await cast.listing(agent);
  const { code } = await agent.call(listingsApi.inviteSeller, { listingId });
  await agent.call(teamsApi.leave);
  await expectRefusal(
    (await cast.buyer()).call(listingsApi.acceptInvite, { code }),
    UNKNOWN_INVITATION,
  );
});

test("a deleted lead's listings pass to the new lead, though that agent has the same MLS number", async () => {
  const { teamLead, agent } = await cast.team();
  const kept = await cast.listing(agent, { mlsNumber: '7100' });
  const twin = await cast.listing(teamLead, { mlsNumber: '7100' });
  const other = await cast.listing(teamLead, { mlsNumber: '7200' });
  await teamLead.call(accountsApi.deleteAccount);

  const pages = await Promise.all([kept, twin, other].map((listing) => pageOf(agent, listing)));
  expect(pages).toMatchObject(
    ['7100', null, '7200'].map((mlsNumber) => ({ mlsNumber, yourPart: 'lead', status: 'active' })),
  );
});

test("someone who left keeps their clients, and loses the consoles of the team's past events", async () => {
  const { teamLead, agent } = await cast.team();
  await cast.buyer({ agentCode: agent.agentCode });
  const event = await cast.event(agent, await cast.listing(agent));
  await cast.addGuest(agent, event);
  server.clock.advance(DAY);
  await agent.call(teamsApi.leave);
  await cast.addGuest(agent, event, { checkedInAt: event.start });

  await expectRefusal(agent.call(visitsApi.attendees, { eventId: event.id }), NOT_ALLOWED);
  expect((await teamLead.call(visitsApi.attendees, { eventId: event.id })).items).toHaveLength(2);
  expect((await teamLead.call(eventsApi.get, { eventId: event.id })).hostName).toBe('Alex Agent');
  expect((await agent.call(clientsApi.list, {})).items).toHaveLength(1);
  expect((await teamLead.call(clientsApi.list, {})).items).toEqual([]);
});

test("a teammate's client stays hidden when the listing's agent deletes their account", async () => {
  const { agent, teamAgent } = await cast.team();
  const listing = await cast.listing(agent);
  await mark(agent, listing, false);
  const seller = await cast.seller(agent, listing);
  const event = await cast.event(agent, listing);
  await cast.checkIn(await cast.buyer({ agentCode: teamAgent.agentCode }), event);
  await agent.call(accountsApi.deleteAccount);

  const { items } = await seller.call(visitsApi.attendees, { eventId: event.id });
  expect(items).toMatchObject([{ represented: true, buyerAgent: null }]);
});

test.each([true, false])(
  'after a reset by an unproved email, nothing new is shared until the seat is kept: %s',
  async (keep) => {
    const { teamLead, agent } = await cast.team();
    const earlier = await cast.listing(agent);
    const owner = await resetPassword(server, agent);
    const isShared = async () => (await pageOf(owner, await cast.listing(owner))).isTeams;
    expect(await isShared()).toBe(false);

    const { links } = await owner.call(accountsApi.pausedLinks);
    expect(links).toMatchObject([{ title: 'Harbor Team' }]);
    await owner.call(accountsApi.answerPausedLink, { pausedLinkId: links[0].id, keep });
    expect(await isShared()).toBe(keep);
    expect((await pageOf(teamLead, earlier)).agentId).toBe(keep ? agent.id : teamLead.id);
  },
);
