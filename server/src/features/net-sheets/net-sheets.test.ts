import { listingsApi } from '@open-house/contract/listings/endpoints';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import { cautionsOf } from '@open-house/contract/net-sheets/net-sheet';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { UNKNOWN_COUNTY } from '@open-house/contract/transfer-tax/counties';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { homeForOffers } from '../offers/offer.test-data';

const { server, cast } = useTestServer();

let agent, seller, robin, listingId, send, list;
beforeEach(async () => {
  ({ agent, seller, robin, listingId, send, list } = await homeForOffers(server, cast));
});

const read = (query) => seller.call(netSheetsApi.get, { listingId, ...query });
const amountsOf = ({ lines }) =>
  Object.fromEntries(lines.map(({ name, amount }) => [name, amount]));

test('before any offer it works at any price, to the cent, and says what is missing', async () => {
  expect(cautionsOf([await read()])).toHaveLength(3);
  await agent.call(netSheetsApi.saveFigures, {
    listingId,
    listingCommission: '2.5',
    buyerAgentPay: '2 %',
  });
  await seller.call(netSheetsApi.saveFigures, {
    listingId,
    payoff: '$300,000.10',
    otherCosts: '1,500.20',
  });
  await agent.call(netSheetsApi.confirmPlace, { listingId, county: 'middlesex county' });

  const sheet = await read({ price: '512,345' });
  expect(amountsOf(sheet)).toMatchObject({
    listingCommission: '12808.63',
    buyerAgentPay: '10246.90',
    stateTax: '2337',
  });
  expect(sheet.netToSeller).toBe('185452.17');
  expect(cautionsOf([sheet])).toEqual([]);
  expect((await read({ price: '300000' })).netToSeller).toBe('-16368.30');
});

test("an offer's sheet takes what the offer asks, and an overwrite stays on that offer", async () => {
  await agent.call(netSheetsApi.saveFigures, { listingId, buyerAgentPay: '3%', payoff: '100000' });
  const asking = await send(robin, { buyerAgentPay: '2%', credits: '5000' });
  await send(robin);
  const nets = async () => (await list()).map(({ netToSeller }) => netToSeller);
  expect(await nets()).toEqual(['382720', '397720']);
  await agent.call(offersApi.overwrite, { ...asking, stateTax: '0' });
  await agent.call(offersApi.overwrite, { ...asking, otherCosts: '500' });
  expect(await nets()).toEqual(['384500', '397720']);
  await agent.call(offersApi.overwrite, { ...asking, stateTax: null });
  expect(await nets()).toEqual(['382220', '397720']);
});

test('a misspelled county is refused, and a moved address needs confirming again', async () => {
  await expectRefusal(
    agent.call(netSheetsApi.confirmPlace, { listingId, county: 'Barnstible' }),
    UNKNOWN_COUNTY,
  );
  await agent.call(netSheetsApi.confirmPlace, { listingId, county: 'Middlesex' });
  await agent.call(listingsApi.update, { listingId, city: 'Buzzards Bay', zip: '02532' });
  const sheet = await read();
  expect(sheet.home).toMatchObject({ county: 'Barnstable', isConfirmed: false });
  expect(amountsOf(sheet).stateTax).toBe('3240');
});
