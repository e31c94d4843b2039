import { links } from '@open-house/contract/core/links';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { consenting } from '../server/src/features/contacts/folder.test-data';
import { agreeingToEmail } from '../server/src/features/follow-ups/follow-ups.test-data';
import { expect, expectAccessible, follow, sees, shown, tap, test, type } from './support/fixtures';
import { pickFiles } from './support/steps';

test('a host ranks, finds, stars and notes people, and hides a comment in sight of the seller', async ({
  cast,
  open,
}) => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const keen = await cast.buyer({ displayName: 'Kim Keen', preapproved: true });
  await cast.checkIn(keen, event, consenting(undefined, '617-555-0120'));
  await cast.feedback(keen, event, {
    interest: 'strong',
    comment: 'Love it, but the owners are slobs.',
  });
  for (const guest of [
    { guestName: 'Ned Door', kind: 'neighbor', hasHomeToSell: true },
    { represented: true, answers: { preapproved: true } },
    { guestName: 'The Okafors', partySize: 4 },
  ])
    await cast.addGuest(agent, event, guest);
  const host = await open(agent, `/events/${event.id}/console`);
  const people = host.getByRole('article').filter({ visible: true });
  await expect(people.nth(3)).toBeInViewport();
  await expectAccessible(host);

  await tap(host, 'Best first', 'checkbox');
  const kim = host.getByRole('article', { name: 'Kim Keen' });
  await expect(kim).toContainText('HotStrong interest · Preapproved');
  await expect(kim).toBeInViewport();
  await tap(host, 'Figures');
  await sees(host, '1 neighbor');
  await tap(host, 'Star Ned Door');
  await tap(host, 'Starred', 'checkbox');
  await expect(people).toHaveText([/Ned Door/]);
  await type(host, 'Search attendees', 'kim');
  await sees(host, 'Nobody matches');
  await tap(host, 'Gave feedback', 'checkbox');
  await kim.getByRole('button', { expanded: false }).click();

  await tap(host, 'Add a note');
  await type(host, 'Private note', 'Asked about the roof');
  await tap(host, 'Save note');
  await expect(kim).toContainText('Asked about the roof');
  await tap(host, 'Add context');
  await type(host, 'Your words', 'She saw the garage mid-move.');
  await tap(host, 'Save context');
  const owner = await open(seller, `/listings/${listing.id}/activity`);
  await expect(owner.getByRole('article').first()).toContainText(/^“Love it.*mid-move/);

  await tap(host, 'Hide comment');
  await tap(host, 'Hide it');
  await sees(owner, 'hid this comment');
  await expect(shown(owner, /slobs|roof/)).toHaveCount(0);

  await host.goto(`/texting?eventId=${event.id}`);
  await sees(host, 'Hi Kim, thank you');
});

test('an agent turns on follow-up, sees a lead reach the CRM, merges it and plans a step', async ({
  cast,
  open,
  server,
}) => {
  const { agent, event } = await cast.openHouse();
  const page = await open(agent, '/agent/account');
  await follow(page, 'Follow-up');
  await follow(page, 'Thank-you email');
  await tap(page, 'Turn on');
  await sees(page, 'asks for a postal address');
  await type(page, 'Your postal address', '1 Wharf Road, Salem, MA');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    /Hi Jordan.*1 Wharf Road/s,
  );
  await expectAccessible(page);
  await tap(page, 'Turn on');

  await follow(page, 'Connect a CRM');
  await follow(page, 'Webhook', 'radio');
  await type(page, 'Webhook address', `${server.url}/api/no-such-hook`);
  await tap(page, 'Connect');
  await sees(page, /^whsec_/);
  await tap(page, 'Done');
  await tap(page, 'Send a test lead');
  await sees(page, 'The webhook answered 404');
  await tap(page, 'Change');
  await follow(page, 'Another CRM', 'radio');
  await type(page, 'Lead email address', 'dropbox@crm.example.test');
  await expectAccessible(page);
  await tap(page, 'Connect');
  await tap(page, 'Send a test lead');
  await sees(page, /^Tested/);
  expect(server.messageSender.sentTo('dropbox@crm.example.test')).toHaveLength(1);

  await page.goto('/contacts/import');
  const buffer = Buffer.from(
    'Name,Phone,Email,Stage\nZo\xEB Hart,781-555-0100 x12,zoe@example.test,Hot',
    'latin1',
  );
  await pickFiles(page, 'Choose a file', { name: 'crm.csv', mimeType: 'text/csv', buffer });
  await sees(page, "isn't UTF-8");
  await follow(page, 'Windows-1252');
  await sees(page, 'Columns that were not imported');
  await cast.addGuest(agent, event, {
    ...agreeingToEmail('Zo Hart', 'zoe@example.test'),
    partySize: 2,
  });
  await tap(page, 'See your contacts');
  await sees(page, '1 possible duplicate');
  await follow(page, '1 possible duplicate');
  await sees(page, 'They have the same email');
  await tap(page, 'Merge');
  await tap(page, 'Merge them');
  await sees(page, 'Nobody is filed twice');
  await tap(page, 'Back');

  await follow(page, 'Zoë Hart');
  for (const words of ['(781) 555-0100 ext. 12', 'Signed in at 12 Elm Street'])
    await sees(page, words);
  await expect(page.getByRole('group', { name: 'Lead to your CRM' })).toContainText('Sent');
  await expect(page.getByRole('group', { name: 'Thank-you email' })).toContainText('Waiting');
  await tap(page, 'Plan a next step');
  await type(page, 'What to do', 'Send the floor plan');
  await tap(page, 'Save step');
  await sees(page, 'Due tomorrow');
  await expectAccessible(page);
  await page.goto('/agent');
  await sees(page, 'Next steps');
  await follow(page, 'Send the floor plan');
  await tap(page, 'Done');
  await sees(page, 'Done: Send the floor plan');
});

test('someone who opted out turns texts back on with a code', async ({ cast, open, server }) => {
  const { agent, event } = await cast.openHouse();
  const phone = '617-555-0121';
  await cast.addGuest(agent, event, consenting('Opal Out', phone));
  await agent.call(textingApi.optOut, { phone });
  const folder = await open(agent, '/contacts');
  await follow(folder, 'Opal Out');
  await tap(folder, 'If they ask to opt in');
  await expect(folder.getByRole('img', { name: 'QR code of your opt-in page' })).toBeVisible();
  await tap(folder, 'Close');

  const page = await open(null, links.ecard(agent.agentCode));
  await follow(page, 'Undo an opt-out');
  await type(page, 'Your mobile number or email', phone);
  await tap(page, 'Send me a code');
  await page.getByRole('checkbox').check();
  await type(page, 'Code', server.codeSender.sent.at(-1).code);
  await expectAccessible(page);
  await tap(page, 'Turn back on');
  await sees(folder, 'Agreed to texts');
});
