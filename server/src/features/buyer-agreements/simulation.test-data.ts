import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { agentOf, householdOf, verifiedAgents, where } from '../../../test/simulation/facts';
import { TERMS } from './scene.test-data';

export const commands = {
  record({ rows, now, pick, as, newId }) {
    const { userId: buyerId, agentId } = pick(
      where(rows.buyerProfiles, { agentId: verifiedAgents(rows) }),
    );
    const startsOn = now.slice(0, 10);
    return as(agentId)(buyerAgreementsApi.save, {
      ...TERMS,
      buyerId,
      agreementId: newId(),
      startsOn,
      endsOn: addDays(startsOn, pick([0, 2, 9])),
      payBasis: 'flat',
      pay: `${98_761_000 + rows.buyerAgreements.length}.25`,
    });
  },
};

export const weights = { record: 1 };

export const secrets = ({ rows }) =>
  rows.buyerAgreements.map(({ id, pay, buyerId, agentId }) => ({
    text: String(pay),
    readers: [
      buyerId,
      ...householdOf(rows, buyerId),
      agentOf(rows, buyerId) === agentId && agentId,
    ],
    params: { buyerId, agreementId: id },
  }));
