import { links } from '@open-house/contract/core/links';
import { doorApi } from '@open-house/contract/door/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { mailPage, signInAtKiosk } from '../door/kiosk.test-data';
import { inboxOf } from '../guest-emails/inbox.test-data';
import { heardBy, say, sendPhotoAndPdf, threadsOf } from '../messages/talk.test-data';

const { server, cast } = useTestServer();

const write = (page, text) =>
  page.submit({ form: 'messages', id: /name="id" value="([^"]+)"/.exec(page.html)[1], text });

const atTheDoor = ({ event }, browser) => browser.checkIn(event);
const atTheKiosk = ({ agent, event }, browser) => signInAtKiosk(agent, event, browser);
const EITHER_WAY = Object.entries({ door: atTheDoor, kiosk: atTheKiosk });

async function guestAsks(signIn = atTheDoor) {
  const home = await cast.openHouse();
  const browser = browserOf(server);
  const page = await signIn(home, browser);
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

test.each(EITHER_WAY)(
  'a %s guest is mailed until they mute, and can block',
  async (way, signIn) => {
    const { agent, browser, page, open, thread } = await guestAsks(signIn);
    const email = `${way}@example.test`;
    await (await browser.open(await mailPage(server, page, email))).submit({ form: 'confirm' });

    await say(agent, thread, 'Mailed');
    await (await open()).submit({ form: 'mute', isMuted: true });
    await say(agent, thread, 'Quietly');
    await (await open()).submit({ form: 'block', personId: agent.id, isBlocked: true });
    await say(agent, thread, 'Unwanted');
    expect((await inboxOf(server, email)).slice(1)).toMatchObject([
      { text: expect.stringMatching(/^Mailed/) },
    ]);
    const { html } = await open();
    expect(html).toMatch(/Quietly.*Unmute.*Unblock/s);
    expect(html).not.toContain('Unwanted');
  },
);

test.each(EITHER_WAY)(
  'a %s guest can report a message and share their name',
  async (way, signIn) => {
    const { agent, open, thread } = await guestAsks(signIn);
    const { id, text } = await say(agent, thread, `Something vile at the ${way}`);
    expect((await (await open(`/${id}/report`)).submit({ reason: 'abuse' })).html).toContain(
      'Thank you',
    );
    const { items } = await (await cast.admin()).call(moderationApi.cases, { status: 'open' });
    expect(items).toContainEqual(expect.objectContaining({ text }));

    expect((await open()).html).toContain('Share my name');
    const preview = await open('/name');
    expect(preview.html).toContain('12 Elm Street');
    expect((await preview.submit({ agentId: agent.id, name: 'Gus Guest' })).status).toBe(400);
    await preview.submit({ agentId: agent.id, name: 'Gus Guest', email: 'gus@example.test' });
    expect(await threadsOf(agent)).toMatchObject([{ title: 'Gus Guest' }]);
  },
);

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

test("a host who takes a kiosk guest's page and mails it on keeps no way to watch it", async () => {
  const { agent, browser: hosts, page: taken, thread } = await guestAsks(atTheKiosk);
  const confirmInHostsBrowser = async (url) => (await hosts.open(url)).submit({ form: 'confirm' });
  const confirmed = await confirmInHostsBrowser(await mailPage(server, taken, 'own@example.test'));
  const spare = await hosts.open(await mailPage(server, taken, 'spare@example.test'));
  const [buyer, guests] = [await cast.buyer(), browserOf(server)];
  const mailed = await guests.open(await mailPage(server, taken, 'gwen@example.test'));
  const { guestToken } = mailed;
  expect((await guests.open(links.guestThread(guestToken))).status).toBe(403);
  await expect(buyer.call(doorApi.claim, { guestToken })).rejects.toMatchObject({ status: 403 });
  expect(await hosts.visitsOfferedTo(buyer)).toHaveLength(1);

  expect((await mailed.submit({ form: 'confirm' })).html).toContain('Your email is confirmed');
  expect((await spare.submit({ form: 'confirm' })).status).toBe(410);
  expect((await (await hosts.open(taken.passUrl)).submit({})).status).toBe(410);
  for (const { url } of [taken, confirmed]) expect((await hosts.open(url)).status).toBe(410);
  expect(await hosts.visitsOfferedTo(buyer)).toEqual([]);
  await say(agent, thread, 'From 2019.');
  expect(await inboxOf(server, 'own@example.test')).toHaveLength(1);
  expect(await inboxOf(server, 'gwen@example.test')).toHaveLength(2);
  const [offered] = await guests.visitsOfferedTo(buyer);
  expect(await buyer.call(doorApi.claim, offered)).toEqual({ isInHistory: true });
});
