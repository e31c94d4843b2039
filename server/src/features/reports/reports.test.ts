import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, dayOf, later, MINUTE } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { DAYS_OUT_OF_ORDER, NO_SELLER } from '@open-house/contract/reports/report';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { uploadPhoto } from '../photos/pictures.test-data';

const { server, cast } = useTestServer();

let agent, seller, listing, listingId, event;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  listingId = listing.id;
});

const send = (input) => agent.call(reportsApi.send, { listingId, ...input });

async function textOf({ bytes }) {
  return (await extractText(bytes, { mergePages: true })).text.replace(/\s+/g, ' ');
}

async function visit(profile, opinions) {
  const buyer = await cast.buyer(profile);
  await cast.checkIn(buyer, event, { anonymous: false });
  await cast.feedback(buyer, event, opinions);
  return buyer;
}

test("a period is whole days in the listing's zone, across a clock change", async () => {
  const home = await cast.listing(agent, {
    city: 'Pensacola',
    state: 'FL',
    zip: '32501',
    lat: 30.42,
    lng: -87.22,
  });
  const arrivals = {
    Before: '2037-03-07T23:59:59-06:00',
    First: '2037-03-08T00:00:00-06:00',
    Last: '2037-03-08T23:59:59-05:00',
    After: '2037-03-09T00:00:00-05:00',
  };
  const doors = [];
  for (const start of [arrivals.Before, arrivals.Last])
    doors.push(await cast.event(agent, home, { start: later(start, -MINUTE) }));
  server.clock.advance(10 * DAY);
  for (const [index, [guestName, checkedInAt]] of Object.entries(arrivals).entries())
    await cast.addGuest(agent, doors[Math.floor(index / 2)], { guestName, checkedInAt });

  const sunday = { listingId: home.id, from: '2037-03-08', to: '2037-03-08' };
  const { items } = await agent.call(reportsApi.previewVisitors, sunday);
  expect(items.map(({ label }) => label)).toEqual(['Last', 'First']);
  expect((await agent.call(reportsApi.preview, sunday)).summary).toMatchObject({
    visits: 2,
    attendance: [{ visits: 1 }, { visits: 1 }],
  });
});

test('sending stores what the preview showed, and tells the seller', async () => {
  await visit();
  const preview = await agent.call(reportsApi.preview, { listingId });
  const sent = await send({ note: 'A good start.' });
  const today = dayOf(server.clock.now(), listing.timeZone);
  expect(sent).toMatchObject({ ...preview, from: today, to: today, note: 'A good start.' });
  expect(await seller.call(reportsApi.get, { reportId: sent.id })).toEqual(sent);
  expect((await seller.call(reportsApi.received)).items).toMatchObject([{ id: sent.id }]);
  expect((await agent.call(reportsApi.sent, { listingId })).items).toMatchObject([{ id: sent.id }]);

  const notices = await server.db
    .selectFrom('notifications')
    .select(['route', 'data'])
    .where('userId', '=', seller.id)
    .where('type', '=', 'report_ready')
    .execute();
  expect(notices).toEqual([{ route: `/reports/${sent.id}`, data: { listingId } }]);
});

test('later visits, edited feedback and a new price leave a sent report as it was', async () => {
  const buyer = await visit({}, { overall: 5, comment: 'Perfect.' });
  const silent = await cast.buyer();
  await cast.checkIn(silent, event);
  const sent = await send();
  const listed = await seller.call(reportsApi.visitors, { reportId: sent.id });
  expect(listed.items).toHaveLength(2);

  server.clock.advance(MINUTE);
  await cast.feedback(buyer, event, { overall: 1, comment: 'On second thought, no.' });
  await cast.feedback(silent, event);
  await Promise.all(Array.from({ length: 51 }, () => cast.addGuest(agent, event)));
  await agent.call(listingsApi.update, { listingId, price: '450000' });

  expect(await seller.call(reportsApi.get, { reportId: sent.id })).toEqual(sent);
  expect(await seller.call(reportsApi.visitors, { reportId: sent.id })).toEqual(listed);
});

