import { INVALID } from '@open-house/contract/core/errors';
import { UNKNOWN_COUNTY } from '@open-house/contract/transfer-tax/counties';
import { transferTaxApi } from '@open-house/contract/transfer-tax/endpoints';
import { expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { cast } = useTestServer();

const estimate = (sale) =>
  cast.stranger.call(transferTaxApi.estimate, { price: '$500,000', ...sale });

test.each([
  [{ state: 'ma', county: 'BARNSTABLE COUNTY' }, '3240'],
  [{ state: 'MA', city: 'Falmouth' }, '3240'],
  [{ state: 'New York', county: 'Brooklyn' }, '7000'],
  [{ state: 'NY', city: 'The Bronx' }, '7000'],
  [{ state: 'NY', county: 'Westchester', city: 'Mt. Vernon' }, '6000'],
  [{ state: 'FL', county: 'miami dade', type: 'land' }, '5250'],
  [{ state: 'FL', county: 'Saint Lucie' }, '3500'],
  [{ state: 'RI', county: 'Providence', closing: '2025-09-30' }, '2300'],
])('a place is read as people write it: %o', async (sale, sellerPays) => {
  expect(await estimate(sale)).toMatchObject({ sellerPays });
});

test('a place that we do not know is refused, and never taxed at nothing', async () => {
  await expectRefusal(estimate({ state: 'NJ' }), INVALID);
  await expectRefusal(estimate({ state: 'NY', county: 'Kngs' }), UNKNOWN_COUNTY);
});
