import { compareOffers, highestNet } from '@open-house/contract/offer-comparisons/comparison';
import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { homeForOffers } from '../offers/offer.test-data';

const { server, cast } = useTestServer();

const EVERY_OFFER = /Offer A.*Offer B.*\$492,628\.80.*\$497,720.*No longer open.*Offer C/s;

let home;
beforeAll(async () => {
  home = await homeForOffers(server, cast);
  const { robin, rival, send } = home;
  await send(robin, {
    price: '520000',
    credits: '25000',
    financing: 'fha',
    closingOn: '2037-04-15',
  });
  await send(rival, { financing: 'cash', closingOn: '2037-04-15' });
  await rival.call(offersApi.withdraw, await send(rival, { price: '600000' }));
});

test('the highest net is not the highest price, and what differs is marked', async () => {
  const offers = await home.list();
  expect(highestNet(offers).letter).toBe('B');
  const rows = compareOffers(offers.slice(0, 2));
  expect(rows.map(({ label, differs }) => [label, differs])).toEqual([
    ['Price', true],
    ['Credits to the buyer', true],
    ['State transfer tax', true],
    ['Financing', true],
    ['Closing', false],
  ]);
});

test('the PDF has every offer with its working, and no names', async () => {
  const { bytes } = await home.seller.call(offerComparisonsApi.pdf, { listingId: home.listingId });
  const { text } = await extractText(bytes, { mergePages: true });
  expect(text).toMatch(EVERY_OFFER);
  expect(text).toContain('1,040 × $2.28 for each $500');
  expect(text).not.toMatch(/Haddad|Robin/);
});

test('a seller with no account sees every offer by link, until it is revoked', async () => {
  const { agent, listingId } = home;
  const link = await agent.call(offerComparisonsApi.share, { listingId, recipient: 'Olive Owner' });
  const { html } = await browserOf(server).open(link.url);
  expect(html).toMatch(EVERY_OFFER);
  expect(html).not.toMatch(/Haddad|Robin/);
  const pdfUrl = server.url + /\/api\/comparison-links\/[^"]+/.exec(html)[0];
  expect((await fetch(pdfUrl)).headers.get('content-type')).toBe('application/pdf');
  await agent.call(privateLinksApi.revoke, { linkId: link.id });
  expect((await fetch(pdfUrl)).status).toBe(410);
});
