import { links } from '@open-house/contract/core/links';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { LINK_IS_THEIRS, showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { noticeTitlesOf } from '../events/schedule.test-data';
import { showableHome } from '../showings/showable.test-data';

const { server, cast } = useTestServer();

const entryCode = 'LOCKBOX 7391';

let home, email;
beforeEach(async () => {
  home = await showableHome(server, cast, {
    approval: 'none',
    entryCode,
    instructions: 'Mind the cat.',
  });
  email = `pat-${home.listingId}@example.test`;
});

const open = (url) => browserOf(server).open(url);
const lastCode = () => server.codeSender.sent.at(-1).code;

async function giveDetails(changes) {
  const details = {
    name: 'Pat Outsider',
    brokerage: 'Far Realty',
    licenseNo: 'RE-77',
    phone: '617 555 0133',
  };
  return (await open(links.bookShowing(home.listingId))).submit({
    ...details,
    email,
    channel: 'email',
    ...changes,
  });
}

async function askByLink(hours) {
  const times = await (await giveDetails()).submit({ code: lastCode() });
  await times.submit({ slot: home.at(hours) });
  const page = await times.submit({ slot: home.at(hours) });
  const { items } = await home.agent.call(showingsApi.inbox);
  expect(items).toHaveLength(1);
  return { page, request: items[0], requestId: items[0].id };
}

async function bookByLink(hours) {
  const asked = await askByLink(hours);
  await home.agent.call(showingsApi.confirm, { requestId: asked.requestId, slot: home.at(hours) });
  return asked;
}

async function subjectsMailed() {
  await server.runJobs();
  return server.messageSender.sentTo(email).map(({ subject }) => subject);
}

test('an outside agent proves an address and asks, and needs approval even where agents on the app do not', async () => {
  expect((await open(links.sharedListing(home.listingId))).html).toContain(
    links.bookShowing(home.listingId),
  );
  const { page, request, requestId } = await askByLink(3);
  expect(request).toMatchObject({
    status: 'requested',
    agent: { name: 'Pat Outsider', licenseNo: 'RE-77', phone: '+16175550133', isVerified: false },
  });
  expect(page.html).not.toContain('Mind the cat.');
  await home.agent.call(showingsApi.confirm, { requestId, slot: home.at(3) });
  expect(await subjectsMailed()).toContain('Your showing is confirmed');
  expect(server.messageSender.sentTo(email).at(-1).text).toContain(page.url);
  expect((await open(page.url)).html).toContain('Mind the cat.');
  await expectRefusal(home.agent.call(showingLinksApi.issue, { requestId }), LINK_IS_THEIRS);
});

test('no time is shown or taken without the right code', async () => {
  const codePage = await giveDetails({ channel: 'sms', email: '' });
  expect(server.codeSender.sent.at(-1)).toMatchObject({ channel: 'sms', to: '+16175550133' });
  expect((await codePage.submit({ code: lastCode() === '000000' ? '000001' : '000000' })).url).toBe(
    codePage.url,
  );
  expect((await open(codePage.url.replace('/code?', '/time?'))).url).toBe(
    links.bookShowing(home.listingId),
  );
});

test('from their link they move it with approval, say that they are late, and cancel', async () => {
  const { page, request, requestId } = await bookByLink(3);
  await (await open(`${page.url}/move`)).submit({ slot: home.at(4) });
  expect(await home.read(request)).toMatchObject({ showing: { start: home.at(3) } });
  await home.agent.call(showingsApi.confirm, { requestId, slot: home.at(4) });
  expect(await subjectsMailed()).toContain('Your showing has moved');
  await page.submit({ action: 'late', lateMinutes: '20' });
  expect(await noticeTitlesOf(home.agent)).toContain('Pat Outsider is 20 minutes late');
  await page.submit({ action: 'cancel' });
  expect(await home.read(request)).toMatchObject({ status: 'withdrawn' });
  expect(await noticeTitlesOf(home.seller)).toContain('Private showing cancelled');
});

test('they get the entry code only once it is knowingly released, and only by a logged look', async () => {
  const { agent, listingId } = home;
  const { page, requestId } = await bookByLink(0.5);
  const look = () => page.submit({ action: 'look' });
  expect(await look()).toMatchObject({ status: 409 });
  await expect(agent.call(entryCodesApi.release, { requestId })).rejects.toMatchObject({
    status: 400,
  });
  await agent.call(entryCodesApi.release, { requestId, knowsLicenseIsUnchecked: true });
  expect((await open(page.url)).html).not.toContain(entryCode);

  const { url, html } = await look();
  expect(html).toContain(entryCode);
  expect((await server.app.inject(url)).headers['cache-control']).toBe('no-store');
  await home.tick(0.1);
  expect((await open(url)).html).not.toContain(entryCode);
  expect((await agent.call(entryCodesApi.looks, { listingId })).items).toMatchObject([
    { agent: { name: 'Pat Outsider' } },
  ]);
  await agent.call(entryCodesApi.withhold, { requestId });
  expect((await look()).html).not.toContain(entryCode);
  await server.runJobs();
  expect(JSON.stringify(server.messageSender.sent)).not.toContain(entryCode);
});

test('afterwards they are asked for feedback and get offer alerts, until they stop the messages', async () => {
  const { agent, seller, listingId } = home;
  const alert = () =>
    agent.call(offerAlertsApi.send, {
      listingId,
      message: 'Best by Monday.',
      sellerApproved: true,
    });
  const { page } = await bookByLink(1);
  await home.tick(1.25);
  await page.submit({ action: 'report', outcome: 'left' });
  expect(await subjectsMailed()).toContain('How was the showing?');
  expect((await page.submit(OPINIONS)).html).toContain('Your feedback is in');
  expect(await seller.call(reportsApi.summary, { listingId })).toMatchObject({ averageOverall: 4 });

  await alert();
  const mailed = await subjectsMailed();
  expect(mailed.at(-1)).toMatch(/offer/i);
  await page.submit({ action: 'mute' });
  await alert();
  expect(await subjectsMailed()).toEqual(mailed);
});

test('once it is confirmed, they hear of a call for offers, and have a form that knows them', async () => {
  const { agent, listingId } = home;
  const { page, requestId } = await askByLink(3);
  const formUrl = `${page.url}/offer`;
  expect(page.html).not.toContain('Send an offer');
  expect((await open(formUrl)).status).toBe(404);

  await agent.call(showingsApi.confirm, { requestId, slot: home.at(3) });
  const call = { listingId, deadline: home.at(48), instructions: 'With proof of funds.' };
  await agent.call(offerCallsApi.save, call);
  expect(await subjectsMailed()).toContain(`Call for offers on ${home.listing.address}`);
  expect((await open(page.url)).html).toMatch(/With proof of funds.*\/offer"[^>]*>Send an offer/);
  const form = await open(formUrl);
  const known = { agentName: 'Pat Outsider', agentFirm: 'Far Realty', sendTo: email };
  for (const [name, value] of Object.entries(known))
    expect(form.html).toContain(`name="${name}" value="${value}"`);
  await form.submit({ ...known, buyerName: 'Lin Chen', price: '515000' });
  expect((await agent.call(offersApi.list, { listingId })).items).toMatchObject([
    { road: 'link', price: '515000' },
  ]);
});
