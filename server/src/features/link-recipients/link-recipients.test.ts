import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { linkRecipientsApi } from '@open-house/contract/link-recipients/endpoints';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { offerLinksApi } from '@open-house/contract/offer-links/endpoints';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { inviteByLink } from '../closing-links/participant.test-data';
import { acceptOffer } from '../closings/closing.test-data';
import { homeForOffers } from '../offers/offer.test-data';

const { server, cast } = useTestServer();

let home, agent, listing, listingId;
beforeEach(async () => {
  home = await homeForOffers(server, cast);
  ({ agent, listing, listingId } = home);
});

function share(endpoint, recipient, sendTo) {
  server.clock.advance(MINUTE);
  return agent.call(endpoint, { listingId, recipient, sendTo });
}

const inWords = ({ recipients }) => recipients.map(({ name, sendTo }) => `${name} ${sendTo}`);
const known = async (audience, asker = agent) =>
  inWords(await asker.call(linkRecipientsApi.forHome, { listingId, audience }));

test("a couple who got any seller's link are offered once each, and never beside a bidder", async () => {
  await share(reportLinksApi.share, 'Olive Owner', 'olive@example.test');
  await share(showingRulesApi.shareApprovalLink, 'Oscar Owner', '617-555-0101');
  await share(offerComparisonsApi.share, 'olive owner');
  await share(offerLinksApi.share, 'Otto Outside', 'otto@example.test');
  const { id: otherId } = await cast.listing(agent);
  await agent.call(reportLinksApi.share, { listingId: otherId, recipient: 'Nell Nextdoor' });

  expect(await known('sellers')).toEqual([
    'Olive Owner olive@example.test',
    'Oscar Owner +16175550101',
  ]);
  expect(await known('buyers_agents')).toEqual(['Otto Outside otto@example.test']);
});

test('they outlast an expired link and a relisting, and a revoked link forgets its address', async () => {
  await share(offerComparisonsApi.share, 'Olive Owner', 'olive@example.test');
  const { id: linkId } = await share(reportLinksApi.share, 'Olive Owner', 'typo@example.test');
  await agent.call(privateLinksApi.revoke, { linkId });
  for (const status of ['withdrawn', 'active'])
    await agent.call(listingsApi.update, { listingId, status });
  await server.db
    .updateTable('privateLinks')
    .set({ expiresAt: server.clock.now() })
    .where('listingId', '=', listingId)
    .execute();
  expect(await known('sellers')).toEqual(['Olive Owner olive@example.test']);
  expect(await tablesHolding(server, ['typo@example.test'])).toEqual([]);
});

test("one agent's people do not pass to the next, and go with their account", async () => {
  await share(reportLinksApi.share, 'Olive Owner', 'only-here@example.test');
  const heir = await cast.coAgent(agent, listing);
  await agent.call(listingPeopleApi.handOver, { listingId, agentId: heir.id });
  expect(await known('sellers', heir)).toEqual([]);
  expect(await known('sellers')).toHaveLength(1);

  await agent.call(listingPeopleApi.leave, { listingId });
  await expectRefusal(known('sellers'), NOT_ALLOWED);
  await agent.call(accountsApi.deleteAccount);
  expect(await tablesHolding(server, ['only-here@example.test'])).toEqual([]);
});

test('agents who offered or showed are offered, and no buyer, visitor or inspector', async () => {
  const { robin, rival, send, inDays } = home;
  await send(robin);
  await send(agent, { agentName: 'Otto Outside', sendTo: 'otto@example.test' });
  const enter = (days, entry) =>
    agent.call(showingsApi.enter, { listingId, kind: 'showing', slot: inDays(days), ...entry });
  await enter(1, { name: 'Shay Shower', sendTo: 'shay@example.test' });
  await enter(2, { name: 'Bo Buyer', isBuyer: true, hostAttends: true });
  await enter(3, { name: 'Ian Inspector', kind: 'inspection' });
  const client = await cast.buyer({ agentCode: rival.agentCode });
  await cast.checkIn(client, await cast.event(agent, listing), { anonymous: true });

  const outsiders = ['Otto Outside otto@example.test', 'Shay Shower shay@example.test'];
  expect(await known('buyers_agents')).toEqual([
    outsiders[0],
    'Robin Rep +16175550142',
    outsiders[1],
  ]);
  await robin.call(accountsApi.deleteAccount);
  expect(await known('buyers_agents')).toEqual(outsiders);
});

test('someone who may not see the offers learns of no bidder', async () => {
  const { robin, rival, send } = home;
  await Promise.all([send(robin), send(rival)]);
  await robin.call(
    listingPeopleApi.joinAsCoAgent,
    await agent.call(listingPeopleApi.inviteCoAgent, { listingId }),
  );
  expect(await known('buyers_agents')).toHaveLength(2);
  expect(await known('buyers_agents', robin)).toEqual([]);
});

test("a home that is only hosted offers its real agent in the sellers' place", async () => {
  const listedBy = { name: 'Rhea Real', brokerage: 'Elsewhere', phone: '617-555-0177' };
  ({ id: listingId } = await cast.listing(agent, { listedBy }));
  expect(await known('sellers')).toEqual(['Rhea Real +16175550177']);
});

test("an agent's attorney from one closing is offered at the next, until they are removed", async () => {
  const first = await acceptOffer(server, home);
  await inviteByLink(agent, first, 'seller_attorney', 'lee@example.test');
  server.clock.advance(DAY);
  const next = await cast.listing(agent);
  const second = await acceptOffer(server, { agent, listing: next });
  const knownAs = async (role, closingId = second, asker = agent) =>
    inWords(await asker.call(linkRecipientsApi.forClosing, { closingId, role }));

  expect(await knownAs('buyer_attorney')).toEqual(['Lee Linked lee@example.test']);
  expect(await knownAs('lender')).toEqual([]);
  expect(await knownAs('seller_attorney', first)).toEqual([]);
  expect(await knownAs('buyer_attorney', second, await cast.coAgent(agent, next))).toEqual([]);

  const { participants } = await agent.call(closingLinksApi.participants, { closingId: first });
  await agent.call(closingLinksApi.remove, { closingId: first, participantId: participants[0].id });
  expect(await knownAs('buyer_attorney')).toEqual([]);
});
