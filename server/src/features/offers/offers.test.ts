import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { calendarApi } from '@open-house/contract/calendar/endpoints';
import {
  INVALID,
  NOT_ALLOWED,
  NOT_FOUND,
  VERIFICATION_REQUIRED,
} from '@open-house/contract/core/errors';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { ASK_ITS_AGENT, listingsApi } from '@open-house/contract/listings/endpoints';
import { describeHistory } from '@open-house/contract/offers/describe';
import { NOT_YOUR_CLIENT } from '@open-house/contract/agents/agent-profile';
import { offersApi } from '@open-house/contract/offers/endpoints';
import {
  ALREADY_PAST,
  HAS_OWN_OFFER,
  OFFER_ENDED,
  OFFER_EXPIRED,
  TAKES_NO_OFFERS,
} from '@open-house/contract/offers/offer';
import { INSPECTION_PROTECTED } from '@open-house/contract/offers/terms';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { homeForOffers } from './offer.test-data';

const { server, cast } = useTestServer();

let agent, seller, robin, rival, listing, listingId, send, list, statuses, inDays;
beforeEach(async () => {
  ({ agent, seller, robin, rival, listing, listingId, send, list, statuses, inDays } =
    await homeForOffers(server, cast));
});

const newsFor = async (person) =>
  (await takeNotices(server, person, 'offer_news')).map(({ title }) => title).sort();
const revise = (person, offer, terms) =>
  person.call(offersApi.revise, { ...offer, buyerName: 'Omar Haddad', price: '500000', ...terms });

describe('taking offers', () => {
  test('offers that arrive together each get a letter, and the seller hears of every one', async () => {
    await Promise.all([send(robin), send(rival), send(agent)]);
    expect((await list()).map(({ letter, netToSeller }) => [letter, netToSeller])).toEqual([
      ['A', '497720'],
      ['B', '497720'],
      ['C', '497720'],
    ]);
    expect(await newsFor(seller)).toEqual(
      ['A', 'B', 'C'].map((letter) => `Offer ${letter} was received`),
    );
  });

  test('a revision keeps the old terms and must be presented again, and a retry adds nothing', async () => {
    const offer = await send(robin, { credits: '5,000' });
    await agent.call(offersApi.answer, { ...offer, status: 'presented' });
    expect(await newsFor(robin)).toEqual(['Your offer was presented to the seller']);
    await revise(robin, offer, { price: '510k' });
    await revise(robin, offer, { price: '$510,000' });
    const [revised] = await list();
    expect(revised).toMatchObject({ price: '510000', status: 'received', version: 2 });
    expect(describeHistory(revised).map(({ title, lines }) => [title, ...lines])).toEqual([
      ['Revised', 'Price: $510,000 (was $500,000)', 'Credits asked: none (was $5,000)'],
      ['Presented to the seller'],
      ['Received'],
    ]);
  });

  test.each([
    ['escalationCap', { escalationStep: '1000' }],
    ['escalationCap', { escalationStep: '1000', escalationCap: '500000' }],
    ['firstDeposit', { firstDeposit: '500001' }],
    ['credits', { credits: '600,000' }],
    ['buyerAgentPay', { buyerAgentPay: '25' }],
    ['financing', { financing: 'cash', loanAmount: '100000' }],
    ['appraisalBy', { appraisalBy: '2037-03-20', waivesAppraisal: true }],
    ['inspectionBy', { inspectionBy: '2037-05-01', closingOn: '2037-04-15' }],
  ])('terms that cannot be right are refused at %s', async (field, terms) => {
    await expect(send(robin, terms)).rejects.toMatchObject({
      code: INVALID.code,
      fields: { [field]: expect.any(String) },
    });
  });

  test('an inspection can be waived in Maine, and never in Massachusetts', async () => {
    await expectRefusal(send(agent, { waivesInspection: true }), INSPECTION_PROTECTED);
    await expectRefusal(
      revise(robin, await send(robin), { waivesInspection: true }),
      INSPECTION_PROTECTED,
    );
    const { id } = await cast.listing(agent, { state: 'ME' });
    const waived = await send(robin, { listingId: id, waivesInspection: true });
    expect(await robin.call(offersApi.get, waived)).toMatchObject({ waivesInspection: true });
  });

  test('a home that is only hosted, or is a draft, takes none', async () => {
    const listedBy = { name: 'Rae Real', brokerage: 'Elsewhere', phone: '6175550100' };
    const hosted = await cast.listing(agent, { listedBy });
    for (const sender of [robin, agent])
      await expectRefusal(send(sender, { listingId: hosted.id }), ASK_ITS_AGENT);
    const draft = await cast.listing(agent, { status: 'draft' });
    await expectRefusal(send(agent, { listingId: draft.id }), TAKES_NO_OFFERS);
  });

  test("it counts as meeting the selling side by name, and only for the sender's own client", async () => {
    const priya = await cast.buyer({ agentCode: robin.agentCode });
    const hasMet = async () => (await priya.call(visitsApi.meetings, { listingId })).metHostByName;
    await expectRefusal(send(rival, { buyerId: priya.id }), NOT_YOUR_CLIENT);
    expect(await hasMet()).toBe(false);
    await send(robin, { buyerId: priya.id });
    expect(await hasMet()).toBe(true);
    expect(JSON.stringify(await list(agent))).not.toContain(priya.id);
  });
});

