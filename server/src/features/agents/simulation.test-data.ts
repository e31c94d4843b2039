import { agentsApi } from '@open-house/contract/agents/endpoints';
import { LICENSE } from '../../../test/cast';
import { adminOf, column, where } from '../../../test/simulation/facts';

const answer =
  (status, ...from) =>
  ({ rows, pick, as }) => {
    const agentIds = column(where(rows.users, { role: 'agent' }), 'id');
    const { userId } = pick(where(rows.agentProfiles, { status: from, userId: agentIds }));
    return as(adminOf(rows))(agentsApi.setStatus, { userId, status });
  };

export const commands = {
  apply({ rows, pick, as }) {
    const { id } = pick(where(rows.users, { role: 'agent', isSuspended: false }));
    return as(id)(agentsApi.saveProfile, { ...LICENSE, licenseNo: pick(['9501234', '9505678']) });
  },
  verify: answer('verified', 'pending'),
  reject: answer('rejected', 'pending', 'verified'),
  reconsider: answer('verified', 'rejected'),
};

export const weights = { verify: 6, reject: 1 };
