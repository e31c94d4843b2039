import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { NOT_ALLOWED, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import {
  ALREADY_IN_A_TEAM,
  HAND_OVER_FIRST,
  NOT_A_WORKING_AGENT,
  teamsApi,
} from '@open-house/contract/teams/endpoints';
import { expect, test } from 'vitest';
import { LICENSE } from '../../../test/cast';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

const teamOf = async (person) => (await person.call(accountsApi.me)).team;

async function seatsSeenBy(person, teamId) {
  const { members } = await person.call(teamsApi.roster, { teamId });
  return members.map(({ name, seat }) => `${name}: ${seat}`);
}

test('a code says whose team it is for, works once, and the lead hears of it', async () => {
  const [lead, agent, late] = await Promise.all([
    cast.agent({ displayName: 'Lee Leader' }),
    cast.agent(),
    cast.agent(),
  ]);
  const { id: teamId } = await lead.call(teamsApi.start, { name: ' Harbor Team ' });
  const { code } = await lead.call(teamsApi.invite, { teamId, seat: 'agent' });

  expect(await agent.call(teamsApi.previewInvitation, { code })).toEqual({
    teamName: 'Harbor Team',
    leadName: 'Lee Leader',
    seat: 'agent',
  });
  await agent.call(teamsApi.join, { code: code.toLowerCase() });

  expect(await teamOf(agent)).toEqual({ id: teamId, name: 'Harbor Team', seat: 'agent' });
  expect(await takeNotices(server, lead, 'team_changed')).toMatchObject([
    { title: 'Alex Agent joined as an agent' },
  ]);
  await expectRefusal(late.call(teamsApi.join, { code }), UNKNOWN_INVITATION);
});

test('only the lead sees the unused invitations, and one that is cancelled stops working', async () => {
  const { teamId, teamLead, agent } = await cast.team();
  const { code } = await teamLead.call(teamsApi.invite, { teamId, seat: 'assistant' });
  expect((await agent.call(teamsApi.roster, { teamId })).invitations).toEqual([]);
  const { invitations } = await teamLead.call(teamsApi.roster, { teamId });
  expect(invitations).toMatchObject([{ seat: 'assistant' }]);

  await teamLead.call(teamsApi.cancelInvitation, { teamId, invitationId: invitations[0].id });
  await expectRefusal((await cast.agent()).call(teamsApi.join, { code }), UNKNOWN_INVITATION);
});

test("an agent's seat waits for a verified license, and the code stays good", async () => {
  const { teamId, teamLead } = await cast.team();
  const pending = await cast.agent({ status: 'pending' });
  const { code } = await teamLead.call(teamsApi.invite, { teamId, seat: 'agent' });
  await expectRefusal(pending.call(teamsApi.join, { code }), VERIFICATION_REQUIRED);

  await cast.setAgentStatus(pending, 'verified');
  expect(await pending.call(teamsApi.join, { code })).toMatchObject({ seat: 'agent' });
});

test('nobody is in two teams, even by two requests at once, and a repeated start makes one', async () => {
  const { teamId, teamLead } = await cast.team();
  const agent = await cast.agent();
  const { code } = await teamLead.call(teamsApi.invite, { teamId, seat: 'agent' });
  const both = [agent.call(teamsApi.join, { code }), agent.call(teamsApi.start, { name: 'Mine' })];
  expect(await refusalsAmong(both)).toEqual([ALREADY_IN_A_TEAM.code]);
  expect(await teamLead.call(teamsApi.start, { name: 'Harbor Team' })).toMatchObject({
    id: teamId,
  });
});

test('the lead hands over to a verified agent before leaving', async () => {
  const { teamId, teamLead, teamAgent, assistant } = await cast.team();
  const handTo = ({ id }) => teamLead.call(teamsApi.promote, { teamId, userId: id, seat: 'lead' });
  await expectRefusal(teamLead.call(teamsApi.leave), HAND_OVER_FIRST);
  await expectRefusal(
    teamLead.call(teamsApi.remove, { teamId, userId: teamLead.id }),
    HAND_OVER_FIRST,
  );
  await expectRefusal(handTo(assistant), NOT_A_WORKING_AGENT);

  await handTo(teamAgent);
  await expectRefusal(teamLead.call(teamsApi.invite, { teamId, seat: 'agent' }), NOT_ALLOWED);
  await teamLead.call(teamsApi.leave);

  expect(await teamOf(teamLead)).toBeNull();
  expect(await seatsSeenBy(assistant, teamId)).toEqual([
    'Tam Teammate: lead',
    'Alex Agent: agent',
    'Ash Assistant: assistant',
  ]);
});

test('someone who was removed is told, and can be invited again', async () => {
  const { teamId, teamLead, agent } = await cast.team();
  await teamLead.call(teamsApi.remove, { teamId, userId: agent.id });
  expect(await takeNotices(server, agent, 'team_changed')).toMatchObject([
    { title: 'You are no longer in Harbor Team' },
  ]);
  await expectRefusal(agent.call(teamsApi.roster, { teamId }), NOT_ALLOWED);

  await cast.joinTeam(teamLead, teamId, agent);
  await teamLead.call(teamsApi.rename, { teamId, name: 'Bay Team' });
  expect(await teamOf(agent)).toMatchObject({ name: 'Bay Team', seat: 'agent' });
});

test('an assistant stays on when their license is rejected, and can be made an agent once verified', async () => {
  const { teamId, teamLead, assistant } = await cast.team();
  await assistant.call(agentsApi.saveProfile, LICENSE);
  await cast.setAgentStatus(assistant, 'rejected');
  expect(await teamOf(assistant)).toMatchObject({ seat: 'assistant' });

  await cast.setAgentStatus(assistant, 'verified');
  await teamLead.call(teamsApi.promote, { teamId, userId: assistant.id, seat: 'agent' });
  expect(await teamOf(assistant)).toMatchObject({ seat: 'agent' });
});

test.each([
  ['deletes their account', (lead) => lead.call(accountsApi.deleteAccount)],
  ['is rejected', (lead) => cast.setAgentStatus(lead, 'rejected')],
])('when the lead %s, the longest-serving verified agent leads', async (_, go) => {
  const { teamId, teamLead, agent, teamAgent } = await cast.team();
  await cast.setAgentStatus(agent, 'pending');
  await go(teamLead);

  expect(await seatsSeenBy(agent, teamId)).toEqual([
    'Tam Teammate: lead',
    'Alex Agent: agent',
    'Ash Assistant: assistant',
  ]);
  expect(await takeNotices(server, teamAgent, 'team_changed')).toContainEqual(
    expect.objectContaining({ title: "Tam Teammate is now the team's lead" }),
  );
});

test('a team ends with its last agent: its assistant is told, and its codes stop working', async () => {
  const { teamId, teamLead, agent, teamAgent, assistant } = await cast.team();
  const { code } = await teamLead.call(teamsApi.invite, { teamId, seat: 'agent' });
  await Promise.all([agent.call(teamsApi.leave), teamAgent.call(teamsApi.leave)]);
  await teamLead.call(accountsApi.deleteAccount);

  expect(await teamOf(assistant)).toBeNull();
  expect(await takeNotices(server, assistant, 'team_changed')).toMatchObject([
    { title: 'Harbor Team has ended' },
  ]);
  await expectRefusal(agent.call(teamsApi.join, { code }), UNKNOWN_INVITATION);
});
