import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { asParty, where } from '../../../test/simulation/facts';

const ENTRY_CODE = 'LOCKBOX 7391';

export const commands = {
  save(town) {
    const { id: listingId } = town.pick(where(town.rows.listings, { inSearch: true }));
    const rules = { approval: town.pick(['agent', 'sellers', 'none']), entryCode: ENTRY_CODE };
    return asParty(town, listingId, 'prepare')(showingRulesApi.save, { listingId, ...rules });
  },
};

export const weights = { save: 4 };

/** No read gives it to anyone. */
export const secrets = ({ rows }) =>
  rows.showingRules.map(({ listingId }) => ({
    text: ENTRY_CODE,
    readers: [],
    params: { listingId },
  }));
