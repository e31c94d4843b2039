import { listingsApi } from '@open-house/contract/listings/endpoints';
import {
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';
import { typeHome } from './support/steps';

test('a co-agent joins, is handed the listing and removes an owner, and the other owner can call them', async ({
  cast,
  open,
}) => {
  const { agent, listing, seller, event } = await cast.openHouse();
  await cast.seller(agent, listing, 'Pat Partner');
  await cast.checkIn(await cast.buyer(), event);
  const lead = await open(agent, `/listings/${listing.id}/manage`);
  await tap(lead, 'Invite a seller');
  await tap(lead, 'Close');
  await sees(lead, 'Seller invited');
  await tap(lead, 'Cancel');
  await expect(shown(lead, 'Seller invited')).toHaveCount(0);
  await tap(lead, 'Invite a co-agent');
  const code = await shown(lead, /^[A-Z\d]{8}$/).textContent();

  const coAgent = await open(await cast.agent({ displayName: 'Cam Coagent' }), '/agent/listings');
  await tap(coAgent, 'More ways to add a home');
  await follow(coAgent, 'Join as a co-agent');
  await type(coAgent, 'Invitation code', code);
  await tap(coAgent, 'Join as a co-agent');
  await follow(coAgent, 'Visitors and feedback');
  await sees(coAgent, '1 anonymous visit came before you joined');
  await tap(coAgent, 'Back');

  await tap(lead, 'Options for Cam Coagent');
  await follow(lead, 'Make the lead agent');
  await tap(lead, 'Hand over');
  await tap(lead, 'Leave this listing');
  await tap(lead, 'Leave');
  await sees(lead, 'No listings yet');

  await tap(coAgent, 'Options for Pat Partner');
  await follow(coAgent, 'Remove from this listing');
  await tap(coAgent, 'Remove');
  await expect(shown(coAgent, 'Pat Partner')).toHaveCount(0);

  const sofa = await open(seller, '/seller');
  await tap(sofa, 'Call Cam Coagent');
  await expect.poll(() => outgoingLinks(sofa)).toEqual(['tel:+16175550142']);
  await follow(sofa, 'Sellers and agents');
  await sees(sofa, 'Lead agent');
  await expectAccessible(sofa);
});

test('an agent hosts at a home that is not theirs, and its agent reads the report by link', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const host = await open(agent, '/listings/new');
  await follow(host, 'Not your listing?');
  await type(host, "Agent's name", 'Dana Real');
  await type(host, 'Their brokerage', 'Elsewhere Homes');
  await type(host, 'Their phone', '617 555 0188');
  await typeHome(host, '8 Borrowed Way');
  await tap(host, 'Add this home');
  await sees(host, 'You host here for Dana Real');
  await expect(shown(host, /Offer alert|Disclosures|Invite a seller/)).toHaveCount(0);

  const [listing] = (await agent.call(listingsApi.mine)).items;
  const [event, buyer] = [await cast.event(agent, listing), await cast.buyer()];
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);

  await follow(host, 'Report to its agent');
  await type(host, 'Your note (optional)', 'A steady afternoon.');
  await tap(host, 'Send by link');
  await tap(host, 'Create link');
  const url = await shown(host, /\/shared-reports\//).textContent();
  await tap(host, 'Close');
  await expect(host.getByRole('article', { name: 'Link for Dana Real' })).toBeVisible();

  const dana = await open(null, url);
  await sees(dana, 'A steady afternoon.');
  await sees(dana, 'Lovely light.');
  await expectAccessible(dana);
});
