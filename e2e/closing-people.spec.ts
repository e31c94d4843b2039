import { closingsApi } from '@open-house/contract/closings/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { closingWithBothSides } from '../server/src/features/closings/closing.test-data';
import { pdfOf } from '../server/src/files/pdf.test-data';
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
import { pickFiles, startKiosk, typeDoorCode } from './support/steps';

const today = () => dayOf(new Date().toISOString(), 'America/New_York');
const stepOn = (page, name) => page.getByRole('group', { name, exact: true });

const pdfNamed = async (name) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await pdfOf(name).text()),
});

async function createLink(page, recipient, path) {
  await type(page, 'Who is it for?', recipient);
  await tap(page, 'Create link');
  const url = await shown(page, path).textContent();
  await tap(page, 'Close');
  return url;
}

test('each person in a closing sees their own part, and the lender takes part by link', async ({
  server,
  cast,
  open,
}) => {
  const people = await closingWithBothSides(server, cast);
  const [agent, buyer] = await Promise.all(
    [people.agent, people.buyer].map((person) => open(person, `/closings/${people.closingId}`)),
  );

  await tap(agent, 'Add a step');
  await type(agent, 'Step', 'Order the payoff');
  await type(agent, 'Due date', addDays(today(), 3));
  await type(agent, 'Time (optional)', '14:30');
  await choose(agent, 'Whose it is', 'Seller');
  await tap(agent, 'Only the selling side sees it', 'checkbox');
  await expectAccessible(agent);
  await tap(agent, 'Save step');
  await expect(stepOn(agent, 'Order the payoff')).toContainText('2:30 PM · Seller');
  await tap(agent, 'Add a deposit');
  await type(agent, 'Amount', '25000');
  await type(agent, 'Due date', addDays(today(), 2));
  await tap(agent, 'Save deposit');
  await sees(buyer, 'Deposit · $25,000');
  await tap(agent, 'Deposit', 'checkbox');
  await expect(stepOn(buyer, 'Deposit')).toContainText('Received');
  await expect(shown(buyer, 'payoff')).toHaveCount(0);

  await follow(buyer, 'Home inspection');
  await tap(buyer, 'Done', 'switch');
  await pickFiles(buyer, 'Attach a PDF', await pdfNamed('report.pdf'));
  await sees(buyer.getByRole('dialog'), 'Your side only');
  await expect(stepOn(agent, 'Home inspection')).toContainText('Done');
  await expect(shown(agent, 'report.pdf')).toHaveCount(0);
  await tap(buyer, 'Share with both sides');
  await tap(buyer, 'Share it');
  await sees(agent, 'report.pdf');

  await follow(agent, 'Invite an attorney or lender');
  await tap(agent, 'Lender', 'link');
  const lender = await open(null, await createLink(agent, 'Owen Tran', /\/shared-closing\//));
  await expectAccessible(lender);
  await expect(shown(lender, /payoff|report\.pdf/)).toHaveCount(0);
  await type(lender, 'Buyer applied on', today());
  await type(lender, 'Loan Estimate sent on', today());
  await tap(lender, 'Save the dates');
  await tap(lender, 'Mark done: Mortgage commitment');
  await lender.getByLabel('PDF, up to').setInputFiles(await pdfNamed('commitment.pdf'));
  await tap(lender, 'Attach it');
  await sees(agent, 'commitment.pdf');
  for (const step of ['Loan Estimate to the buyer', 'Mortgage commitment'])
    await expect(stepOn(agent, step)).toContainText('Done');
  await expectAccessible(agent);
});

test('an agent is warned before overwriting loan dates, and asked before relisting @variant', async ({
  server,
  cast,
  open,
}) => {
  const { closingId, act, listing, agent } = await closingWithBothSides(server, cast);
  const page = await open(agent, `/closings/${closingId}`);
  await tap(page, 'Update');
  await type(page, 'Estimate sent on', today());
  const { mortgage } = await act(agent, closingsApi.get);
  await act(agent, closingsApi.saveMortgage, { ...mortgage, appliedOn: today() });
  await tap(page, 'Save');
  await sees(page, "Someone else changed the loan's dates");
  await expect(page.getByLabel('Buyer applied on', { exact: true })).toHaveValue(today());
  await tap(page, 'Save');
  await expect(stepOn(page, 'Loan Estimate to the buyer')).toContainText('Done');

  await page.goto(`/listings/${listing.id}/manage`);
  await follow(page, 'Status');
  await choose(page, 'Status', 'Active');
  await tap(page, 'Make it active');
  await tap(page, 'Yes, end it and relist');
  await expect(page.getByRole('link', { name: 'Status' })).toContainText('Active');
  expect((await act(agent, closingsApi.get)).status).toBe('fell_through');
});

test("a buyer's agent closes a purchase that is listed elsewhere, and it counts in their month", async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  await cast.buyer({ displayName: 'Cal Dunn', agentCode: agent.agentCode });
  const page = await open(agent, '/closings');
  await tap(page, 'Track a purchase listed elsewhere');
  await follow(page, 'Cal Dunn');
  await type(page, 'Street address', '8 Quarry Road');
  await type(page, 'City', 'Concord');
  await type(page, 'ZIP', '03301');
  await type(page, 'Accepted price', '410k');
  await sees(page, 'Usual steps in New Hampshire');
  await tap(page, 'Start the closing');
  await sees(page, 'Invite another buyer');
  await tap(page, 'Finish the closing');
  await tap(page, 'Yes, it has closed');
  await expect(stepOn(page, 'Closing')).toContainText('Done');
  await page.goto('/month');
  await sees(page, '$410,000');
});

test('a packet reaches an outside agent by link, and an anonymous guest on their page', async ({
  cast,
  open,
}) => {
  const house = await cast.openHouse({ state: 'FL', city: 'Tampa' });
  const listingId = house.listing.id;
  const { items } = await house.agent.call(complianceApi.checklist, { listingId });
  for (const { id, title } of items)
    if (/Flood|Radon/.test(title))
      await house.agent.call(complianceApi.attach, { disclosureId: id, file: pdfOf(id) });
  const guest = await open(null, house.event.checkInUrl);
  await choose(guest, 'Are you working with an agent?', 'No');
  await tap(guest, 'Sign in');

  const agent = await open(house.agent, `/listings/${listingId}/disclosures`);
  await follow(agent, 'Special cases');
  await tap(agent, 'Add: Notice of a sinkhole claim');
  await tap(agent, 'Close');
  await expect(agent.getByRole('link', { name: 'Notice of a sinkhole claim' })).toBeVisible();
  await follow(agent, 'Send a packet');
  await tap(agent, 'Send the packet');
  const outsider = await open(null, await createLink(agent, 'Paula Reyes', /\/packet\//));
  await tap(agent, 'Deliver to visitors');
  await tap(agent, 'Deliver');
  await sees(agent, 'Delivered.');

  await expectAccessible(outsider);
  await type(outsider, 'Your name', 'Paula Reyes');
  await tap(outsider, 'Acknowledge receipt');
  await guest.reload();
  await follow(guest, 'Acknowledge as Buyer #', 'button');
  for (const page of [outsider, guest]) await expect(shown(page, 'Acknowledged')).toHaveCount(2);

  await tap(agent, 'Back');
  await follow(agent, 'Radon gas notice');
  await sees(agent, 'Acknowledged by private link');
  await expect(agent.getByRole('article')).toHaveCount(3);
});

test('in Rhode Island, answers about money start held back in the app and at the kiosk', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse({ state: 'RI', city: 'Providence' });
  const phone = await open(await cast.buyer({ preapproved: true, firstTime: true }));
  await typeDoorCode(phone, event.checkInCode);
  await sees(phone, 'answers about money and timing start held back');
  await tap(phone, 'Check in anonymously');
  await expect
    .poll(
      async () =>
        (await agent.call(visitsApi.attendees, { eventId: event.id })).items[0]?.profileSnapshot,
    )
    .toEqual({ firstTime: true });

  const kiosk = await open(agent, `/events/${event.id}/console`);
  await startKiosk(kiosk);
  await tap(kiosk, 'Sign in here');
  await follow(kiosk, 'About your search', 'button');
  await sees(kiosk, 'answers about money and timing start held back');
  await expect(kiosk.getByLabel('Down payment')).toHaveCount(0);
  await tap(kiosk, 'Answer them anyway');
  await expect(kiosk.getByLabel('Down payment')).toBeVisible();
});