test('deleting a buyer takes their name out of a sent report, and leaves its figures', async () => {
  const buyer = await visit({ displayName: 'Noor Aziz' });
  const { id: reportId, summary } = await send();
  const printed = async () => textOf(await seller.call(reportsApi.pdf, { reportId }));
  expect(await printed()).toContain('Noor Aziz');

  await buyer.call(accountsApi.deleteAccount);
  expect(await printed()).not.toMatch(new RegExp(`Noor|Aziz|${buyer.anonCode}`));
  expect((await seller.call(reportsApi.visitors, { reportId })).items).toMatchObject([
    { label: 'Former user', anonCode: null, feedback: { overall: 4 } },
  ]);
  expect((await seller.call(reportsApi.get, { reportId })).summary).toEqual(summary);
});

test("the seller keeps a report after the agent's account is deleted", async () => {
  const { id: reportId } = await send();
  await agent.call(accountsApi.deleteAccount);
  expect(await seller.call(reportsApi.get, { reportId })).toMatchObject({ agent: null });
  expect(await textOf(await seller.call(reportsApi.pdf, { reportId }))).toContain(listing.address);
});

test('an unlinked seller loses the reports, and the next seller does not get them', async () => {
  const { id: reportId } = await send();
  await agent.call(listingsApi.unlinkSeller, { listingId });
  await expectRefusal(send(), NO_SELLER);
  for (const person of [seller, await cast.seller(agent, listing)]) {
    await expectRefusal(person.call(reportsApi.get, { reportId }), NOT_ALLOWED);
    expect((await person.call(reportsApi.received)).items).toEqual([]);
  }
});

test('days out of order are refused', async () => {
  await expect(send({ from: '2037-03-02', to: '2037-03-01' })).rejects.toMatchObject({
    fields: { to: DAYS_OUT_OF_ORDER },
  });
});

test("buyers' agents are listed once each, but not the host of their own anonymous client", async () => {
  const { agentCode } = await cast.agent({ displayName: 'Daniel Reyes' });
  await cast.addGuest(agent, event, { represented: true, agentName: 'Nora Quinn' });
  await visit({ agentCode }, { interest: 'strong' });
  await visit({ agentCode });
  await cast.checkIn(await cast.buyer({ agentCode: agent.agentCode }), event);
  expect((await send()).buyersAgents).toMatchObject([
    { name: 'Daniel Reyes', visits: 2, strongInterest: 1 },
    { name: 'Nora Quinn', visits: 1, strongInterest: 0 },
  ]);
});

test("the PDF has the photo, the branding, the figures and the visitors, and no buyer's phone", async () => {
  await agent.call(listingsApi.update, { listingId, photos: [await uploadPhoto(agent)] });
  const displayName = 'Maximiliana Wolfeschlegelsteinhausen-Papadopoulos de la Cruz';
  await agent.call(accountsApi.rename, { displayName });
  await visit(
    { displayName: 'Linh Nguyễn', preapproved: true, downPayment: '2400000' },
    { overall: 5, priceOpinion: 'high' },
  );
  await visit(
    { displayName: 'Ольга Παππάς', preapproved: true },
    { priceOpinion: 'high', comment: 'Big 庭 (yard) \\' },
  );
  await cast.addGuest(agent, event, { guestName: 'Gus Guest', phone: '617-555-0177' });

  const file = await agent.call(reportsApi.previewPdf, { listingId, note: 'Time to talk price.' });
  expect(file.name).toMatch(/^Seller report for 12 Elm Street 2037-03-\d\d\.pdf$/);
  expect(Buffer.from(file.bytes).includes('/DCTDecode')).toBe(true);
  const text = await textOf(file);
  for (const words of [
    'Papadopoulos de la Cruz Harbor Realty',
    'Down payment $2,400,000',
    'Time to talk price.',
    'Visits 3',
    'Overall 4.5',
    '2 of 2 preapproved visitors say the price is high',
    'Linh Nguyễn',
    'Ольга Παππάς',
    '“Big 庭 (yard) \\”',
  ])
    expect(text).toContain(words);
  expect(text).not.toContain('0177');
});
