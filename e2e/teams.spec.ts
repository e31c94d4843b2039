import { DAY, later } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { consenting } from '../server/src/features/contacts/folder.test-data';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';
import { signUp } from './support/steps';

test('an agent starts a team, and an assistant signs up, joins and keeps the calendar', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const lead = await open(agent, '/agent/account');
  await follow(lead, 'Settings');
  await follow(lead, 'Start a team');
  await type(lead, 'Team name', 'Harbor Team');
  await tap(lead, 'Start the team');
  const issued = lead.waitForResponse(/\/invites$/);
  await tap(lead, 'Invite an assistant');
  const { code } = await (await issued).json();
  await sees(lead, 'This code is for one assistant');

  const assistant = await open(null);
  await signUp(assistant, 'Agent', 'Ash Assistant');
  await follow(assistant, "I'm an assistant");
  await type(assistant, 'Invitation code', code);
  await sees(assistant, 'You see no visitors, contacts or offers.');
  await expectAccessible(assistant);
  await tap(assistant, 'Join the team');
  await sees(assistant, 'Nothing is scheduled at team listings.');
  await expect(assistant.getByRole('tab', { name: 'Clients' })).toHaveCount(0);

  await lead.goto(`/listings/${listing.id}/manage`);
  await follow(lead, 'Team listing', 'switch');
  await tap(assistant, 'New event');
  await follow(assistant, '12 Elm Street');
  await tap(assistant, 'Publish');
  await sees(assistant, 'Hosted by Alex Agent');
  await expect(assistant.getByRole('button', { name: 'Open console' })).toHaveCount(0);
});

test("an assistant prepares an agent's draft, and sees the requests that wait", async ({
  cast,
  open,
}) => {
  const { agent, assistant } = await cast.team();
  const { id: listingId } = await cast.listing(agent);
  const slots = [later(new Date().toISOString(), DAY)];
  await (await cast.buyer()).call(showingsApi.request, { listingId, slots });
  const page = await open(assistant, '/agent/requests');
  await sees(page, 'Bea Buyer');

  await tap(page, 'Listings', 'tab');
  await tap(page, 'New listing');
  await choose(page, 'Lead agent', 'Tam Teammate');
  await type(page, 'Street address', '4 Draft Row');
  await type(page, 'City', 'Cambridge');
  await type(page, 'ZIP', '02139');
  await type(page, 'Price', '450000');
  await tap(page, 'Save draft');
  await sees(page, 'Publishes it when it is ready');
  await sees(page, 'Tam Teammate');
  await expect(page.getByRole('button', { name: 'Publish listing' })).toHaveCount(0);
});

test("a team's lead picks a host, reassigns their lead, reads the month and removes an agent", async ({
  cast,
  open,
}) => {
  const { teamId, teamLead, agent, teamAgent } = await cast.team();
  const event = await cast.event(agent, await cast.listing(agent), {
    start: new Date().toISOString(),
  });
  const page = await open(teamLead, '/agent');
  await tap(page, 'Calendar');
  await choose(page, 'Whose calendar', 'Team');
  await follow(page, '12 Elm Street');
  await choose(page, 'Host', 'Tam Teammate');
  await sees(page, 'Hosted by Tam Teammate');
  await cast.addGuest(teamAgent, event, consenting('Gia Guest', '617-555-0170'));

  await page.goto('/team');
  await follow(page, 'See and reassign them');
  const gia = page.getByRole('article', { name: 'Gia Guest' });
  await sees(gia, 'Tam Teammate');
  await tap(gia, 'Reassign');
  await shown(page.getByRole('dialog'), 'Alex Agent').click();
  await sees(page, 'Gia Guest is now with Alex Agent.');

  await page.goto('/team');
  await follow(page, 'Month in review');
  await sees(page, '1 open house · 1 visitor');
  await expectAccessible(page);
  await tap(page, 'Previous month');
  await sees(page, 'Closed volume');
  await expect(shown(page, 'By agent')).toHaveCount(0);

  await page.goBack();
  await shown(page, 'Alex Agent').click();
  await shown(page, 'Remove from the team').click();
  await tap(page, 'Remove');
  await expect(shown(page, 'Alex Agent')).toHaveCount(0);
  expect((await teamAgent.call(teamsApi.roster, { teamId })).members).toHaveLength(3);
});
