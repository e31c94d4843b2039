import { leadsApi } from '@open-house/contract/leads/endpoints';
import { byId, seats, verifiedAgents, where } from '../../../test/simulation/facts';

const isLead = ({ phone, email, leftOut }) => (phone ?? email) && !leftOut;

export const commands = {
  reassign({ rows, pick, as }) {
    const licensed = { userId: verifiedAgents(rows) };
    const { teamId, userId } = pick(seats(rows, { seat: 'lead', ...licensed }));
    const { visitId } = pick(
      where(rows.leads, { teamId }).filter((lead) => isLead(byId(rows.visits, lead.visitId))),
    );
    const heir = pick(seats(rows, { teamId, seat: ['lead', 'agent'], ...licensed }));
    return as(userId)(leadsApi.reassign, { teamId, visitId, agentId: heir.userId });
  },
};

export const invariants = {
  "a team's leads are held by its members": ({ rows }) =>
    rows.leads.filter(
      ({ teamId, agentId }) =>
        seats(rows, { teamId }).length > 0 && seats(rows, { teamId, userId: agentId }).length === 0,
    ),
};
