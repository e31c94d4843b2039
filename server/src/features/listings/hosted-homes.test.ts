import { api } from '@open-house/contract/api';
import { links } from '@open-house/contract/core/links';
import { DAY, later } from '@open-house/contract/core/time';
import {
  ASK_ITS_AGENT,
  NOT_YOUR_LISTING,
  WHOSE_IS_SETTLED,
} from '@open-house/contract/listings/endpoints';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

const listedBy = { name: 'Dana Real', brokerage: 'Elsewhere Homes', phone: '(617) 555-0188' };

let host, buyer, listingId, event;
beforeAll(async () => {
  [host, buyer] = [await cast.agent(), await cast.buyer()];
  await buyer.call(api.savedSearches.save, { zip: HOME.zip });
  const listing = await cast.listing(host, { listedBy });
  listingId = listing.id;
  event = await cast.event(host, listing);
});

const pageAt = async (url) => (await server.app.inject(url)).body;

test("it stays out of search, saved searches' alerts and the host's eCard", async () => {
  await server.runJobs();
  for (const filters of [{}, { zip: HOME.zip }, { city: HOME.city, openThisWeekend: true }])
    expect((await buyer.call(api.search.listings, filters)).items).toEqual([]);
  expect(await noticesOf(server, buyer, 'saved_search_match')).toEqual([]);
  const card = await pageAt(links.ecard(host.agentCode));
  expect(card).toContain('Alex Agent');
  expect(card).not.toContain(HOME.address);
});

test('its page, door, invitation, sign and report credit its real agent', async () => {
  expect(await buyer.call(api.listingDetails.get, { listingId })).toMatchObject({
    agent: { ...listedBy, phone: '+16175550188' },
  });
  const pages = [
    links.sharedListing(listingId),
    links.door(event.id, event.qrToken),
    links.invitation(event.id),
  ];
  for (const url of pages) expect(await pageAt(url), url).toMatch(/Dana Real.*Elsewhere Homes/);
  for (const { bytes } of [
    await host.call(api.door.sign, { eventId: event.id }),
    await host.call(api.reports.previewPdf, { listingId }),
  ])
    expect((await extractText(bytes, { mergePages: true })).text).toContain(
      'Listed by Dana Real, Elsewhere Homes',
    );
});

test('its door takes visitors', async () => {
  await cast.checkIn(buyer, event);
  expect(await host.call(api.reports.summary, { listingId })).toMatchObject({ visits: 1 });
});

test("the host gets none of the real agent's tools, and no showing requests", async () => {
  for (const tool of [
    api.listings.inviteSeller,
    api.listingPeople.inviteCoAgent,
    api.offerAlerts.send,
    api.closings.acceptOffer,
    api.compliance.checklist,
    api.compliance.addItem,
  ])
    await expectRefusal(host.call(tool, { listingId }), NOT_YOUR_LISTING);
  const slots = [later(server.clock.now(), DAY)];
  await expectRefusal(buyer.call(api.showings.request, { listingId, slots }), ASK_ITS_AGENT);
  expect((await host.call(api.listings.mine, { isOwn: true })).items).toEqual([]);
});

test("its agent's details can be corrected, but not taken away", async () => {
  const change = (changes) => host.call(api.listings.update, { listingId, ...changes });
  await expectRefusal(change({ listedBy: null }), WHOSE_IS_SETTLED);
  await change({ listedBy: { ...listedBy, name: 'Dana Reale' } });
  expect(await change({ price: '490000' })).toMatchObject({ listedBy: { name: 'Dana Reale' } });
});
