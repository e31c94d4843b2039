import { DAY, later } from '@open-house/contract/core/time';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { TEST_START } from '../../../test/test-server';

/** A $500,000 home in Massachusetts on March 1, 2037, and two agents from other firms. */
export async function homeForOffers(server, cast, facts) {
  server.clock.set(TEST_START);
  const [agent, robin, rival] = await Promise.all([
    cast.agent(),
    cast.agent({ displayName: 'Robin Rep', brokerage: 'Northlight' }),
    cast.agent({ displayName: 'Rita Rival' }),
  ]);
  const listing = await cast.listing(agent, facts);
  const listingId = listing.id;
  const seller = await cast.seller(agent, listing);
  const list = async (reader = seller) => (await reader.call(offersApi.list, { listingId })).items;
  return {
    ...{ agent, robin, rival, seller, listing, listingId, list },
    inDays: (days) => later(TEST_START, days * DAY),
    statuses: async () => (await list()).map(({ status }) => status),
    async send(sender, terms = {}) {
      const offer = { listingId, buyerName: 'Omar Haddad', price: '500000', ...terms };
      return { offerId: (await sender.call(offersApi.send, offer)).id };
    },
  };
}
