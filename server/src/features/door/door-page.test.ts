import { gzipSync } from 'node:zlib';
import { links } from '@open-house/contract/core/links';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  EMAIL_CONSENT_WORDING,
  TEXT_CONSENT_WORDING,
} from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { ANONYMOUSLY, browserOf, BY_NAME } from './browser.test-data';

const { server, cast } = useTestServer();

let agent, listing, event, browser;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing);
  browser = browserOf(server);
});

const attendees = async () => (await agent.call(visitsApi.attendees, { eventId: event.id })).items;
const storedVisit = () =>
  server.db.selectFrom('visits').selectAll().where('eventId', '=', event.id).executeTakeFirst();

describe('the page', () => {
  test('it shows the home, the host and the notice in 14 kB, with no script and nothing from elsewhere', async () => {
    const { html } = await browser.open(event.checkInUrl);
    for (const words of ['12 Elm Street', 'Alex Agent', 'Harbor Realty', agencyNotice('MA')])
      expect(html).toContain(words);
    expect(html).toContain(`/check-in?eventId=${event.id}&amp;qrToken=${event.qrToken}`);
    expect(html).not.toMatch(/<script|<link|url\(|https?:\/\//);
    expect(gzipSync(html).length).toBeLessThan(14_000);
  });

  test('a wrong token shows nothing of the home, and records nothing', async () => {
    const page = await browser.open(links.door(event.id, 'guess'));
    expect(page.html).toContain("That code doesn't match");
    expect(page.html).not.toContain('Elm');
    expect(await page.submit(ANONYMOUSLY)).toMatchObject({ status: 422 });
    expect(await attendees()).toEqual([]);
  });

  test('before the start, and once cancelled, it says so and takes nobody', async () => {
    event = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
    const early = await browser.open(event.checkInUrl);
    expect(early.html).toContain("This event hasn't started yet.");
    expect(early.html).not.toContain('<form');
    expect(await early.submit(ANONYMOUSLY)).toMatchObject({ status: 409 });
    await agent.call(eventsApi.cancel, { eventId: event.id });
    expect((await browser.open(event.checkInUrl)).html).toContain('This event was cancelled.');
  });

  test('the typed code leads to it while the event is live, and guessing is limited', async () => {
    const typeCode = async (code) => (await browser.open('/door')).submit({ code });
    const typed = await typeCode(` ${event.checkInCode.toLowerCase()} `);
    expect(typed.url).toBe(links.door(event.id, event.qrToken));

    const coming = await cast.event(agent, listing, { start: later(server.clock.now(), DAY) });
    for (let guess = 0; guess < 40; guess += 1)
      expect((await typeCode(coming.checkInCode)).html).toContain("This event hasn't started yet.");
    expect(await typeCode(event.checkInCode)).toMatchObject({ status: 429 });
  });
});

describe('what is stored', () => {
  test('an anonymous guest keeps nothing that they typed before choosing so, valid or not', async () => {
    const hidden = { guestName: 'Gus Guest', phone: '555', textConsent: 'true', agentPhone: 'x' };
    const answers = {
      'answers.preapproved': 'true',
      'answers.firstTime': '',
      'answers.downPayment': '60k',
      'answers.closeWindow': '12+',
    };
    const { html } = await browser.checkIn(event, { ...hidden, ...answers, ...ANONYMOUSLY });
    const visit = await storedVisit();
    expect(visit).toMatchObject({ guestName: null, phone: null, consentWording: null });
    expect(visit.profileSnapshot).toEqual({
      preapproved: true,
      downPayment: '60000',
      closeWindow: '12+',
    });
    expect(html).toContain(`Buyer #${visit.anonCode}`);
  });

  test('a named guest with no agent may give a number and consent, whose wording is kept', async () => {
    await browser.checkIn(event, { ...BY_NAME, phone: '617.555.0100', textConsent: 'true' });
    expect(await storedVisit()).toMatchObject({
      guestName: 'Gus Guest',
      phone: '+16175550100',
      consentWording: TEXT_CONSENT_WORDING,
    });
  });

  test('consent to email is its own, and only a named guest with no agent leaves an address', async () => {
    const given = {
      email: ' Gus@Example.test',
      emailConsent: 'true',
      hasHomeToSell: 'true',
      partySize: '3',
    };
    await browser.checkIn(event, { ...BY_NAME, ...given, phone: '6175550100' });
    expect(await storedVisit()).toMatchObject({
      consentWording: null,
      emailConsentWording: EMAIL_CONSENT_WORDING,
    });
    for (const choices of [{ ...BY_NAME, represented: 'true' }, ANONYMOUSLY]) {
      server.clock.advance(MINUTE);
      await browserOf(server).checkIn(event, { ...choices, ...given });
    }
    expect(await attendees()).toMatchObject([
      { email: null, emailConsent: false, hasHomeToSell: false, partySize: 3 },
      { email: null, emailConsent: false, hasHomeToSell: true, partySize: 3 },
      { email: 'gus@example.test', emailConsent: true, hasHomeToSell: true, kind: 'buyer' },
    ]);
  });

  test("an agent is not asked whether they have one, and is their own clients' agent", async () => {
    const nora = { anonymous: 'false', guestName: 'Nora Quinn', agentPhone: '7815550164' };
    await browser.checkIn(event, { ...nora, kind: 'agent' });
    server.clock.advance(MINUTE);
    await browserOf(server).checkIn(event, {
      ...nora,
      kind: 'agent_with_clients',
      represented: 'false',
    });
    expect(await attendees()).toMatchObject([
      { represented: true, buyerAgent: { name: 'Nora Quinn', phone: '+17815550164' } },
      { kind: 'agent', represented: false, buyerAgent: null },
    ]);
  });

  test("a represented guest shows their agent's number and never their own", async () => {
    const agentGiven = { represented: 'true', agentName: 'Nora Quinn', agentPhone: '7815550164' };
    await browser.checkIn(event, { ...BY_NAME, ...agentGiven, phone: '617-555-0100' });
    expect(await attendees()).toMatchObject([
      { phone: null, buyerAgent: { name: 'Nora Quinn', phone: '+17815550164' } },
    ]);
  });

  test('a mistake brings the form back as it was, with each error by its field', async () => {
    const form = await browser.open(event.checkInUrl);
    const again = await form.submit({
      ...BY_NAME,
      textConsent: 'true',
      'answers.downPayment': 'lots',
    });
    expect(again).toMatchObject({ status: 400, ticket: form.ticket });
    expect(again.html).toMatch(/id="phone-note"[^>]*>Enter the number that may be texted/);
    expect(again.html).toMatch(/id="answers.downPayment-note"[^>]*>Enter dollars/);
    for (const kept of ['value="Gus Guest"', 'value="lots"', '<details open'])
      expect(again.html).toContain(kept);
    expect(await attendees()).toEqual([]);
  });

  test('no text in any field causes a fault', async () => {
    const { html } = await browser.open(event.checkInUrl);
    const names = [...html.matchAll(/<input[^>]* name="([\w.]+)"/g)].map(([, name]) => name);
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('true', 'false', '\0'));
    const fields = fc.dictionary(fc.constantFrom(...names, 'answers', '__proto__'), anyText);
    await fc.assert(
      fc.asyncProperty(fields, async (typed) => {
        const { status } = await browserOf(server).checkIn(event, { ...BY_NAME, ...typed });
        expect([200, 400]).toContain(status);
      }),
      { numRuns: 60 },
    );
  });
});

describe('sending twice, and late', () => {
  test('the same browser gets "Already checked in", by a new scan or an older tab', async () => {
    const olderTab = await browser.open(event.checkInUrl);
    expect((await browser.checkIn(event)).html).toContain("You're checked in");
    expect((await browser.open(event.checkInUrl)).html).toContain('Already checked in');
    expect((await olderTab.submit(BY_NAME)).html).toContain('Already checked in');
    expect(await attendees()).toHaveLength(1);
  });

  test('a second person on the same phone gets a visit and a page of their own, once', async () => {
    const first = await browser.checkIn(event);
    const form = await browser.open(`${first.url}/another`);
    const [second, again] = [await form.submit(BY_NAME), await form.submit(BY_NAME)];
    expect(again.url).toBe(second.url);
    expect(await attendees()).toHaveLength(2);
    expect(second.html).toContain(`href="${first.url}"`);
    expect(second.html).not.toContain('Buyer #');
    expect((await browser.open(first.url)).html).toContain(`href="${second.url}"`);
    expect((await browserOf(server).open(`${first.url}/another`)).url).toBe(links.doorCode());
  });

  test('one form sent ten times at once makes one visit and one link, even with no cookies', async () => {
    const form = await browserOf(server, { keepsCookies: false }).open(event.checkInUrl);
    const pages = await Promise.all(Array.from({ length: 10 }, () => form.submit(ANONYMOUSLY)));
    const tokens = new Set(pages.map(({ guestToken }) => guestToken));
    expect([...tokens]).toEqual([expect.any(String)]);
    expect(await attendees()).toHaveLength(1);
  });

  test('a form opened while live counts after the end, at the time it was opened', async () => {
    server.clock.set(later(event.end, 29 * MINUTE));
    const checkedInAt = server.clock.now();
    const form = await browser.open(event.checkInUrl);
    server.clock.advance(5 * MINUTE);
    const corrected = await form.submit({ ...BY_NAME, guestName: '' });
    await corrected.submit(BY_NAME);
    expect(await attendees()).toMatchObject([{ checkedInAt, arrivedLate: true }]);
  });

  test("an altered ticket neither turns the clock back nor opens another guest's visit", async () => {
    const { guestToken } = await browser.checkIn(event);
    const [{ id }] = await attendees();
    const form = await browserOf(server).open(event.checkInUrl);
    const stolen = await form.submit({ ...ANONYMOUSLY, ticket: id + form.ticket.slice(id.length) });
    expect(stolen.guestToken).not.toBe(guestToken);

    server.clock.advance(3 * HOUR);
    const backdated = form.ticket.replace(/ \S+ /, ` ${event.start} `);
    const late = await browserOf(server).checkIn(event, { ...ANONYMOUSLY, ticket: backdated });
    expect(late.html).toContain('This event has ended.');
  });

  test('two hundred guests on one Wi-Fi address all get in', async () => {
    for (let wave = 0; wave < 10; wave += 1)
      await Promise.all(Array.from({ length: 20 }, () => browserOf(server).checkIn(event)));
    expect(await agent.call(visitsApi.attendees, { eventId: event.id })).toMatchObject({
      total: 200,
    });
  });
});
