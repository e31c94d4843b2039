import { hash } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { consentsApi } from '@open-house/contract/consents/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { leadsApi } from '@open-house/contract/leads/endpoints';
import { NOT_A_WORKING_AGENT, teamsApi } from '@open-house/contract/teams/endpoints';
import { teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { consenting, folderOf, importFile, namesIn } from '../contacts/folder.test-data';

const { server, cast } = useTestServer();

const PHONE = '+16175550170';
const GIA = consenting('Gia Guest', PHONE);

/** Gia has signed in at the agent's listing, where their teammate hosts. */
async function hostedByTeammate() {
  const team = await cast.team();
  const listing = await cast.listing(team.agent);
  const event = await cast.event(team.agent, listing, { hostId: team.teamAgent.id });
  await cast.addGuest(team.teamAgent, event, GIA);
  await server.runJobs();
  const { teamLead, teamId } = team;
  const leads = async (filter) =>
    (await teamLead.call(leadsApi.ofTeam, { teamId, ...filter })).items;
  const reassign = (lead, agent) =>
    teamLead.call(leadsApi.reassign, { teamId, visitId: lead.id, agentId: agent.id });
  return { ...team, listing, event, leads, reassign };
}

async function blockOn(agent, phone) {
  const { id: contactId } = await agent.call(contactsApi.create, { name: 'Cora', phone });
  return (await agent.call(contactsApi.get, { contactId })).texting.block;
}

test('a lead belongs to the teammate who hosted, who alone can text them', async () => {
  const { agent, teamAgent, listing, event, leads } = await hostedByTeammate();
  await cast.addGuest(agent, await cast.event(agent, listing), { guestName: 'Not Theirs' });
  expect([await namesIn(teamAgent), await namesIn(agent)]).toEqual([['Gia Guest'], []]);
  expect(await leads()).toMatchObject([
    { name: 'Gia Guest', phone: PHONE, agentName: 'Tam Teammate', textConsent: true },
  ]);
  expect(await leads({ agentId: agent.id })).toEqual([]);

  const recipients = async (person, { id }) =>
    (await person.call(textingApi.recipients, { subjectId: id })).items;
  expect(await recipients(teamAgent, listing)).toMatchObject([{ name: 'Gia Guest', block: null }]);
  expect(await recipients(agent, event)).toMatchObject([{ block: 'others_lead' }]);
});

test("an outside stand-in gets no lead, and a listing that is not the team's gives the team none", async () => {
  const { agent, listing, event, leads } = await hostedByTeammate();
  const standIn = await cast.agent();
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: standIn.agentCode });
  await cast.addGuest(standIn, event, consenting('Cover Guest', '617-555-0171'));
  await agent.call(teamworkApi.markListing, { listingId: listing.id, isTeams: false });
  await cast.addGuest(standIn, event, consenting('Own Guest', '617-555-0172'));
  await server.runJobs();

  expect([await namesIn(standIn), await namesIn(agent)]).toEqual([
    [],
    ['Cover Guest', 'Own Guest'],
  ]);
  expect(await leads({ agentId: agent.id })).toMatchObject([{ name: 'Cover Guest' }]);
});

test('a queued sign-in goes to whoever was hosting at its time', async () => {
  const { teamLead, teamAgent, event } = await hostedByTeammate();
  const checkedInAt = server.clock.now();
  server.clock.advance(30 * MINUTE);
  await teamLead.call(eventsApi.pickHost, { eventId: event.id, hostId: teamLead.id });
  await cast.addGuest(teamAgent, event, { ...consenting('Queued', '617-555-0171'), checkedInAt });
  await cast.addGuest(teamLead, event, consenting('Later', '617-555-0172'));
  await server.runJobs();
  expect([await namesIn(teamAgent), await namesIn(teamLead)]).toEqual([
    ['Gia Guest', 'Queued'],
    ['Later'],
  ]);
});

