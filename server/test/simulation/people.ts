import { DAY, later } from '@open-house/contract/core/time';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { moveIn } from '../../src/features/households/household.test-data';

/** Who is there at the start. One after another, so that their ids come in the same order. */
export async function settleTown(server, cast) {
  const people = [];
  async function add(making) {
    people.push(await making);
    return people.at(-1);
  }
  const agent = (displayName, license) => add(cast.agent({ displayName, ...license }));
  const buyer = (displayName, { agentCode } = {}) => add(cast.buyer({ displayName, agentCode }));

  server.admin = await add(cast.admin());
  // The others share a member ID, so that a claim on the feed's homes can move between them.
  const [solo, cover] = [await agent('Sol Solo', { memberId: 'BB100' }), await agent('Cody Cover')];
  const [teamLead, teamAgent] = [await agent('Lee Leader'), await agent('Tam Teammate')];
  const assistant = await add(cast.signUp('agent', 'Ash Assistant'));
  const { id: teamId } = await teamLead.call(teamsApi.start, { name: 'Harbor Team' });
  await cast.joinTeam(teamLead, teamId, teamAgent);
  await cast.joinTeam(teamLead, teamId, assistant, 'assistant');

  const teams = await cast.listing(teamAgent);
  await add(cast.coAgent(teamAgent, teams));
  await add(cast.seller(teamAgent, teams));
  await add(cast.seller(teamAgent, teams, 'Pat Partner'));
  await cast.event(teamAgent, teams);
  const solos = await cast.listing(solo, { address: '9 Oak Lane', description: 'A shady cape.' });
  await add(cast.seller(solo, solos, 'Olive Oak'));
  await cast.event(solo, solos, { start: later(server.clock.now(), DAY), capacity: 2 });

  await moveIn(await buyer('Hollis Mate'), await buyer('Bea Buyer', cover));
  await buyer('Cleo Client', teamAgent);
  await buyer('Una Alone');
  return people;
}
