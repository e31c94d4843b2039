import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';

test("an agent adds a home's costs and cuts its price; a buyer hears, and works out the payment", async ({
  cast,
  open,
}) => {
  const [agent, buyer] = [await cast.agent(), await cast.buyer({ downPayment: '75000' })];
  const { id: listingId } = await cast.listing(agent, { address: '8 Ledger Lane' });
  await buyer.call(favoritesApi.add, { listingId });

  const form = await open(agent, `/listings/${listingId}/edit`);
  await type(form, 'Price', '475k');
  await expect(form.getByLabel('Taxes a year')).toHaveCount(0);
  await tap(form, 'Taxes, fees, lot');
  await type(form, 'Taxes a year', '6,000');
  await type(form, 'Fees a month', '$120');
  await type(form, 'Lot, in sq ft', '21,780');
  await type(form, 'Parking spaces', '2');
  await tap(form, 'Save changes');
  await sees(form, 'Changes saved.');

  const phone = await open(buyer, '/activity');
  await follow(phone, 'Price cut: 8 Ledger Lane');
  for (const fact of ['$6,000 a year', '0.5 acres', '2 spaces', 'Cut $25,000 (5%)'])
    await sees(phone, fact);
  await sees(phone, '$3,148.27 a month');
  await type(phone, 'Rate (%)', '65');
  await sees(phone, 'Enter a number from 0 to 30.');
  await type(phone, 'Rate (%)', '5');
  await type(phone, 'Down payment', '375k');
  await choose(phone, 'Years to repay', '15');
  await sees(phone, '$1,410.79 a month');
  await expectAccessible(phone);
  await phone.reload();
  await expect(phone.getByLabel('Rate (%)')).toHaveValue('5');
});

test("a Florida home's page shows no past taxes, even to its agent, and leads to the appraiser @variant", async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const tampa = { state: 'FL', city: 'Tampa', lat: 27.95, lng: -82.46 };
  const { id } = await cast.listing(agent, { ...tampa, yearlyTaxes: '7200' });
  const phone = await open(agent, `/listings/${id}`);
  await sees(phone, '$2,528.27 a month');
  await sees(phone, 'It leaves out property taxes');
  await expect(shown(phone, '7,200')).toHaveCount(0);
  await tap(phone, 'Hillsborough County appraiser');
  expect(await outgoingLinks(phone)).toEqual(['https://www.hcpafl.org/']);
});
