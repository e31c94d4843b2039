import { buyersApi } from '@open-house/contract/buyers/endpoints';
import {
  ALREADY_A_BUYER,
  isUnderWay,
  MAX_BUYERS,
  MAX_STEPS,
  NOT_ON_MARKET,
  OWN_CLOSING,
  CLOSING_ENDED,
  CLOSING_UNDER_WAY,
  SET_BY_THE_CLOSING,
  TOO_MANY_BUYERS,
  TOO_MANY_STEPS,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { newMortgage } from '@open-house/contract/closings/mortgage';
import { NOT_YET } from '@open-house/contract/core/days';
import { INVALID, NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { overtake } from '../../../test/overtake';
import { expectRefusal, refusalsAmong, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer, joinAsBuyer } from './closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, closingId;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, listing } = await cast.openHouse());
  closingId = await acceptOffer(server, { agent, listing });
});

const read = (person = agent) => person.call(closingsApi.get, { closingId });
const change = (endpoint, args) => agent.call(endpoint, { closingId, ...args });
const timeline = async () =>
  (await read()).milestones.map(
    ({ due, title, done }) => `${due.slice(5)} ${title}${done ? ' ✓' : ''}`,
  );
const standingOf = (yourRole) => ({
  yourRole,
  mayRun: yourRole === 'agent',
  mayKeep: yourRole === 'agent',
});
const idOf = async (title) => (await read()).milestones.find((step) => step.title === title).id;
const saveMortgage = (facts) =>
  change(closingsApi.saveMortgage, { ...newMortgage(true), ...facts });

test('anyone can ask for the disclosure dates of a closing', async () => {
  const ask = (closing) => cast.stranger.call(closingsApi.dates, { closing });
  expect(await ask('2027-01-04')).toEqual({ receiveBy: '2026-12-30', mailBy: '2026-12-26' });
  await expectRefusal(ask('2027-02-30'), INVALID);
});

test("an accepted offer lays out the state's steps, and the seller sees the same", async () => {
  expect(await timeline()).toEqual([
    '03-08 Home inspection',
    '03-13 Purchase and sale agreement',
    '04-05 Mortgage commitment',
    '04-09 Closing Disclosure to the buyer',
    '04-11 Final walk-through',
    '04-12 Closing',
  ]);
  const sellers = await seller.call(closingsApi.ofListing, { listingId: listing.id });
  expect(sellers.closing).toEqual({ ...(await read()), ...standingOf('seller') });
  expect(sellers.listing.status).toBe('under_offer');
});

test('an offer needs a listing on the market and dates that can be true, and two make one', async () => {
  const next = { agent, listing: await cast.listing(agent) };
  await expectRefusal(
    acceptOffer(server, { agent, listing: await cast.listing(agent, { status: 'draft' }) }),
    NOT_ON_MARKET,
  );
  await expectRefusal(acceptOffer(server, next, { acceptedOn: '2037-03-02' }), NOT_YET);
  for (const closingOn of ['2037-02-28', '2041-01-01', 'soon'])
    await expectRefusal(acceptOffer(server, next, { closingOn }), INVALID);
  expect(await refusalsAmong([acceptOffer(server, next), acceptOffer(server, next)])).toEqual([
    CLOSING_UNDER_WAY.code,
  ]);
});

test('an offer accepted as the home is withdrawn does not bring it back', async () => {
  const home = await cast.listing(agent);
  const accept = () => acceptOffer(server, { agent, listing: home });
  const withdraw = (db) =>
    db.updateTable('listings').set({ status: 'withdrawn' }).where('id', '=', home.id);
  await expectRefusal(overtake(server, accept, withdraw), NOT_ON_MARKET);
});

