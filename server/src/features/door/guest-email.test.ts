import { randomUUID } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { DAY, HOUR, MINUTE } from '@open-house/contract/core/time';
import { doorApi, GUEST_HAS_LEFT, PAGE_TAKEN } from '@open-house/contract/door/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { feedbackReminder } from '../feedback/reminder';
import { pruneGuestEmails } from '../guest-emails/guest-emails';
import { inboxOf } from '../guest-emails/inbox.test-data';
import { alertFanOut } from '../offer-alerts/fan-out';
import { tellVisitors } from '../visits/tell-visitors';
import { browserOf, withoutMessageId } from './browser.test-data';

const { server, cast } = useTestServer();

const FIRST = 'Your page from the open house';
const ALERT = 'An offer was made on 12 Elm Street';
const REMINDER = 'What did you think of 12 Elm Street?';

let agent, listing, event, email;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing);
  email = `${randomUUID()}@example.test`;
});

const subjects = async () => (await inboxOf(server, email)).map(({ subject }) => subject);
const openMailedPage = async () =>
  browserOf(server).open((await inboxOf(server, email)).at(-1).pageUrl);
const sendAlert = () =>
  agent.call(offerAlertsApi.send, {
    listingId: listing.id,
    message: 'By noon.',
    sellerApproved: true,
  });

async function leave(address = email) {
  return (await browserOf(server).checkIn(event)).submit({ form: 'mail', email: address });
}

async function leaveAndConfirm() {
  const page = await leave();
  await (await openMailedPage()).submit({ form: 'confirm' });
  return page;
}

async function remindLater() {
  server.clock.advance(3 * HOUR);
  await server.runJob(feedbackReminder);
}

describe('an address that is not confirmed', () => {
  test('it gets the one message and nothing after, even when a scanner opens its link', async () => {
    await leave(` ${email.toUpperCase()} `);
    expect((await openMailedPage()).html).toContain('Confirm my email');
    await sendAlert();
    await remindLater();
    expect(await subjects()).toEqual([FIRST]);
  });

  test('its inbox gets five a day under any spelling, and the page never says so', async () => {
    for (let tag = 0; tag < 5; tag += 1) await leave(email.replace('@', `+${tag}@`));
    expect((await leave()).html).toContain('on its way');
    expect(await subjects()).toEqual([]);
    expect(await leave(`x,${email}`)).toMatchObject({ status: 400 });
  });

  test('it is erased after two weeks', async () => {
    await leave();
    await server.runJobs();
    server.clock.advance(15 * DAY);
    await server.runJob(pruneGuestEmails);
    expect(await tablesHolding(server, [email])).toEqual([]);
  });

  test('the page on which it was typed can neither confirm it nor tell that it exists', async () => {
    const browser = browserOf(server);
    const before = await browser.checkIn(event);
    await before.submit({ form: 'mail', email });
    expect(await before.submit({ form: 'confirm' })).toMatchObject({ status: 404 });
    await (await openMailedPage()).submit({ form: 'confirm' });
    expect(withoutMessageId(await browser.open(before.url))).toBe(withoutMessageId(before));
  });
});

describe('a confirmed address', () => {
  test('it gets each alert once however many visits it made, and only one table holds it', async () => {
    await leaveAndConfirm();
    await leaveAndConfirm();
    const { id } = await sendAlert();
    await server.runJob(alertFanOut, { offerAlertId: id });
    expect(await tablesHolding(server, [email])).toEqual(['guest_emails']);
    expect(await subjects()).toEqual([FIRST, FIRST, ALERT]);
  });

  test('it gets one reminder, and none if feedback is in', async () => {
    await leaveAndConfirm();
    await (await leaveAndConfirm()).submit(OPINIONS);
    await remindLater();
    await remindLater();
    expect(await subjects()).toEqual([FIRST, FIRST, REMINDER]);
  });

  test.each([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--',
    ],
  ])('one click in %s erases it, and opening the link does not', async (type, payload) => {
    await leaveAndConfirm();
    const [{ stopUrl, headers }] = await inboxOf(server, email);
    expect(headers['List-Unsubscribe']).toBe(`<${stopUrl}>`);
    await browserOf(server).open(stopUrl);
    expect(await tablesHolding(server, [email])).toEqual(['guest_emails']);

    await sendAlert();
    const reply = await server.app.inject({
      method: 'POST',
      url: stopUrl,
      headers: { 'content-type': type, 'sec-fetch-site': 'cross-site' },
      payload,
    });
    expect(reply.statusCode).toBe(200);
    expect(await subjects()).toEqual([FIRST]);
    expect(await tablesHolding(server, [email])).toEqual([]);
  });

  test('once an account has the visit only the app tells it, and deleting the account erases it', async () => {
    const [{ guestToken }, buyer] = [await leaveAndConfirm(), await cast.buyer()];
    await buyer.call(doorApi.claim, { guestToken });
    await sendAlert();
    expect(await subjects()).toEqual([FIRST]);
    await buyer.call(accountsApi.deleteAccount);
    expect(await tablesHolding(server, [email])).toEqual([]);
  });
});

