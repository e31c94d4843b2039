import { ALREADY_LISTED, listingsApi } from '@open-house/contract/listings/endpoints';
import { expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { isSameHome } from './identity';

const { server, cast } = useTestServer();

// prettier-ignore
test.each([
  [{}, { address: '12 ELM ST.', city: 'Cambridgeport' }, true],
  [{ address: '12 Elm St, Unit #4-B' }, { address: '12 Elm Street Apt 4b' }, true],
  [{ zip: null }, { type: 'multi', price: '1' }, true],
  [{}, { address: '12 Elm Street #2' }, false],
  [{}, { zip: '02141' }, false],
  [{}, { type: 'land' }, false],
  [{ type: 'condo' }, { type: 'condo', beds: 1 }, false],
  [{ type: 'condo' }, { type: 'multi' }, false],
  [{ address: '0 Elm Street' }, { address: '0 Elm Street', price: '90000' }, false],
])('%o and %o are one home: %s', (a, b, isSame) => {
  expect(isSameHome({ ...HOME, ...a }, { ...HOME, ...b })).toBe(isSame);
  expect(isSameHome({ ...HOME, ...b }, { ...HOME, ...a })).toBe(isSame);
});

test.each([{ status: 'withdrawn' }, { address: '1 Other Road' }])(
  "a second agent's listing of a home stays out of search until the first has %o",
  async (change) => {
    const address = `3 ${Object.keys(change)} Avenue`;
    const [agent, rival] = [await cast.agent(), await cast.agent()];
    const first = await cast.listing(agent, { address });
    const second = await cast.listing(rival, { address: address.replace('Avenue', 'AVE.') });
    const inSearch = async () => {
      const rows = await server.db
        .selectFrom('listings')
        .select('id')
        .where('inSearch', '=', true)
        .execute();
      return [first, second].map(({ id }) => rows.some((row) => row.id === id));
    };
    await agent.call(listingsApi.update, { listingId: first.id, price: '490000' });
    await rival.call(listingsApi.update, { listingId: second.id, price: '480000' });
    expect(await inSearch()).toEqual([true, false]);

    await agent.call(listingsApi.update, { listingId: first.id, ...change });
    expect(await inSearch()).toEqual(['address' in change, true]);
  },
);

test('the form hears that an agent already has the home, and may add it all the same', async () => {
  const agent = await cast.agent();
  await cast.listing(agent, { unlessListed: true });
  await expectRefusal(
    cast.listing(agent, { address: '12 elm st', unlessListed: true }),
    ALREADY_LISTED,
  );
  await cast.listing(agent, { address: '12 elm st' });
  expect((await agent.call(listingsApi.mine)).items).toHaveLength(2);
});