describe('what a sender learns', () => {
  test('nothing that happens to another offer changes their view, notifies them or hints', async () => {
    const own = await send(robin, { escalationStep: '1000', escalationCap: '600000' });
    const view = () => robin.call(offersApi.mine, {});
    const before = await view();
    const live = await openLive(server, robin);
    const other = await send(rival, { price: '550000' });
    await agent.call(offersApi.counter, { ...other, price: '560000' });
    await agent.call(offersApi.overwrite, { ...own, payoff: '123456' });
    const { id: offerFileId } = await agent.call(offersApi.attach, {
      ...own,
      file: pdfOf('A rival', 'rival.pdf'),
    });

    expect(await view()).toEqual(before);
    expect(JSON.stringify(before)).not.toMatch(/letter|place|netToSeller|lines|reaches/);
    expect(await newsFor(robin)).toEqual([]);
    await expectRefusal(robin.call(offersApi.download, { ...own, offerFileId }), NOT_FOUND);
    await expectRefusal(robin.call(offersApi.get, other), NOT_ALLOWED);
    expect(live.messages.filter(({ topic }) => topic === 'offers')).toEqual([]);
    live.close();
    expect((await seller.call(offersApi.download, { ...own, offerFileId })).name).toBe('rival.pdf');
  });

  test('one who then joins the listing is kept from the others until their own has ended', async () => {
    const own = await send(robin);
    await robin.call(
      listingPeopleApi.joinAsCoAgent,
      await agent.call(listingPeopleApi.inviteCoAgent, { listingId }),
    );
    const other = await send(rival, { expiresAt: inDays(1) });
    await expectRefusal(list(robin), HAS_OWN_OFFER);
    await expectRefusal(robin.call(offersApi.get, other), HAS_OWN_OFFER);
    await expectRefusal(robin.call(offersApi.accept, { ...own, version: 1 }), HAS_OWN_OFFER);
    expect(await newsFor(robin)).toEqual([]);
    expect((await robin.call(calendarApi.entries, {})).entries).toEqual([]);
    expect((await list()).map(({ isInHouse }) => isInHouse)).toEqual([true, false]);

    await robin.call(offersApi.withdraw, own);
    expect(await list(robin)).toHaveLength(2);
  });

  test("a teammate sees only their own, and the seller is told that it is the team's", async () => {
    const team = await cast.team();
    const { id } = await cast.listing(team.agent);
    await send(team.teamAgent, { listingId: id });
    await send(team.agent, { listingId: id, isOwnBuyer: true });
    await expectRefusal(team.teamAgent.call(offersApi.list, { listingId: id }), NOT_ALLOWED);
    await expectRefusal(
      team.assistant.call(offersApi.list, { listingId: id }),
      VERIFICATION_REQUIRED,
    );
    const { items } = await team.agent.call(offersApi.list, { listingId: id });
    expect(items.map(({ isInHouse }) => isInHouse)).toEqual([true, true]);
  });
});

