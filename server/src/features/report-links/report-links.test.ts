import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { LINK_REVOKED } from '@open-house/contract/private-links/private-link';
import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { shareReports } from './link.test-data';

const { server, cast } = useTestServer();

const pageAt = async (url) => (await fetch(url)).text();
const textOf = async (download) =>
  (await extractText((await download).bytes, { mergePages: true })).text;
const pdfBy = ({ linkToken }, reportId) =>
  cast.stranger.call(reportLinksApi.pdf, { linkToken, reportId });

test("a link shows each report once it is sent, with no visitor's phone, until it is revoked", async () => {
  const agent = await cast.agent();
  const listing = await cast.listing(agent);
  const link = await shareReports(agent, listing);
  expect(await pageAt(link.url)).toContain('No report yet');

  const guest = { guestName: 'Gus <b>Guest', phone: '617-555-0177', textConsent: true };
  await cast.addGuest(agent, await cast.event(agent, listing), guest);
  const send = (note) => agent.call(reportsApi.send, { listingId: listing.id, byLink: true, note });
  const first = await send('A slow start.');
  server.clock.advance(DAY);
  await send('Picking up.');

  const latest = await pageAt(link.url);
  expect(latest).toMatch(new RegExp(`Picking up.*Gus &lt;b.*report=${first.id}`));
  expect(await pageAt(`${link.url}?report=${first.id}`)).toContain('A slow start.');
  const printed = await textOf(pdfBy(link, first.id));
  expect(printed).toContain('Gus <b>Guest');
  expect(latest + printed).not.toMatch(/555\D?0177/);

  await agent.call(privateLinksApi.revoke, { linkId: link.id });
  expect((await fetch(link.url)).status).toBe(LINK_REVOKED.status);
  await expectRefusal(pdfBy(link, first.id), LINK_REVOKED);
});

test("a link opens no other home's report", async () => {
  const { agent, listing } = await cast.openHouse();
  const { id } = await agent.call(reportsApi.send, { listingId: listing.id });
  const link = await shareReports(agent, await cast.listing(agent));
  await expectRefusal(pdfBy(link, id), NOT_FOUND);
  expect((await fetch(`${link.url}?report=${id}`)).status).toBe(404);
});

test('a late co-agent gets earlier anonymous visits only in the totals, by every road, and is told why', async () => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const listingId = listing.id;
  const [earlier, later] = [await cast.buyer(), await cast.buyer()];
  await cast.checkIn(earlier, event);
  await cast.feedback(earlier, event, { comment: 'Damp cellar.' });
  server.clock.advance(MINUTE);
  const coAgent = await cast.coAgent(agent, listing);
  await cast.checkIn(later, event);

  const sent = await coAgent.call(reportsApi.send, { listingId });
  const reportId = sent.id;
  for (const report of [sent, await coAgent.call(reportsApi.preview, { listingId })])
    expect(report).toMatchObject({ summary: { visits: 2, feedbackCount: 1 }, onlyInTotals: 1 });
  expect(await coAgent.call(visitsApi.visitors, { listingId })).toMatchObject({
    items: [{ anonCode: later.anonCode }],
    onlyInTotals: 1,
  });
  expect((await coAgent.call(reportsApi.visitors, { reportId })).items).toHaveLength(1);

  const link = await shareReports(coAgent, listing);
  for (const text of [
    await textOf(coAgent.call(reportsApi.previewPdf, { listingId })),
    await textOf(coAgent.call(reportsApi.pdf, { reportId })),
    await textOf(pdfBy(link, reportId)),
    await pageAt(link.url),
  ]) {
    expect(text).toMatch(new RegExp(`1 anonymous visit came before.*${later.anonCode}`, 's'));
    expect(text).not.toMatch(new RegExp(`${earlier.anonCode}|Damp cellar`));
  }

  expect((await seller.call(reportsApi.visitors, { reportId })).items).toHaveLength(2);
  expect(await seller.call(reportsApi.get, { reportId })).toMatchObject({
    agent: { name: 'Cam Coagent' },
    onlyInTotals: 0,
  });
});
