import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_A_PDF } from '@open-house/contract/core/file-errors';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { browserOf } from '../door/browser.test-data';
import { homeForOffers } from '../offers/offer.test-data';
import { BY_LINK, openOfferForm, uploadTo } from './link.test-data';

const { server, cast } = useTestServer();

let agent, robin, listing, listingId, send, list, form;
beforeEach(async () => {
  ({ agent, robin, listing, listingId, send, list } = await homeForOffers(server, cast));
  form = await openOfferForm({ server, agent, listing });
});

const open = (url) => browserOf(server).open(url);

test("a form sent twice makes one offer, in the home's time, and mails its own link", async () => {
  await send(robin, { price: '777000' });
  const fields = {
    ...BY_LINK,
    sendTo: 'Once@Example.test',
    expiresAt: '2037-03-03T17:00',
    waivesAppraisal: 'true',
  };
  const page = await form.submit(fields);
  expect((await form.submit(fields)).url).toBe(page.url);
  expect((await list()).slice(1)).toMatchObject([
    { road: 'link', price: '515000', expiresAt: '2037-03-03T22:00:00.000Z', waivesAppraisal: true },
  ]);
  expect(page.html).toContain('$515,000');
  expect(page.html).not.toMatch(/Offer [AB]\b|777,000|<script/);
  expect((await open(form.url)).html).not.toContain('Lin Chen');
  await server.runJobs();
  expect(server.messageSender.sentTo('once@example.test')).toMatchObject([
    { subject: 'Your offer was received', text: expect.stringContaining(page.url) },
  ]);
});

test('a refused form keeps what was typed, and Massachusetts says why it has no waiver', async () => {
  expect(form.html).toContain('760 CMR 74.00');
  expect(form.html).not.toContain('waivesInspection');
  const refused = await form.submit({ ...BY_LINK, price: 'lots', expiresAt: '2037-02-31T10:00' });
  expect(refused.status).toBe(400);
  expect(refused.html).toMatch(/Lin Chen.*Enter dollars.*Choose a date and time/s);
  expect((await form.submit({ ...BY_LINK, waivesInspection: 'true' })).status).toBe(422);
  expect(await list()).toEqual([]);
});

test('a PDF goes up with no script, and anything else is refused on the page', async () => {
  const page = await form.submit(BY_LINK);
  const photo = await uploadTo(page, new File(['JFIF'], 'family.jpg'));
  expect([photo.status, await photo.text()]).toEqual([
    422,
    expect.stringContaining(NOT_A_PDF.message),
  ]);

  const html = await (await uploadTo(page, pdfOf('Signed', 'offer.pdf'))).text();
  const [path] = /\/api\/offer-links\/[^"]+/.exec(html);
  expect(await (await fetch(server.url + path)).text()).toContain('Signed');
  const [{ files }] = await list();
  expect(files).toMatchObject([{ name: 'offer.pdf' }]);
  await page.submit({ detach: files[0].id });
  expect((await fetch(server.url + path)).status).toBe(404);
});

test('the sender reads a counter, revises, and is named in the closing', async () => {
  const page = await form.submit(BY_LINK);
  const [{ id: offerId }] = await list();
  await agent.call(offersApi.counter, { offerId, price: '525000' });
  expect((await open(page.url)).html).toContain('Price: $525,000 (was $515,000)');
  const revision = await open(`${page.url}/revise`);
  expect(revision.html).toContain('value="$525,000"');
  await revision.submit({ buyerName: 'Lin Chen', price: '$525,000' });
  const closing = await agent.call(offersApi.accept, { offerId, version: 2 });
  expect(await agent.call(closingsApi.get, closing)).toMatchObject({
    outsideAgent: { name: 'Olga Outside' },
  });
  expect((await open(page.url)).html).toContain('Accepted');
});

test("the offer's link outlasts the agent who sent the form", async () => {
  const page = await form.submit(BY_LINK);
  const next = await cast.coAgent(agent, listing);
  await agent.call(listingPeopleApi.handOver, { listingId, agentId: next.id });
  await agent.call(listingPeopleApi.leave, { listingId });
  expect((await open(form.url)).status).toBe(410);
  await page.submit({ withdraw: 'true' });
  expect(await list()).toMatchObject([{ status: 'withdrawn' }]);
});
