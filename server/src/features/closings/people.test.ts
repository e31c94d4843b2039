import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NOT_YOUR_CLIENT } from '@open-house/contract/agents/agent-profile';
import { isUnderWay, OWNER_CANNOT_SEE } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED, NOT_FOUND, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { overtake } from '../../../test/overtake';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { joinAsBuyer, PURCHASE } from './closing.test-data';
import { stepReminders } from './reminders';
import { startClosing } from './start-closing';

const { server, cast } = useTestServer();

let rep, buyer, closingId;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [rep, buyer] = await Promise.all([cast.agent({ displayName: 'Robin Rep' }), cast.buyer()]);
});

const act = (person, endpoint, args) => person.call(endpoint, { closingId, ...args });
const read = (person) => act(person, closingsApi.get);
const newsOf = async (person, type = 'closing_changed') =>
  (await takeNotices(server, person, type)).map(({ title }) => title);

async function stepOf(person, title) {
  const step = (await read(person)).milestones.find((each) => each.title === title);
  return step && { ...step, milestoneId: step.id };
}

describe('from accepted terms', () => {
  let agent, seller, listing;
  beforeEach(async () => {
    ({ agent, seller, listing } = await cast.openHouse({ state: 'FL' }));
    const context = { ...server, now: server.clock.now(), caller: agent };
    ({ id: closingId } = await startClosing(context, listing.id, {
      ...{ acceptedOn: '2037-03-01', closingOn: '2037-04-15', financed: true, price: '525000' },
      ...{ buyerName: 'Beatrice Buyer', buyerIds: [buyer.id], buyersAgentId: rep.id },
      deposits: [
        { amount: '1000', due: '2037-03-09' },
        { amount: '25250.50', due: '2037-03-13' },
      ],
      contingencies: { inspection: null, mortgage: '2037-04-01', appraisal: '2037-03-25' },
    }));
    await Promise.all([seller, buyer, rep].map((person) => newsOf(person)));
  });

  test('it has its price, its parties and the dates of the offer', async () => {
    const { milestones, ...closing } = await read(rep);
    expect(closing).toMatchObject({
      price: '525000',
      buyerName: 'Beatrice Buyer',
      buyers: [{ id: buyer.id }],
      buyersAgent: { name: 'Robin Rep' },
      yourRole: 'buyer_agent',
      mayKeep: false,
    });
    expect(milestones.map(({ due, title, owner }) => `${due.slice(5)} ${title}: ${owner}`)).toEqual(
      [
        '03-06 Loan application: buyer',
        '03-09 Deposit 1 of 2: buyer',
        '03-13 Deposit 2 of 2: buyer',
        '03-25 Appraisal: lender',
        '03-31 Title evidence: seller_attorney',
        '04-01 Loan approval: lender',
        '04-11 Closing Disclosure to the buyer: lender',
        '04-14 Final walk-through: buyer',
        '04-15 Closing: agent',
      ],
    );
  });

  test('each person ticks what is theirs, but nobody their own deposit', async () => {
    const tick = async (person, title) =>
      act(person, closingsApi.tickStep, { ...(await stepOf(person, title)), done: true });
    await tick(buyer, 'Loan application');
    expect(await newsOf(agent)).toEqual(['Done: Loan application']);
    await tick(rep, 'Appraisal');
    await expectRefusal(tick(seller, 'Final walk-through'), NOT_ALLOWED);
    await expectRefusal(tick(rep, 'Title evidence'), NOT_ALLOWED);
    await expectRefusal(tick(buyer, 'Deposit 2 of 2'), NOT_ALLOWED);

    await tick(agent, 'Deposit 2 of 2');
    expect(await stepOf(buyer, 'Deposit 2 of 2')).toMatchObject({
      amount: '25250.50',
      doneOn: '2037-03-01',
    });
    expect(await newsOf(buyer)).toEqual(['Received: Deposit 2 of 2']);
  });

  test('a new owner is told, and a time reaches everyone and their calendars', async () => {
    const appraisal = await stepOf(agent, 'Appraisal');
    await act(agent, closingsApi.editStep, { ...appraisal, owner: 'seller' });
    expect([await newsOf(seller), await newsOf(buyer)]).toEqual([['Yours to do: Appraisal'], []]);
    await act(agent, closingsApi.editStep, { ...(await stepOf(agent, 'Closing')), time: '14:30' });
    expect(await newsOf(buyer)).toEqual([
      expect.stringMatching(/^Closing moved to Wed, Apr 15 · 2:30\sPM$/),
    ]);
    const { bytes } = await act(buyer, closingsApi.calendar);
    expect(Buffer.from(bytes).toString()).toContain('DTSTART:20370415T183000Z');
  });

  test("a side's private step reaches the other side by no road", async () => {
    const due = '2037-03-03';
    const payoff = { title: 'Payoff of $212,000', due, isPrivate: true };
    await expectRefusal(
      act(agent, closingsApi.addStep, { ...payoff, owner: 'lender' }),
      OWNER_CANNOT_SEE,
    );
    await act(agent, closingsApi.addStep, { ...payoff, owner: 'seller' });
    await act(rep, closingsApi.addStep, { title: 'Lock the rate', due, isPrivate: false });
    const [selling, buying] = [
      await stepOf(seller, payoff.title),
      await stepOf(buyer, 'Lock the rate'),
    ];
    await act(agent, closingsApi.editStep, { ...selling, time: '09:00' });
    await act(rep, closingsApi.editStep, { ...buying, time: '09:00' });
    await expectRefusal(act(rep, closingsApi.removeStep, selling), NOT_FOUND);
    await expectRefusal(act(agent, closingsApi.removeStep, buying), NOT_FOUND);
    await expectRefusal(
      act(rep, closingsApi.removeStep, await stepOf(rep, 'Appraisal')),
      NOT_ALLOWED,
    );
    server.clock.advance(DAY);
    await server.runJob(stepReminders);

    for (const [person, own, others] of [
      [agent, 'Payoff', 'Lock the rate'],
      [rep, 'Lock the rate', 'Payoff'],
    ]) {
      const roads = [
        await person.call(closingsApi.mine),
        await person.call(closingsApi.dueSteps),
        Buffer.from((await act(person, closingsApi.calendar)).bytes).toString(),
        [await newsOf(person), await newsOf(person, 'milestone_due')],
      ];
      for (const road of roads) {
        expect(JSON.stringify(road)).toContain(own);
        expect(JSON.stringify(road)).not.toContain(others);
      }
    }
  });

  test('an account that joined by mistake can go, and the offer stands', async () => {
    const before = await read(rep);
    await act(agent, closingsApi.removeBuyer, { buyerId: buyer.id, isSameOffer: true });
    expect(await read(rep)).toEqual({ ...before, buyers: [] });
  });

  test('the next buyer gets nothing of this offer, and its agent goes with its buyer', async () => {
    await act(rep, closingsApi.addStep, { title: 'Lock the rate', due: '2037-03-03' });
    await act(agent, closingsApi.removeBuyer, { buyerId: buyer.id });
    await expectRefusal(read(rep), NOT_ALLOWED);
    const next = await cast.buyer({ displayName: 'Nia Next' });
    await joinAsBuyer(next, agent, closingId);
    expect(JSON.stringify(await read(next))).not.toMatch(/Beatrice|Robin|Lock the|"525000|"25250/);
  });
});