test('steps are added, edited, ticked and removed, live, and only on their own closing', async () => {
  const live = await openLive(server, seller);
  const milestoneId = await idOf('Home inspection');
  await change(closingsApi.addStep, { title: 'Appraisal', due: '2037-03-20' });
  await change(closingsApi.editStep, { milestoneId, title: 'Radon test', due: '2037-03-09' });
  await change(closingsApi.tickStep, { milestoneId, done: true });
  await change(closingsApi.removeStep, {
    milestoneId: await idOf('Purchase and sale agreement'),
  });
  expect((await timeline()).slice(0, 2)).toEqual(['03-09 Radon test ✓', '03-20 Appraisal']);
  await expect
    .poll(() => live.messages)
    .toContainEqual({ type: 'changed', topic: 'closings', id: expect.any(String) });
  live.close();

  await expectRefusal(
    change(closingsApi.removeStep, { milestoneId: await idOf('Closing') }),
    SET_BY_THE_CLOSING,
  );
  closingId = await acceptOffer(server, { agent, listing: await cast.listing(agent) });
  await expectRefusal(change(closingsApi.removeStep, { milestoneId }), NOT_FOUND);
});

test("the closing and the lender's steps take any name and keep it, but no date or tick", async () => {
  const [closingStep, disclosureStep] = await Promise.all(
    ['Closing', 'Closing Disclosure to the buyer'].map(idOf),
  );
  await change(closingsApi.editStep, { milestoneId: closingStep, title: 'Settlement, 10 AM' });
  await change(closingsApi.editStep, { milestoneId: disclosureStep, title: 'CD from the bank' });
  await saveMortgage({ disclosure: { sentOn: '2037-03-01', method: 'hand' } });
  await change(closingsApi.move, { acceptedOn: '2037-03-01', closingOn: '2037-04-16' });
  expect((await timeline()).slice(3)).toEqual([
    '04-13 CD from the bank ✓',
    '04-15 Final walk-through',
    '04-16 Settlement, 10 AM',
  ]);

  for (const milestoneId of [closingStep, disclosureStep]) {
    for (const timing of [{ due: '2037-04-01' }, { followsClosing: false }])
      await expectRefusal(
        change(closingsApi.editStep, { milestoneId, title: 'Sooner', ...timing }),
        SET_BY_THE_CLOSING,
      );
    await expectRefusal(
      change(closingsApi.tickStep, { milestoneId, done: true }),
      SET_BY_THE_CLOSING,
    );
  }
});

test('a buyer who turns to cash loses the loan steps, and gets them back with a loan', async () => {
  const financed = await timeline();
  await saveMortgage({ financed: false });
  expect(await timeline()).toEqual(financed.filter((line) => !/Mortgage|Disclosure/.test(line)));
  await saveMortgage({ financed: true });
  expect(await timeline()).toEqual(financed);
});

test('closings under way come first, the next to close on top, and then the rest from the latest', async () => {
  for (const day of ['05', '25', '10', '20']) {
    const home = { agent, listing: await cast.listing(agent) };
    const id = await acceptOffer(server, home, { closingOn: `2037-04-${day}` });
    if (day.endsWith('0')) await change(closingsApi.fallThrough, { closingId: id, relist: true });
  }
  const { items } = await agent.call(closingsApi.mine);
  expect(items.map(({ closingOn }) => closingOn.slice(8))).toEqual(['05', '12', '25', '20', '10']);
});

test('a timeline holds a hundred steps', async () => {
  const room = MAX_STEPS - (await timeline()).length;
  const adding = Array.from({ length: room + 1 }, () =>
    change(closingsApi.addStep, { title: 'Call', due: '2037-03-20' }),
  );
  expect(await refusalsAmong(adding)).toEqual([TOO_MANY_STEPS.code]);
});

test('moving the closing moves what depends on it, and tells the others', async () => {
  await change(closingsApi.addStep, { title: 'Wire', due: '2037-04-10', followsClosing: true });
  await change(closingsApi.addStep, { title: 'Movers', due: '2037-04-06', followsClosing: true });
  await change(closingsApi.tickStep, { milestoneId: await idOf('Movers'), done: true });
  server.clock.advance(DAY);
  await change(closingsApi.move, { acceptedOn: '2037-03-01', closingOn: '2037-05-27' });
  expect((await timeline()).slice(2)).toEqual([
    '04-05 Mortgage commitment',
    '04-06 Movers ✓',
    '05-22 Closing Disclosure to the buyer',
    '05-25 Wire',
    '05-26 Final walk-through',
    '05-27 Closing',
  ]);
  expect((await noticesOf(server, seller, 'closing_changed')).at(-1)).toMatchObject({
    title: 'Closing on 12 Elm Street moved to Wed, May 27',
    body: 'It was Sun, Apr 12.',
    route: `/closings/${closingId}`,
  });
  expect(await noticesOf(server, agent, 'closing_changed')).toEqual([]);
  await expectRefusal(
    change(closingsApi.move, { acceptedOn: '2037-03-03', closingOn: '2037-05-27' }),
    NOT_YET,
  );
});

