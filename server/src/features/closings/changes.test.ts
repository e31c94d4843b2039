import { CLOSING_STILL_OPEN } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { MORTGAGE_CHANGED } from '@open-house/contract/closings/mortgage';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { closingUnderWay, joinAsBuyer } from './closing.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, closingId, read, change, buyer;
beforeEach(async () => {
  ({ agent, seller, listing, closingId, read, change } = await closingUnderWay(server, cast));
  buyer = await cast.buyer();
  await joinAsBuyer(buyer, agent, closingId);
  await Promise.all([seller, buyer].map(newsOf));
});

const newsOf = (person) => takeNotices(server, person, 'closing_changed');
const stepNamed = async (title) => (await read()).milestones.find((step) => step.title === title);

test('a home with an open closing becomes active only once that has ended', async () => {
  const setStatus = (status) => agent.call(listingsApi.update, { listingId: listing.id, status });
  await expectRefusal(setStatus('active'), CLOSING_STILL_OPEN);
  await setStatus('withdrawn');
  await expectRefusal(setStatus('active'), CLOSING_STILL_OPEN);
  await change(closingsApi.fallThrough, { relist: false });
  expect(await setStatus('active')).toMatchObject({ status: 'active' });
});

test('the next buyer gets a clean slate, but not while one of the first remains', async () => {
  const [partner, next] = await Promise.all([cast.buyer(), cast.buyer()]);
  await joinAsBuyer(partner, agent, closingId);
  const { mortgage, milestones } = await read();
  const unused = await change(closingsApi.inviteBuyer);
  await change(closingsApi.saveMortgage, { ...mortgage, appliedOn: '2037-03-01' });
  const { id: milestoneId } = await stepNamed('Mortgage commitment');
  await change(closingsApi.tickStep, { milestoneId, done: true });

  await change(closingsApi.removeBuyer, { buyerId: partner.id });
  expect((await read()).mortgage.appliedOn).toBe('2037-03-01');
  await change(closingsApi.removeBuyer, { buyerId: buyer.id });
  await expectRefusal(partner.call(closingsApi.join, unused), UNKNOWN_INVITATION);
  await joinAsBuyer(next, agent, closingId);
  const seen = await read(next);
  expect(seen.mortgage).toEqual({ ...mortgage, revision: 2 });
  expect(seen.milestones).toEqual(milestones);
});

test('a corrected acceptance moves the deadlines that count from it, and says so', async () => {
  await change(closingsApi.addStep, { title: 'Survey', due: '2037-03-20' });
  const { id: milestoneId } = await stepNamed('Home inspection');
  await change(closingsApi.tickStep, { milestoneId, done: true });
  await change(closingsApi.move, { acceptedOn: '2037-02-26', closingOn: '2037-04-12' });
  expect((await read()).milestones.map(({ due }) => due.slice(5)).join(' ')).toBe(
    '03-08 03-10 03-20 04-02 04-09 04-11 04-12',
  );
  for (const person of [seller, buyer])
    expect(await newsOf(person)).toMatchObject([
      {
        title: 'The acceptance date for 12 Elm Street is now Thu, Feb 26',
        body: 'The deadlines that count from it have moved too.',
      },
    ]);
});

test("the parties hear of a step's new date, and not of a new name", async () => {
  const { id: milestoneId } = await stepNamed('Home inspection');
  await change(closingsApi.editStep, { milestoneId, title: 'Inspection' });
  await change(closingsApi.editStep, { milestoneId, title: 'Inspection', due: '2037-03-10' });
  for (const person of [seller, buyer])
    expect(await newsOf(person)).toMatchObject([
      { title: 'Inspection moved to Tue, Mar 10', body: '12 Elm Street · It was Sun, Mar 8.' },
    ]);
});

test('a closing that moves to a holiday comes with a warning', async () => {
  await change(closingsApi.move, { acceptedOn: '2037-03-01', closingOn: '2037-05-25' });
  expect(await newsOf(buyer)).toMatchObject([
    { body: 'Mon, May 25 is Memorial Day, when banks and registries are shut.' },
  ]);
});

test('the later of two who save the loan is warned, and a retry is not', async () => {
  const { mortgage } = await read();
  const save = (facts) => change(closingsApi.saveMortgage, { ...mortgage, ...facts });
  await save({ appliedOn: '2037-03-01' });
  await save({ appliedOn: '2037-03-01' });
  await expectRefusal(save({ estimateSentOn: '2037-03-01' }), MORTGAGE_CHANGED);
  expect((await read()).mortgage).toEqual({ ...mortgage, appliedOn: '2037-03-01', revision: 1 });
});