describe('bargaining', () => {
  test('a counter reaches its sender alone, and best and final only those who are asked', async () => {
    const [first, second] = [await send(robin, { credits: '$5,000' }), await send(rival)];
    await agent.call(offersApi.counter, { ...first, price: '520000', dueAt: inDays(1) });
    expect((await robin.call(offersApi.get, first)).counter).toMatchObject({
      price: '520000',
      credits: '$5,000',
    });
    const request = { listingId, offerIds: [second.offerId], dueAt: inDays(2) };
    await agent.call(offersApi.askBestAndFinal, request);
    await agent.call(offersApi.askBestAndFinal, request);
    expect([await newsFor(robin), await newsFor(rival)]).toEqual([
      ['Your offer was countered'],
      ['Your offer has a request for best and final'],
    ]);

    await revise(rival, second);
    expect(await statuses()).toEqual(['countered', 'received']);
  });

  test('an escalation answers only open offers, and stops at its cap', async () => {
    await send(robin, { escalationStep: '2500', escalationCap: '530000' });
    const reach = async () => (await list())[0].escalation;
    expect(await reach()).toMatchObject({ reaches: '500000', netAtCap: '527583.20' });
    await send(rival, { price: '510000', expiresAt: inDays(1) });
    expect(await reach()).toMatchObject({ reaches: '512500', netIfReached: '510163' });
    const highest = await send(agent, { price: '529000' });
    expect((await reach()).reaches).toBe('530000');
    await agent.call(offersApi.withdraw, highest);
    server.clock.set(inDays(1));
    expect((await reach()).reaches).toBe('500000');
  });
});

describe('an offer stays in front of the seller', () => {
  test('when it expires, which the calendars foretell and a revision undoes', async () => {
    await expectRefusal(send(robin, { expiresAt: inDays(-1) }), ALREADY_PAST);
    const offer = await send(robin, { expiresAt: inDays(1) });
    const titlesFor = async (person) =>
      (await person.call(calendarApi.entries, {})).entries.map(({ title }) => title);
    expect(await Promise.all([seller, robin, rival].map(titlesFor))).toEqual([
      ['Offer A expires at 1 PM'],
      ['Your offer expires at 1 PM'],
      [],
    ]);
    server.clock.set(inDays(2));
    expect(await statuses()).toEqual(['expired']);
    await expectRefusal(agent.call(offersApi.accept, { ...offer, version: 1 }), OFFER_EXPIRED);
    await revise(robin, offer, { expiresAt: inDays(3) });
    expect(await statuses()).toEqual(['received']);
  });

  test('when the listing agent withdraws it, which the seller and its sender are told', async () => {
    const offer = await send(robin);
    await agent.call(offersApi.withdraw, offer);
    expect(await newsFor(seller)).toContain('Offer A was withdrawn');
    expect(await newsFor(robin)).toEqual(['Your offer was withdrawn']);
    expect(describeHistory((await list())[0])[0].when).toContain('entered by the listing agent');
    await expectRefusal(agent.call(offersApi.counter, { ...offer, price: '1' }), OFFER_ENDED);
  });

  test('when its sender is rejected or deleted', async () => {
    const offer = await send(robin);
    await rival.call(offersApi.attach, { ...(await send(rival)), file: pdfOf('Signed') });
    await cast.setAgentStatus(robin, 'rejected');
    await rival.call(accountsApi.deleteAccount);
    await expectRefusal(robin.call(offersApi.withdraw, offer), VERIFICATION_REQUIRED);
    const offers = await list();
    expect(offers).toMatchObject(
      Array(2).fill({ status: 'received', hasLostSender: true, agentContact: null }),
    );
    expect(await newsFor(agent)).toContain('Offer B has lost its agent');
    const file = await seller.call(offersApi.download, {
      offerId: offers[1].id,
      offerFileId: offers[1].files[0].id,
    });
    expect(file.name).toBe('form.pdf');
  });

  test('when the listing is handed over, and then withdrawn and listed again', async () => {
    const offer = await send(robin);
    const next = await cast.coAgent(agent, listing);
    await agent.call(listingPeopleApi.handOver, { listingId, agentId: next.id });
    await agent.call(listingPeopleApi.leave, { listingId });
    await expectRefusal(list(agent), NOT_ALLOWED);

    await next.call(listingsApi.update, { listingId, status: 'withdrawn' });
    expect(await newsFor(robin)).toEqual([
      'Your offer has ended, since the home is off the market',
    ]);
    await expectRefusal(revise(robin, offer), TAKES_NO_OFFERS);
    await next.call(listingsApi.update, { listingId, status: 'active' });
    expect(await statuses()).toEqual(['off_market']);
    await revise(robin, offer);
    expect(await list(next)).toMatchObject([{ letter: 'A', status: 'received' }]);
  });
});