test("the loan's dates keep the lender's steps, and a restart warns the others once", async () => {
  const lenderSteps = async () =>
    (await timeline()).filter((line) => line.includes('to the buyer'));
  await saveMortgage({ appliedOn: '2037-03-01' });
  expect(await lenderSteps()).toEqual([
    '03-04 Loan Estimate to the buyer',
    '04-09 Closing Disclosure to the buyer',
  ]);
  await expect(saveMortgage({ estimateSentOn: '2037-03-02' })).rejects.toMatchObject({
    fields: { estimateSentOn: NOT_YET.message },
  });

  server.clock.advance(40 * DAY);
  const sent = {
    appliedOn: '2037-03-01',
    estimateSentOn: '2037-03-03',
    disclosure: { sentOn: '2037-04-06', method: 'hand' },
  };
  await saveMortgage(sent);
  expect(await lenderSteps()).toEqual([
    '03-04 Loan Estimate to the buyer ✓',
    '04-09 Closing Disclosure to the buyer ✓',
  ]);

  for (let time = 0; time < 2; time += 1)
    await saveMortgage({ ...sent, corrections: [{ reason: 'product' }] });
  expect((await lenderSteps())[1]).toBe('04-09 Closing Disclosure to the buyer');
  expect((await noticesOf(server, seller, 'closing_changed')).slice(1)).toMatchObject([
    {
      title: 'Closing at risk: 12 Elm Street',
      body: expect.stringContaining('first date that works is Tue, Apr 14'),
    },
  ]);

  await saveMortgage({ ...sent, financed: false });
  expect(await lenderSteps()).toEqual([]);
});

test('an invitation works once, for 14 days, and not for the seller', async () => {
  const [buyer, late] = await Promise.all([cast.buyer(), cast.buyer()]);
  const cancelled = await change(closingsApi.inviteBuyer);
  await change(closingsApi.cancelInvites);
  const expired = await change(closingsApi.inviteBuyer);
  await expectRefusal(buyer.call(closingsApi.join, cancelled), UNKNOWN_INVITATION);
  server.clock.advance(14 * DAY);
  await expectRefusal(buyer.call(closingsApi.join, expired), UNKNOWN_INVITATION);

  const { code } = await change(closingsApi.inviteBuyer);
  server.clock.advance(14 * DAY - 1);
  await expectRefusal(seller.call(closingsApi.join, { code }), OWN_CLOSING);
  const joining = [buyer, late].map((person) =>
    person.call(closingsApi.join, { code: code.toLowerCase() }),
  );
  expect(await refusalsAmong(joining)).toEqual([UNKNOWN_INVITATION.code]);
});

test('each buyer joins by their own code, up to the limit, and can be removed alone', async () => {
  const [first, ...others] = await Promise.all(
    Array.from({ length: MAX_BUYERS + 1 }, () => cast.buyer()),
  );
  await joinAsBuyer(first, agent, closingId);
  const codes = await Promise.all(others.map(() => change(closingsApi.inviteBuyer)));
  await expectRefusal(first.call(closingsApi.join, codes[0]), ALREADY_A_BUYER);
  const joining = others.map((buyer, turn) => buyer.call(closingsApi.join, codes[turn]));
  expect(await refusalsAmong(joining)).toEqual([TOO_MANY_BUYERS.code]);
  await expectRefusal(change(closingsApi.inviteBuyer), TOO_MANY_BUYERS);

  await change(closingsApi.removeBuyer, { buyerId: first.id });
  await expectRefusal(read(first), NOT_ALLOWED);
  expect((await read()).buyers).toHaveLength(MAX_BUYERS - 1);
});