test('one call tells an account in the app and a guest by email', async () => {
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await leaveAndConfirm();
  const visits = await server.db
    .selectFrom('visits')
    .select('id')
    .where('eventId', '=', event.id)
    .execute();
  const notice = { type: 'offer_alert', title: 'News', body: 'Of a kind.', route: '/', data: {} };
  await tellVisitors(
    { ...server, now: server.clock.now() },
    visits.map(({ id }) => id),
    notice,
  );
  expect(await subjects()).toEqual([FIRST, 'News']);
  expect((await buyer.call(notificationsApi.list)).items).toMatchObject([{ title: 'News' }]);
});

describe('at the kiosk', () => {
  let entry;
  beforeEach(async () => {
    entry = { eventId: event.id, visitId: randomUUID() };
    await cast.addGuest(agent, event, { id: entry.visitId });
  });

  test('the page is mailed, and takes feedback', async () => {
    await agent.call(doorApi.mailGuestPage, { ...entry, email });
    expect((await (await openMailedPage()).submit(OPINIONS)).html).toContain(
      'Your feedback is in.',
    );
  });

  test('a pass is spent by a tap and not by a look, in one browser, and is never renewed', async () => {
    const { url } = await agent.call(doorApi.guestPass, entry);
    const [guest, next] = [browserOf(server), browserOf(server)];
    const [own, tooLate] = [await guest.open(url), await next.open(url)];
    const [one, other] = await Promise.all([own.submit({}), own.submit({})]);
    expect(one.html).toContain("You're checked in");
    expect([other.url, (await guest.open(url)).url]).toEqual([one.url, one.url]);

    expect(await agent.call(doorApi.guestPass, entry)).toEqual({ url });
    expect(await tooLate.submit({})).toMatchObject({ status: 410 });
  });

  test.each([
    ['scanned', async (url) => (await browserOf(server).open(url)).submit({})],
    ['mailed', () => agent.call(doorApi.mailGuestPage, { ...entry, email })],
    ['declined', () => agent.call(doorApi.endGuestPass, entry)],
  ])('once the page is %s, the host has no way left to it', async (_, settle) => {
    const { url } = await agent.call(doorApi.guestPass, entry);
    const hostsTab = await browserOf(server).open(url);
    await settle(url);
    expect(await hostsTab.submit({})).toMatchObject({ status: 410 });
    // A guess at the guest's address is answered like any other.
    for (const address of [agent.email, email])
      await expectRefusal(
        agent.call(doorApi.mailGuestPage, { ...entry, email: address }),
        PAGE_TAKEN,
      );
  });

  test('a pass that is ended before anyone asked for it never works', async () => {
    await agent.call(doorApi.endGuestPass, entry);
    const { url } = await agent.call(doorApi.guestPass, entry);
    expect(await browserOf(server).open(url)).toMatchObject({ status: 410 });
  });

  test('of a scan and an email at the same moment, one gets the page', async () => {
    const tab = await browserOf(server).open((await agent.call(doorApi.guestPass, entry)).url);
    const [scan, mail] = await Promise.allSettled([
      tab.submit({}),
      agent.call(doorApi.mailGuestPage, { ...entry, email }),
    ]);
    expect(scan.value.status).toBe(mail.status === 'fulfilled' ? 410 : 200);
  });

  test('the host gets at no page of a visit made elsewhere, nor of one five minutes old', async () => {
    const { id: visitId } = await cast.checkIn(await cast.buyer(), event);
    await expectRefusal(agent.call(doorApi.guestPass, { ...entry, visitId }), GUEST_HAS_LEFT);
    const { url } = await agent.call(doorApi.guestPass, entry);
    server.clock.advance(5 * MINUTE);
    await expectRefusal(agent.call(doorApi.mailGuestPage, { ...entry, email }), GUEST_HAS_LEFT);
    expect(await browserOf(server).open(url)).toMatchObject({ status: 410 });
  });
});
