import { links } from '@open-house/contract/core/links';
import { dayOf } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { consenting } from '../server/src/features/contacts/folder.test-data';
import { plainPicture } from '../server/src/features/photos/pictures.test-data';
import {
  choose,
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
import { download, pickFiles } from './support/steps';

const downloadText = async (...control) => (await download(...control)).bytes.toString();

test('an agent texts visitors one by one, and resumes after a restart', async ({ cast, open }) => {
  const { agent, listing, event } = await cast.openHouse({ address: '5 Ash & Oak Court #4' });
  for (const [index, name] of [
    'Ana Ruiz',
    'Bartholomew Featherstonehaugh-Cholmondeley',
    'Cy Young',
  ].entries())
    await cast.addGuest(agent, event, consenting(name, `617-555-015${index}`));
  await cast.addGuest(agent, event, { guestName: 'Una Unticked', phone: '617-555-0159' });
  await cast.addGuest(agent, event);

  const page = await open(agent, '/agent/account', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const today = dayOf(new Date().toISOString(), listing.timeZone);
  await page.clock.setSystemTime(fromWallClock(`${today}T21:00`, listing.timeZone));
  await follow(page, 'Texting');
  await follow(page, '5 Ash & Oak');
  await sees(page, 'Texts should go out between 9 AM and 8 PM.');
  await sees(page, 'Hi First name, thank you for visiting 5 Ash & Oak Court #4 on Event time.');
  await follow(page, 'Choose people');
  await sees(page, 'Signed in anonymously');
  await sees(page, "Didn't agree to texts at sign-in");
  await page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await tap(page, 'Select all');
  await sees(page, '3 chosen');
  await expectAccessible(page);
  await tap(page, 'Done');

  await choose(page, 'Template', 'Price change');
  await sees(page, 'Hi Ana, the price of 5 Ash & Oak Court #4 is now $500,000.');
  await expectAccessible(page);
  await type(page, 'Message', 'Hi {firstName},\nnews about');
  await tap(page, 'Address');
  await tap(page, 'Start texting');
  await tap(page, 'Text Ana');
  await sees(page, 'Person 2 of 3');
  const [link] = await outgoingLinks(page);
  expect(link.split(/[?&]body=/).map(decodeURIComponent)).toEqual([
    'sms:+16175550150',
    'Hi Ana,\nnews about 5 Ash & Oak Court #4',
  ]);
  await tap(page, 'Skip');
  await sees(page, 'Person 3 of 3');
  await expectAccessible(page);

  await page.goto('/texting');
  await sees(page, 'Price change · 1 person left');
  await expectAccessible(page);
  await tap(page, 'Resume');
  await tap(page, 'Copy message');
  await tap(page, 'Next');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Hi Bartholomew,');
  await sees(page, '1 opened · 1 copied · 1 skipped');
  await tap(page, 'Record opt-out for Ana Ruiz');
  await tap(page, 'Stop texts');
  await sees(page, 'Opted out of texts');
  await expectAccessible(page);
  await tap(page, 'Done');
  await sees(page, 'Which home are the texts about?');

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`/texting?eventId=${event.id}&template=invitation`);
  await sees(page, 'Opted out of texts');
  await tap(page, 'Select all');
  await sees(page, '2 chosen');
  await sees(page, links.invitation(event.id));

  await tap(page, 'Clear');
  await type(page, 'Message', 'Come by! {link}');
  await tap(page, 'Save as my template');
  await sees(page, 'Template saved.');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/agent');
});

test('an agent imports, finds, edits and exports contacts, and a visitor files themselves', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const page = await open(agent, '/contacts');
  await sees(page, 'No contacts yet');
  await cast.addGuest(agent, event, consenting('Gus Guest', '617-555-0160'));
  await sees(page, 'Gus Guest');

  await tap(page, 'Import');
  const buffer = Buffer.from(
    'Name,Mobile Phone,Email,Categories\nLinh Nguyễn,617.555.0161,linh@example.test,Past client\nSam Short,555-0162,,',
  );
  await pickFiles(page, 'Choose a file', { name: 'outlook.csv', mimeType: 'text/csv', buffer });
  await sees(page, "Row 3: “555-0162” isn't a whole phone number");
  await expectAccessible(page);
  await tap(page, 'See your contacts');
  await sees(page, 'Sam Short');
  await expectAccessible(page);

  await type(page, 'Search contacts', 'nguyen (617) 555');
  await expect(shown(page, 'Gus Guest')).toHaveCount(0);
  await follow(page, 'Linh Nguyễn');
  await tap(page, 'Edit contact');
  await tap(page, 'Visitor');
  await type(page, 'Notes', 'Wants a porch');
  await expectAccessible(page);
  await tap(page, 'Save contact');
  await tap(page, 'Record consent');
  await tap(page, 'They agreed');
  await sees(page, 'You recorded on');
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(page, 'Add contact');
  await type(page, 'Name', 'Miss Take');
  await tap(page, 'Save contact');
  await tap(page, 'Delete contact');
  await tap(page, 'Delete');
  const csv = await downloadText(page, 'Export');
  expect(csv).toContain(
    'Linh,Nguyễn,(617) 555-0161,linh@example.test,"Past client, Visitor",Wants a porch,Imported,Yes',
  );
  expect(csv).not.toContain('Take');
});

test('an agent shares their eCard, and a stranger saves it and becomes a lead', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent({ displayName: 'Alexandria Papadopoulos-Nguyễn' });
  await cast.event(agent, await cast.listing(agent));
  const page = await open(agent, '/ecard');
  const buffer = await plainPicture().jpeg().toBuffer();
  await pickFiles(page, 'Choose photo', { name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of your eCard' })).toBeVisible();
  await expectAccessible(page);
  expect((await downloadText(page, 'Share eCard')).slice(1, 4)).toBe('PNG');

  const card = await open(null, links.ecard(agent.agentCode));
  await sees(card, '12 Elm Street');
  expect(await downloadText(card, 'Save contact', 'link')).toContain('TEL;TYPE=CELL:+16175550142');
  await expectAccessible(card);
  await tap(card, 'Message', 'link');
  await type(card, 'Your name', 'Lea <i>Lead');
  await type(card, 'Phone', '617-555-0163');
  await card.getByRole('checkbox').check();
  await tap(card, 'Send');
  await expect(shown(card, 'will be in touch')).toBeInViewport();

  await page.goto('/activity');
  await shown(page, 'Lea <i>Lead wrote through your eCard').click();
  await sees(page, 'They ticked on');
});
