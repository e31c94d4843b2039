import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { asParty, bookableHomes } from '../../../test/simulation/facts';

/** Each home's own, since words that two secrets share are not traced. */
export const entryCodeOf = (listingId) => `LOCKBOX ${listingId}`;

export const commands = {
  save(town) {
    const { id: listingId } = town.pick(bookableHomes(town.rows));
    const rules = {
      approval: town.pick(['agent', 'sellers', 'none']),
      entryCode: entryCodeOf(listingId),
    };
    return asParty(town, listingId, 'prepare')(showingRulesApi.save, { listingId, ...rules });
  },
};

export const weights = { save: 4 };