describe('on a home that is not listed here', () => {
  beforeEach(async () => {
    ({ id: closingId } = await rep.call(closingsApi.startPurchase, PURCHASE));
  });

  test('their own client joins with no code and is told, and nobody else can be named', async () => {
    const start = ({ id }) => rep.call(closingsApi.startPurchase, { ...PURCHASE, buyerId: id });
    await expectRefusal(start(buyer), NOT_YOUR_CLIENT);
    const client = await cast.buyer({ agentCode: rep.agentCode });
    ({ id: closingId } = await start(client));
    expect((await read(client)).yourRole).toBe('buyer');
    expect(await takeNotices(server, client, 'closing_changed')).toContainEqual(
      expect.objectContaining({ title: `Offer accepted on ${PURCHASE.address}` }),
    );
  });

  test('a change of address keeps a price that was saved meanwhile', async () => {
    await overtake(
      server,
      () => act(rep, closingsApi.saveTerms, { address: '18 Quarry Road' }),
      (db) => db.updateTable('closings').set({ price: '399000' }).where('id', '=', closingId),
    );
    expect((await read(rep)).price).toBe('399000');
  });

  test("the buyer's agent runs it to the end, and the home shows nowhere else", async () => {
    await joinAsBuyer(buyer, rep, closingId);
    await act(rep, closingsApi.saveTerms, { price: '405k', address: '18 Quarry Road' });
    const closing = await read(buyer);
    expect(closing).toMatchObject({
      price: '405000',
      buyerName: 'Cleo Client',
      listing: { address: '18 Quarry Road' },
    });
    expect(isUnderWay(closing)).toBe(true);
    server.clock.advance(11 * DAY);
    await server.runJob(stepReminders);
    expect(await newsOf(buyer, 'milestone_due')).toEqual(['Due tomorrow: Home inspection']);

    await expectRefusal(act(buyer, closingsApi.finish), NOT_ALLOWED);
    await act(rep, closingsApi.finish);
    expect(await read(buyer)).toMatchObject({ status: 'closed' });
    expect((await rep.call(listingsApi.mine)).items).toEqual([]);
    await expectRefusal(
      rep.call(listingDetailsApi.get, { listingId: closing.listing.id }),
      NOT_FOUND,
    );
  });

  test('its agent outlasts its buyers, but not their own license', async () => {
    await joinAsBuyer(buyer, rep, closingId);
    await act(rep, closingsApi.removeBuyer);
    expect(await read(rep)).toMatchObject({ mayRun: true, buyers: [] });
    await cast.setAgentStatus(rep, 'rejected');
    await expectRefusal(read(rep), VERIFICATION_REQUIRED);
  });

  test('when its agent leaves, a buyer keeps it on hold, and with none it is erased', async () => {
    await joinAsBuyer(buyer, rep, closingId);
    await rep.call(closingsApi.startPurchase, {
      ...PURCHASE,
      address: '1 Lone Lane',
      buyerName: 'Una Unseen',
    });
    await rep.call(accountsApi.deleteAccount);
    expect(isUnderWay(await read(buyer))).toBe(false);
    expect(await tablesHolding(server, ['Lone Lane', 'Una Unseen'])).toEqual([]);
  });
});
