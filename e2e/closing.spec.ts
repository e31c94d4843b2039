import { addBusinessDays } from '@open-house/contract/closings/business-days';
import { usualClosingDay } from '@open-house/contract/closings/usual-steps';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { addDays, dayInWords } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { acceptOffer } from '../server/src/features/closings/closing.test-data';
import { pdfOf } from '../server/src/features/compliance/paperwork.test-data';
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
import { download, pickFiles } from './support/steps';

const stepOn = (page, name) => page.getByRole('group', { name, exact: true });

const attach = (page, label, content) =>
  pickFiles(page, label, {
    name: 'lead.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  });

test('a closing goes from accepted offer to closed, as agent, buyer and seller see it', async ({
  cast,
  open,
}) => {
  const house = await cast.openHouse();
  const { id: listingId, timeZone } = house.listing;
  const today = dayOf(new Date().toISOString(), timeZone);
  const [agent, seller] = await Promise.all(
    [house.agent, house.seller].map((person) => open(person, `/listings/${listingId}/closing`)),
  );
  await sees(seller, 'No accepted offer yet');

  await type(agent, 'Acceptance date', addDays(today, -9));
  await expect(agent.getByLabel('Closing date')).toHaveValue(
    usualClosingDay('MA', addDays(today, -9)),
  );
  await type(agent, 'Closing date', addDays(today, 30));
  await tap(agent, 'Offer accepted');
  await expect(stepOn(seller, 'Home inspection')).toContainText('Overdue');

  await follow(agent, 'Invite the buyer');
  const code = await shown(agent, /^[A-Z\d]{8}$/).textContent();
  await tap(agent, 'Close');
  const buyer = await open(
    await cast.buyer({ displayName: 'Priya Shah' }),
    `/closings?code=${code}`,
  );
  await tap(buyer, 'Join by name');
  await sees(seller, 'Buyer: Priya Shah');
  for (const page of [buyer, seller]) {
    await page.goto('/');
    await follow(page, 'Closing in 30 days');
  }

  await tap(agent, 'Home inspection', 'checkbox');
  await tap(agent, 'Add a step');
  await type(agent, 'Step', 'Appraisal');
  await type(agent, 'Due date', addDays(today, 2));
  await tap(agent, 'Save step');
  await expect(stepOn(buyer, 'Home inspection')).toContainText('Done');
  await expect(stepOn(buyer, 'Appraisal')).toContainText('Due in 2 days');
  await expect(stepOn(buyer, 'Appraisal').getByRole('checkbox')).toHaveCount(0);

  await stepOn(agent, 'Closing').getByRole('button').click();
  await type(agent, 'Step', 'Settlement');
  await follow(agent.getByRole('dialog'), 'Move the closing date');
  await type(agent, 'Closing date', addDays(today, 1));
  await sees(agent, `From ${dayInWords(addDays(today, 29))} to ${dayInWords(today)}`);
  await sees(agent, 'which is after this closing date');
  await expectAccessible(agent);
  await tap(agent, 'Save the dates');
  await expect(stepOn(seller, 'Final walk-through')).toContainText('Due today');

  await tap(agent, 'Update');
  await type(agent, 'Estimate sent on', addDays(today, -8));
  await tap(agent, 'Save');
  await tap(agent, 'Closing Disclosure to the buyer', 'checkbox');
  await tap(agent, 'Save');
  await sees(agent, 'Choose one.');
  await choose(agent, 'Disclosure sent by', 'Mail');
  await tap(agent, 'Save');
  const firstThatWorks = dayInWords(addBusinessDays(today, 6));
  await sees(buyer, `The first date that works is ${firstThatWorks}.`);
  await tap(agent, `Move to ${firstThatWorks}`);
  await tap(agent, 'Save the dates');
  await expect(stepOn(buyer, 'Settlement')).toContainText(firstThatWorks);
  await expect(shown(buyer, 'Closing is at risk')).toHaveCount(0);
  expect((await download(buyer, 'Add the dates to your calendar', 'link')).name).toBe(
    'Closing on 12 Elm Street.ics',
  );

  const { items } = await house.agent.call(complianceApi.checklist, { listingId });
  for (const { id } of items.filter(({ duty }) => duty === 'sign').slice(0, 2))
    await house.agent.call(complianceApi.attach, { disclosureId: id, file: pdfOf(id) });
  await follow(agent, 'Disclosures');
  await tap(agent, 'Deliver 2 PDFs to the buyer');
  await tap(agent, 'Deliver');
  await sees(buyer, '2 documents to acknowledge');
  await tap(buyer, 'Read now');
  for (const onward of ['Next document', 'Done']) {
    await tap(buyer, 'Read the PDF');
    await tap(buyer, 'Acknowledge as Priya Shah');
    await tap(buyer, onward);
  }
  await tap(agent, 'Back');
  await sees(seller, `${items.length - 4} of ${items.length} outstanding`);

  await tap(agent, 'Finish the closing');
  await tap(agent, 'Yes, it has closed');
  for (const page of [agent, buyer, seller])
    await expect(stepOn(page, 'Settlement')).toContainText('Done');
  expect((await house.agent.call(listingDetailsApi.get, { listingId })).status).toBe('closed');
});

test('the checklist asks for a fact, and an anonymous visitor acknowledges a PDF by code', async ({
  server,
  cast,
  open,
}) => {
  const house = await cast.openHouse();
  const visitor = await cast.buyer({ displayName: 'Priya Shah' });
  const signature = `Buyer #${visitor.anonCode}`;
  await cast.checkIn(visitor, house.event);
  const [agent, buyer] = await Promise.all([
    open(house.agent, `/listings/${house.listing.id}/disclosures`),
    open(visitor, '/closings'),
  ]);

  await sees(agent, 'No lawyer has reviewed this list');
  await type(agent, 'Year built', '1925');
  await choose(agent, 'Does it have a septic system or cesspool?', 'No');
  await expectAccessible(agent);
  await tap(agent, 'Update the checklist');
  await sees(agent, '10 of 10 outstanding');

  await follow(agent, 'Lead-based paint disclosure');
  await attach(agent, 'Attach a PDF', 'a letter');
  await sees(agent, "That file isn't a PDF.");
  await attach(agent, 'Attach a PDF', await pdfOf('a form').text());
  await sees(agent, 'Version 1');
  await tap(agent, 'Deliver');
  await follow(agent, 'To visitors');

  await sees(buyer, 'To acknowledge');
  await follow(buyer, 'Lead-based paint disclosure');
  expect((await download(buyer, 'Read the PDF')).name).toBe('lead.pdf');
  await tap(buyer, `Acknowledge as ${signature}`);
  await sees(buyer, `Acknowledged as ${signature}`);
  async function lookAgain() {
    await tap(agent, 'Back');
    await follow(agent, 'Lead-based paint disclosure');
  }
  await lookAgain();
  await sees(agent, 'Version 1');
  await expect(shown(agent, signature)).toHaveCount(0);
  // The server's clock is the real one, so the end of the day is brought forward.
  await server.db
    .updateTable('disclosureRecords')
    .set({ filedAt: server.clock.now() })
    .where('person', '=', signature)
    .execute();
  await lookAgain();
  await expect(agent.getByRole('article', { name: signature })).toContainText('Version 1');
  await expect(agent.locator('body')).not.toContainText('Priya');

  await tap(agent, 'Record a signature');
  await choose(agent, 'What happened', 'Declined to sign');
  await type(agent, 'Name', 'Gus Guest');
  await tap(agent, 'Add to the record');
  await expect(agent.getByRole('article', { name: 'Gus Guest' })).toContainText('Declined to sign');
  await tap(agent, 'Back');

  await tap(agent, 'Add an item');
  await type(agent, 'Title', 'Solar lease');
  await choose(agent, 'When it is due', 'Before closing');
  await tap(agent, 'Add to the checklist');
  await tap(agent, 'Not applicable', 'switch');
  await tap(agent, 'Back');
  await expect(agent.getByRole('link', { name: 'Solar lease' })).toContainText('Not applicable');
  await sees(agent, '9 of 10 outstanding');
  await choose(agent, 'Show', 'Outstanding');
  await expect(shown(agent, 'Solar lease')).toHaveCount(0);
  expect((await download(agent, 'Export PDF')).name).toBe(
    'Disclosure record for 12 Elm Street.pdf',
  );
});

test("a mistake in the loan's dates does not hold up a cash sale, which hides them @variant", async ({
  cast,
  open,
  server,
}) => {
  const sale = await cast.openHouse();
  const closingId = await acceptOffer(server, sale);
  const desk = await open(sale.agent, `/closings/${closingId}/mortgage`);
  await type(desk, 'Buyer applied on', addDays(dayOf(server.clock.now()), 9));
  await tap(desk, 'Save');
  await sees(desk, "That day hasn't come yet.");
  await choose(desk, 'The buyer pays with', 'Cash');
  await expect(desk.getByRole('alert')).toHaveCount(0);
  await tap(desk, 'Save');
  await expect(desk).not.toHaveURL(/mortgage/);
});
