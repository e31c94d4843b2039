import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { byId, changed, consumers, where } from '../../../test/simulation/facts';

export const commands = {
  save: ({ rows, pick, as }) =>
    as(pick(consumers(rows)))(savedSearchesApi.save, { maxPrice: pick(['480000', '600000']) }),
};

export const weights = { save: 1 };

export const invariants = {
  'only a home that is in search is announced as a match': (town) =>
    where(changed(town, 'notifications'), { type: 'saved_search_match' }).filter(
      ({ was, data }) =>
        !was && data.listingId && !byId(town.rows.listings, data.listingId).inSearch,
    ),
};