test('a used invitation leads its buyer back to the closing, and admits nobody once they have gone', async () => {
  const [buyer, other] = await Promise.all([cast.buyer(), cast.buyer()]);
  const invitation = await change(closingsApi.inviteBuyer);
  for (let time = 0; time < 2; time += 1)
    expect(await buyer.call(closingsApi.join, invitation)).toEqual({ id: closingId });
  expect(await noticesOf(server, agent, 'closing_changed')).toHaveLength(1);

  await change(closingsApi.removeBuyer);
  for (const person of [buyer, other])
    await expectRefusal(person.call(closingsApi.join, invitation), UNKNOWN_INVITATION);
});

test('the buyer follows the closing until removed, and their agent for as long as they are linked', async () => {
  const buyersAgent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: buyersAgent.agentCode });
  await joinAsBuyer(buyer, agent, closingId);
  for (const [yourRole, person] of Object.entries({
    agent,
    seller,
    buyer,
    buyer_agent: buyersAgent,
  }))
    expect((await person.call(closingsApi.mine)).items).toEqual([
      { ...(await read()), ...standingOf(yourRole), buyerName: 'Bea Buyer' },
    ]);

  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  await expectRefusal(read(buyersAgent), NOT_ALLOWED);
  await change(closingsApi.removeBuyer);
  await expectRefusal(read(buyer), NOT_ALLOWED);
});

test("the buyer's timeline hears at once that the home was withdrawn", async () => {
  const buyer = await cast.buyer();
  await joinAsBuyer(buyer, agent, closingId);
  const live = await openLive(server, buyer);
  await agent.call(listingsApi.update, { listingId: listing.id, status: 'withdrawn' });
  await expect
    .poll(() => live.messages)
    .toContainEqual({ type: 'changed', topic: 'closings', id: expect.any(String) });
  live.close();
  expect(isUnderWay(await read(buyer))).toBe(false);
});

test("a buyer's agent hears of the closing only while verified", async () => {
  const rep = await cast.agent();
  await joinAsBuyer(await cast.buyer({ agentCode: rep.agentCode }), agent, closingId);
  await cast.setAgentStatus(rep, 'rejected');
  await change(closingsApi.finish);
  expect(await noticesOf(server, rep, 'closing_changed')).toMatchObject([
    { title: 'Bea Buyer joined the closing' },
  ]);
});

test('the dates export to a calendar as all-day entries', async () => {
  const calendar = Buffer.from(
    (await seller.call(closingsApi.calendar, { closingId })).bytes,
  ).toString();
  expect(
    calendar
      .match(/(?<=DTSTART;VALUE=DATE:2037)\d+/g)
      .sort()
      .join(' '),
  ).toBe('0308 0313 0405 0409 0411 0412');
  expect(calendar).toContain('SUMMARY:Home inspection: 12 Elm Street');
});

test('finishing closes the listing, as of today if that is early, and freezes the timeline', async () => {
  server.clock.advance(40 * DAY);
  await change(closingsApi.finish);
  expect(await read(seller)).toMatchObject({
    status: 'closed',
    closingOn: '2037-04-10',
    listing: { status: 'closed' },
  });
  expect((await timeline()).at(-1)).toBe('04-10 Closing ✓');
  await expectRefusal(change(closingsApi.fallThrough, { relist: true }), CLOSING_ENDED);
});

test.each([
  [true, 'active'],
  [false, 'under_offer'],
])(
  'a closing that falls through with relist %s leaves the listing %s, ready for the next',
  async (relist, status) => {
    const invitation = await change(closingsApi.inviteBuyer);
    await change(closingsApi.fallThrough, { relist });
    expect(await read()).toMatchObject({ status: 'fell_through', listing: { status } });
    await expectRefusal(
      (await cast.buyer()).call(closingsApi.join, invitation),
      UNKNOWN_INVITATION,
    );

    const nextId = await acceptOffer(server, { agent, listing });
    expect((await agent.call(closingsApi.ofListing, { listingId: listing.id })).closing.id).toBe(
      nextId,
    );
  },
);
