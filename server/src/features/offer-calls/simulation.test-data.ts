import { DAY, later } from '@open-house/contract/core/time';
import { offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import { asParty, has, homes, where } from '../../../test/simulation/facts';

const openCalls = (rows) => where(rows.offerCalls, { isLatest: true, news: ['called', 'moved'] });

export const commands = {
  save(town) {
    const listingId = town.pick(homes(town.rows, 'active')).id;
    return asParty(
      town,
      listingId,
      'manage',
    )(offerCallsApi.save, { listingId, deadline: later(town.now, 3 * DAY) });
  },
  cancel(town) {
    const { listingId } = town.pick(openCalls(town.rows));
    return asParty(town, listingId, 'manage')(offerCallsApi.cancel, { listingId });
  },
};

export const weights = { save: 1, cancel: 1 };

export const invariants = {
  'no home calls for offers once it is in a closing or off the market': ({ rows }) =>
    openCalls(rows).filter(
      ({ listingId }) =>
        has(rows.closings, { listingId, status: 'open' }) ||
        has(rows.listings, { id: listingId, status: ['closed', 'withdrawn'] }),
    ),
};
