import { messagesApi } from '@open-house/contract/messages/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { browserOf } from '../server/src/features/door/browser.test-data';
import { heardBy, say, threadsOf } from '../server/src/features/messages/talk.test-data';
import { plainPicture } from '../server/src/features/photos/pictures.test-data';
import { pdfOf } from '../server/src/files/pdf.test-data';
import { expect, expectAccessible, follow, sees, shown, tap, test, type } from './support/fixtures';
import { download, fillFeedback, typeDoorCode } from './support/steps';

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await tap(page, 'Send');
}

async function attach(page, source, file) {
  await tap(page, 'Attach a photo or PDF');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), follow(page, source)]);
  await chooser.setFiles(file);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a client asks about a home, and their agent answers from the inbox', async ({
  cast,
  open,
}) => {
  const { listing } = await cast.openHouse({ address: '7 Sorrel Street' });
  const agent = await cast.agent({ displayName: 'Rita Moss' });
  const buyer = await cast.buyer({ displayName: 'Ann Lee', agentCode: agent.agentCode });
  const [hers, agents] = [
    await open(buyer, `/listings/${listing.id}`),
    await open(agent, '/agent'),
  ];
  await tap(hers, 'Ask my agent');
  await sees(hers, 'Your agent');
  await write(hers, 'How old is the roof?');

  await tap(agents, 'Messages, 1 unread');
  await follow(agents, 'Ann Lee, 1 unread');
  await sees(agents, '7 Sorrel Street');
  await write(agents, 'I will find out.');
  await sees(hers, 'I will find out.');
  await expectAccessible(hers);
  await expect.poll(() => agent.call(messagesApi.unread)).toEqual({ count: 0 });

  await follow(agents, '7 Sorrel Street');
  await tap(agents, 'Send to client');
  await follow(agents.getByRole('dialog'), 'Ann Lee');
  await tap(agents, 'Send');
  await expect(hers.getByRole('link', { name: '7 Sorrel Street' })).toHaveCount(2);

  await tap(hers, 'Conversation settings');
  await follow(hers, 'Block Rita Moss', 'switch');
  await tap(hers, 'Close');
  await sees(hers, 'You blocked Rita Moss.');
});

test('words and files written with no signal outlast a restart, hold up no check-in, and arrive once', async ({
  cast,
  open,
}) => {
  const { agent: host, event } = await cast.openHouse();
  const agent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  const thread = await buyer.call(messagesApi.openWithAgent);
  const page = await open(buyer, `/threads/${thread.threadId}`);
  // The server gets the words but its reply is lost, so the files wait behind them.
  const sends = '**/api/threads/*/{messages,attachments}';
  await page.route(sends, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await write(page, 'See this crack?');
  await attach(page, 'Choose photos', {
    name: 'crack.png',
    mimeType: 'image/png',
    buffer: await plainPicture().png().toBuffer(),
  });
  await attach(page, 'Choose a PDF', {
    name: 'Quote.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await pdfOf('A quote').arrayBuffer()),
  });
  await expect(shown(page, 'Waiting for a signal')).toHaveCount(2);

  await page.goto('/buyer');
  await typeDoorCode(page, event.checkInCode);
  await tap(page, 'Check in anonymously');
  await expect
    .poll(() => host.call(visitsApi.attendees, { eventId: event.id }))
    .toMatchObject({ total: 1 });

  await page.unrouteAll({ behavior: 'wait' });
  await page.goto(`/threads/${thread.threadId}`);
  const agents = await open(agent, `/threads/${thread.threadId}`);
  await expect(agents.getByRole('link', { name: 'Photo' }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  expect(String((await download(agents, 'Quote.pdf', 'link')).bytes)).toContain('A quote');
  expect(await heardBy(agent, thread)).toEqual(['See this crack?', '', '']);
});

test('a host writes once to a code, and the visitor answers and shares their name', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const buyer = await cast.buyer({ displayName: 'Ann Lee', preapproved: true });
  await cast.checkIn(buyer, event);
  const hosts = await open(agent, `/events/${event.id}/console`);
  await tap(hosts, 'Message');
  await write(hosts, 'Thanks for coming. Any questions?');
  await sees(hosts, 'You can write again once this visitor answers.');

  const hers = await open(buyer, '/buyer/history');
  await tap(hers, 'Ask the host');
  await sees(hers, `You are Buyer #${buyer.anonCode} here`);
  await write(hers, 'Is there parking?');
  await write(hosts, 'For two cars.');
  await tap(hers, 'Share my name');
  await sees(hers, '1 visit under this code');
  await tap(hers, 'Share with Alex Agent');
  await sees(hers, 'You are here by name.');
  await expect(hosts.getByRole('heading', { name: 'Ann Lee' })).toBeVisible();
});

test('a guest with no script asks the host, and reads the answer', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const { url } = await browserOf(server).checkIn(event);
  const page = await open(null, url, { javaScriptEnabled: false });
  await type(page, 'Your message', 'How old is the roof?');
  await tap(page, 'Send message');
  await sees(page, 'Your messages');
  await say(agent, { threadId: (await threadsOf(agent))[0].id }, 'It is from 2019.');
  await follow(page, 'Open the conversation');
  await sees(page, 'It is from 2019.');
});

test('what held a buyer back is ranked and answered, and leads to a second look', async ({
  cast,
  open,
}) => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  const hers = await open(buyer, `/feedback?eventId=${event.id}`);
  await tap(hers, 'Roof and systems', 'checkbox');
  await tap(hers, 'Parking', 'checkbox');
  await fillFeedback(hers);

  const agents = await open(agent, `/listings/${listing.id}/activity`);
  await tap(agents, 'Concerns', 'radio');
  await tap(agents, 'Answer on roof and systems');
  await type(agents, 'Your answer', 'The seller has a roof quote and will credit it.');
  await tap(agents, 'Send the answer');

  await tap(hers, 'Show me');
  await tap(hers, 'Book a second look');
  await expect(hers).toHaveURL(/request-showing/);
  const sellers = await open(seller, '/seller');
  await sees(sellers.getByRole('group', { name: 'What held them back' }), 'will credit it');
});