test('a reassigned lead goes with every visit, their notes and their consent', async () => {
  const { teamId, agent, teamAgent, assistant, event, leads, reassign } = await hostedByTeammate();
  await cast.addGuest(teamAgent, event, GIA);
  const [{ id: contactId, ...contact }] = await folderOf(teamAgent);
  await teamAgent.call(contactsApi.update, { ...contact, contactId, notes: 'Wants a garden' });
  const [lead] = await leads();
  await expectRefusal(reassign(lead, assistant), NOT_A_WORKING_AGENT);
  await expectRefusal((await hostedByTeammate()).reassign(lead, agent), NOT_FOUND);

  await reassign(lead, agent);
  expect(await leads()).toMatchObject([{ agentId: agent.id }, { agentId: agent.id }]);
  expect(await folderOf(agent)).toMatchObject([
    { notes: expect.stringContaining('Wants a garden'), texting: { block: null } },
  ]);
  expect(await takeNotices(server, agent, 'lead_received')).toHaveLength(1);
  const agentsLeads = { teamId, agentId: agent.id };
  expect((await agent.call(leadsApi.ofTeam, agentsLeads)).items).toHaveLength(2);
  expect((await teamAgent.call(leadsApi.ofTeam, agentsLeads)).items).toEqual([]);
  expect(await namesIn(teamAgent)).toEqual([]);
  expect(await blockOn(teamAgent, PHONE)).toBe('no_consent');
});

test("the team's leads stay when their agent leaves, and imported contacts go with the agent", async () => {
  const { teamLead, teamAgent, leads } = await hostedByTeammate();
  await importFile(teamAgent, 'Name,Phone\nIvy Import,617-555-0180');
  await teamAgent.call(teamsApi.leave);

  expect(await namesIn(teamAgent)).toEqual(['Ivy Import']);
  expect(await folderOf(teamLead)).toMatchObject([{ name: 'Gia Guest', texting: { block: null } }]);
  expect(await leads()).toMatchObject([{ agentId: teamLead.id }]);
});

test('an opt-out holds for everyone in the team, whoever comes or goes', async () => {
  const { teamId, teamLead, agent, teamAgent } = await hostedByTeammate();
  const [newcomer, outsider] = await Promise.all([cast.agent(), cast.agent()]);
  await newcomer.call(textingApi.optOut, { phone: '617-555-0190' });
  await agent.call(textingApi.optOut, { phone: PHONE });
  await agent.call(accountsApi.deleteAccount);
  expect(await folderOf(teamAgent)).toMatchObject([{ texting: { block: 'opted_out' } }]);

  await cast.joinTeam(teamLead, teamId, newcomer);
  await teamAgent.call(teamsApi.leave);
  expect(await blockOn(newcomer, PHONE)).toBe('opted_out');
  expect(await blockOn(teamAgent, PHONE)).toBe('opted_out');
  expect(await blockOn(teamLead, '617-555-0190')).toBe('opted_out');
  expect(await blockOn(outsider, PHONE)).toBe('no_consent');
});

test("an opt-out that was hashed with its agent's id holds for them and for their team", async () => {
  const { teamId, teamLead } = await cast.team();
  const agent = await cast.agent();
  const addressHash = hash('sha256', agent.id + PHONE, 'base64url');
  const optOut = { agentId: agent.id, salt: agent.id, addressHash, optedOutAt: server.clock.now() };
  await server.db.insertInto('optOuts').values(optOut).execute();
  await cast.joinTeam(teamLead, teamId, agent);

  for (const person of [agent, teamLead]) expect(await blockOn(person, PHONE)).toBe('opted_out');
});

test('a lead with only an email is reassigned without the spouse who shares it, and opts out of the team', async () => {
  const { teamLead, agent, teamAgent, event, leads, reassign } = await hostedByTeammate();
  const email = 'roys@example.test';
  for (const guestName of ['Eve Roy', 'Sam Roy'])
    await cast.addGuest(teamAgent, event, { guestName, email, emailConsent: true });
  await server.runJobs();
  const eve = (await leads()).find(({ name }) => name === 'Eve Roy');
  expect(eve).toMatchObject({ phone: null, email, emailConsent: true });
  await reassign(eve, agent);
  expect(await folderOf(agent)).toMatchObject([{ name: 'Eve Roy', emailing: { block: null } }]);
  expect(await namesIn(teamAgent)).toEqual(['Gia Guest', 'Sam Roy']);

  await teamLead.call(consentsApi.optOutOfEmail, { email });
  expect(await folderOf(agent)).toMatchObject([{ emailing: { block: 'opted_out' } }]);
});

test('a visit that is left out is no lead and no contact, until it is counted again', async () => {
  const { teamAgent, event, leads } = await hostedByTeammate();
  const [{ id: visitId }] = await leads();
  async function countsWhen(leftOut) {
    await teamAgent.call(visitsApi.leaveOut, { eventId: event.id, visitId, leftOut });
    await server.runJobs();
    return [(await leads()).length, (await namesIn(teamAgent)).length];
  }
  expect([await countsWhen(true), await countsWhen(false)]).toEqual([
    [0, 0],
    [1, 1],
  ]);
});
