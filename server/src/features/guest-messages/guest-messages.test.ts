import { links } from '@open-house/contract/core/links';
import { doorApi } from '@open-house/contract/door/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { inboxOf } from '../guest-emails/inbox.test-data';
import {
  heardBy,
  say,
  sayAboutVisit,
  sendPhotoAndPdf,
  threadsOf,
} from '../messages/talk.test-data';

const { server, cast } = useTestServer();

const write = (page, text) =>
  page.submit({ form: 'messages', id: /name="id" value="([^"]+)"/.exec(page.html)[1], text });

async function guestAsks() {
  const home = await cast.openHouse();
  const browser = browserOf(server);
  const page = await browser.checkIn(home.event);
  await write(page, 'How old is the roof?');
  const [{ id: threadId }] = await threadsOf(home.agent);
  const open = (subpath = '') => browser.open(links.guestThread(page.guestToken) + subpath);
  return { ...home, browser, page, open, thread: { threadId } };
}

test('a form sent twice is one message, and with new words another', async () => {
  const { agent, page, thread } = await guestAsks();
  await write(page, 'How old is the roof?');
  await write(page, 'And the boiler?');
  expect((await write(page, 'x'.repeat(4001))).html).toContain('x'.repeat(4001));
  expect(await heardBy(agent, thread)).toEqual(['How old is the roof?', 'And the boiler?']);
});

test("the page shows the host's words as text, and their files", async () => {
  const { agent, browser, page, open, thread } = await guestAsks();
  await sendPhotoAndPdf(agent, thread);
  await say(agent, thread, '<script>2019</script>');
  const { html } = await open();
  expect(html).toContain('&lt;script>2019');
  expect(html).not.toContain('<script');
  expect((await browser.open(page.url)).html).toContain('&lt;script>2019');
  const files = html.match(/\/api\/guest-threads[^"]+/g);
  expect(files).toHaveLength(3);
  const { page: others } = await guestAsks();
  for (const file of files) {
    expect((await browser.open(file)).status).toBe(200);
    expect((await browser.open(file.replace(page.guestToken, others.guestToken))).status).toBe(404);
  }
});

test('a guest is mailed until they mute, and gets nothing once they block', async () => {
  const { agent, browser, page, open, thread } = await guestAsks();
  const email = 'gus@example.test';
  await page.submit({ form: 'mail', email });
  await (await browser.open((await inboxOf(server, email))[0].pageUrl)).submit({ form: 'confirm' });

  await say(agent, thread, 'Mailed');
  await (await open()).submit({ form: 'mute', isMuted: true });
  await say(agent, thread, 'Quietly');
  await (await open()).submit({ form: 'block', personId: agent.id, isBlocked: true });
  await say(agent, thread, 'Unwanted');
  expect((await inboxOf(server, email)).slice(1)).toMatchObject([
    { text: expect.stringMatching(/^Mailed/) },
  ]);
  const { html } = await open();
  expect(html).toContain('Quietly');
  expect(html).not.toContain('Unwanted');
});

test('a guest can report a message and share their name', async () => {
  const { agent, open, thread } = await guestAsks();
  const { id } = await say(agent, thread, 'Something vile');
  expect((await (await open(`/${id}/report`)).submit({ reason: 'abuse' })).html).toContain(
    'Thank you',
  );
  const { items } = await (await cast.admin()).call(moderationApi.cases, { status: 'open' });
  expect(items).toMatchObject([{ text: 'Something vile' }]);

  const preview = await open('/name');
  expect(preview.html).toContain('12 Elm Street');
  expect((await preview.submit({ agentId: agent.id, name: 'Gus Guest' })).status).toBe(400);
  await preview.submit({ agentId: agent.id, name: 'Gus Guest', email: 'gus@example.test' });
  expect(await threadsOf(agent)).toMatchObject([{ title: 'Gus Guest' }]);
});

test('a claimed visit brings its thread to the account, and the host sees no change', async () => {
  const { agent, event, page, open, thread } = await guestAsks();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  const look = () =>
    Promise.all([threadsOf(agent), agent.call(visitsApi.attendees, { eventId: event.id })]);
  const before = await look();
  await buyer.call(doorApi.claim, { guestToken: page.guestToken });
  expect(await look()).toEqual(before);

  await say(agent, thread, 'From 2019.');
  expect(await heardBy(buyer, thread)).toEqual(['How old is the roof?', 'From 2019.']);
  expect(await noticesOf(server, buyer, 'message_received')).toHaveLength(1);
  expect((await open()).status).toBe(404);
});

test("the page of a guest at the host's own device holds no choice that the host could look up", async () => {
  const { agent, event } = await cast.openHouse();
  const visit = { id: crypto.randomUUID() };
  await cast.addGuest(agent, event, visit);
  const browser = browserOf(server);
  const { url } = await agent.call(doorApi.guestPass, { eventId: event.id, visitId: visit.id });
  const { guestToken } = await (await browser.open(url)).submit({});
  const thread = await sayAboutVisit(agent, visit, 'Thanks for coming');

  const page = await browser.open(links.guestThread(guestToken));
  await write(page, 'Thank you');
  expect(await heardBy(agent, thread)).toEqual(['Thanks for coming', 'Thank you']);
  expect((await page.submit({ form: 'block', personId: agent.id, isBlocked: true })).status).toBe(
    403,
  );
  expect((await browser.open(`${page.url}/name`)).status).toBe(403);
});
