import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { where } from '../../../test/simulation/facts';
import { byItsAgent, secretOf } from '../closings/simulation.test-data';

export const commands = {
  invite: byItsAgent(closingLinksApi.invite, ({ pick, newId, newText }) => ({
    role: pick(['seller_attorney', 'buyer_attorney', 'lender']),
    recipient: newText('Counsel'),
    sendTo: `${newId()}@example.test`,
  })),

  remove: byItsAgent(closingLinksApi.remove, ({ rows, pick }, { id: closingId }) => ({
    participantId: pick(where(rows.closingParticipants, { closingId })).id,
  })),
};

export const weights = { remove: 1 };

export const secrets = ({ rows }) =>
  rows.closingParticipants.map(({ closingId, invitedBy, sendTo }) =>
    secretOf(rows, closingId, invitedBy, sendTo),
  );
