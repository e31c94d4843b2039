import { HOUR } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

test('the former price is one that buyers saw, and a relisting starts afresh', async () => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent, { status: 'draft', listedOn: '2020-06-01' });
  function change(facts) {
    server.clock.advance(HOUR);
    return agent.call(listingsApi.update, { listingId, ...facts });
  }

  expect(await change({ price: '490000', status: 'active' })).toMatchObject({
    formerPrice: null,
    listedAt: '2020-06-01T04:00:00.000Z',
  });
  await change({ price: '480000' });
  expect(await change({ price: '480000.00', status: 'closed' })).toMatchObject({
    formerPrice: '490000',
  });
  expect(await change({ status: 'active' })).toMatchObject({
    formerPrice: null,
    listedAt: server.clock.now(),
  });
});
