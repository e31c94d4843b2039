import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { DAY } from '@open-house/contract/core/time';
import { CLAIMED_BY_ANOTHER, doorApi } from '@open-house/contract/door/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { ALREADY_CHECKED_IN } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { PASSWORD } from '../../../../dev/people';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { ANONYMOUSLY, browserOf, BY_NAME } from './browser.test-data';

const { server, cast } = useTestServer();

let agent, listing, event, browser, buyer;
beforeEach(async () => {
  [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing);
  browser = browserOf(server);
});

const attendees = async () => (await agent.call(visitsApi.attendees, { eventId: event.id })).items;
const doorstepOf = ({ call }) => call(visitsApi.doorstep, { eventId: event.id });
const signIn = ({ email }) => browser.post('/auth/sign-in', { email, password: PASSWORD });
const claim = ({ call }, { guestToken }) => call(doorApi.claim, { guestToken });

describe('the private link', () => {
  test('it takes feedback in any browser, and edits for 7 days', async () => {
    const { url } = await browser.checkIn(event);
    const page = await browserOf(server).open(url);
    const incomplete = await page.submit({ overall: '5', comment: 'Big yard' });
    expect(incomplete.html).toContain('Big yard</textarea>');

    expect((await page.submit(OPINIONS)).html).toContain('Your feedback is in.');
    server.clock.advance(7 * DAY);
    await page.submit({ ...OPINIONS, overall: 2 });
    server.clock.advance(1);
    const tooLate = await page.submit({ ...OPINIONS, comment: 'Second thoughts' });
    expect(tooLate.html).toMatch(/edited for 7 days.*Second thoughts/);
    expect(await attendees()).toMatchObject([{ feedback: { ...OPINIONS, overall: 2 } }]);
    expect((await browser.open(url)).html).not.toContain('Send feedback');
  });

  test('it shows the offer alerts of the 90 days after the visit, and never the QR token', async () => {
    const alert = (message) =>
      agent.call(offerAlertsApi.send, { listingId: listing.id, message, sellerApproved: true });
    await alert('Before they came');
    server.clock.advance(1);
    const { url } = await browser.checkIn(event);
    server.clock.advance(90 * DAY);
    await alert('Offers are due Friday');
    server.clock.advance(1);
    await alert('Too long after');

    const { html } = await browser.open(url);
    expect(html).toContain('Offers are due Friday');
    for (const absent of ['Before they came', 'Too long after', event.qrToken])
      expect(html).not.toContain(absent);
  });

  test('a made-up link finds nothing', async () => {
    expect(await browser.open('/guest/made-up')).toMatchObject({ status: 404 });
  });
});

describe('joining an account', () => {
  test('an account that signs in there is only asked, and the host sees no change when it says yes', async () => {
    await (await browser.checkIn(event)).submit(OPINIONS);
    const before = await attendees();
    await signIn(buyer);
    expect((await doorstepOf(buyer)).visit).toBeNull();
    expect(await browserOf(server).visitsOfferedTo(buyer)).toEqual([]);

    const [offered] = await browser.visitsOfferedTo(buyer);
    expect(await claim(buyer, offered)).toEqual({ isInHistory: true });
    expect(await doorstepOf(buyer)).toMatchObject({
      visit: { id: before[0].id, buyerId: null },
      feedback: OPINIONS,
    });
    await expectRefusal(cast.checkIn(buyer, event), ALREADY_CHECKED_IN);
    expect(await attendees()).toEqual(before);
    expect(await browser.visitsOfferedTo(buyer)).toEqual([]);
  });

  test('a signed-in buyer is offered their account, and takes no visit that the form makes', async () => {
    await signIn(buyer);
    const form = await browser.open(event.checkInUrl);
    expect(form.html).toContain('Check in with my account');
    await form.submit(ANONYMOUSLY);
    expect((await doorstepOf(buyer)).visit).toBeNull();
  });

  test("the home's own seller is given no form", async () => {
    await signIn(await cast.seller(agent, listing));
    const { html } = await browser.open(event.checkInUrl);
    expect(html).toContain('This is your own home');
    expect(html).not.toContain('<form');
  });

  test('one who has checked in through the app is sent back to it', async () => {
    await signIn(buyer);
    await cast.checkIn(buyer, event);
    expect((await browser.open(event.checkInUrl)).url).toMatch(/^\/check-in\?/);
  });

  test('elsewhere the link does it, any number of times for one account and never for a second', async () => {
    const { guestToken } = await browser.checkIn(event);
    await buyer.call(doorApi.claim, { guestToken });
    await buyer.call(doorApi.claim, { guestToken });
    await expectRefusal(
      (await cast.buyer()).call(doorApi.claim, { guestToken }),
      CLAIMED_BY_ANOTHER,
    );
    expect(await attendees()).toMatchObject([{ id: (await doorstepOf(buyer)).visit.id }]);
  });
});

describe('when the account has a visit to that event already', () => {
  test('two anonymous visits become one with the feedback, and the link reveals nothing of it', async () => {
    const form = await browser.open(event.checkInUrl);
    const page = await (await form.submit(ANONYMOUSLY)).submit(OPINIONS);
    const { id } = await cast.checkIn(buyer, event);
    await buyer.call(doorApi.claim, { guestToken: page.guestToken });
    await expectRefusal(claim(await cast.buyer(), page), CLAIMED_BY_ANOTHER);
    await form.submit(ANONYMOUSLY);

    expect(await attendees()).toMatchObject([{ id, feedback: OPINIONS }]);
    expect((await browser.open(page.url)).html).not.toContain(`#${buyer.anonCode}`);
    const stale = await page.submit({ ...OPINIONS, comment: 'From an old tab' });
    expect(stale.html).toMatch(/moved to your account.*From an old tab/);
  });

  test.each([
    ['a named guest and an anonymous account', BY_NAME, { anonymous: true }],
    ['an anonymous guest and a named account', ANONYMOUSLY, { anonymous: false }],
    [
      'a number that only the guest gave',
      { ...BY_NAME, phone: '6175550100' },
      { anonymous: false },
    ],
    ['feedback on both', ANONYMOUSLY, { anonymous: true, hasFeedback: true }],
  ])(
    "%s: the host sees no change, and it stays apart as that account's alone",
    async (_, guest, own) => {
      const page = await (await browser.checkIn(event, guest)).submit(OPINIONS);
      const { id } = await cast.checkIn(buyer, event, { anonymous: own.anonymous });
      if (own.hasFeedback) await cast.feedback(buyer, event, { comment: 'On reflection' });
      const before = await attendees();
      expect(await claim(buyer, page)).toEqual({ isInHistory: false });
      await expectRefusal(claim(await cast.buyer(), page), CLAIMED_BY_ANOTHER);
      expect(await attendees()).toEqual(before);
      expect((await doorstepOf(buyer)).visit.id).toBe(id);
    },
  );
});

test('deleting the account also unties a claimed visit that stayed apart from its own', async () => {
  const page = await browser.checkIn(event, { ...BY_NAME, phone: '6175550100' });
  await cast.checkIn(buyer, event);
  await claim(buyer, page);
  await buyer.call(accountsApi.deleteAccount);
  expect((await attendees()).find(({ anonymous }) => !anonymous)).toMatchObject({
    label: 'Former user',
    phone: null,
  });
});
