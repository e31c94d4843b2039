import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { agentCodeOf, byId, consumers, verifiedAgents } from '../../../test/simulation/facts';

export const commands = {
  chooseAgent({ rows, pick, as }) {
    const agentCode = agentCodeOf(rows, pick(verifiedAgents(rows)));
    const choices = [{ agentCode }, { agentCode }, { agentCode: null }];
    return as(pick(consumers(rows)))(buyersApi.saveProfile, {
      preapproved: pick([true, false]),
      ...pick(choices),
    });
  },

  takeNewCode: ({ rows, pick, as }) => as(pick(consumers(rows)))(buyersApi.renewAnonCode),
};

export const weights = { chooseAgent: 4, takeNewCode: 1 };

export const invariants = {
  'a link runs from a buyer or a seller to an agent': ({ rows }) => {
    const isAgent = (id) => byId(rows.users, id).role === 'agent';
    return rows.buyerProfiles.filter(
      ({ userId, agentId }) => agentId && (isAgent(userId) || !isAgent(agentId)),
    );
  },
};
