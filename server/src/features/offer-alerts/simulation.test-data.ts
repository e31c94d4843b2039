import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { asParty, has, homes } from '../../../test/simulation/facts';

export const commands = {
  send(town) {
    const visited = homes(town.rows, 'active', 'under_offer').filter(({ id }) =>
      has(town.rows.visits, { listingId: id }),
    );
    const alert = {
      listingId: town.pick(visited).id,
      message: 'Best and final by noon.',
      sellerApproved: true,
    };
    return asParty(town, alert.listingId, 'manage')(offerAlertsApi.send, alert);
  },
};

export const weights = { send: 1 };
