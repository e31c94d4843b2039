import { teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { column, homes, seats, where } from '../../../test/simulation/facts';

const workingSeats = (rows, facts) => seats(rows, { seat: ['lead', 'agent'], ...facts });

export const commands = {
  markListing({ rows, pick, as }) {
    const inTeams = { agentId: column(workingSeats(rows), 'userId') };
    const { id, agentId, teamId } = pick(where(homes(rows, 'draft', 'active'), inTeams));
    return as(agentId)(teamworkApi.markListing, { listingId: id, isTeams: !teamId });
  },
};

export const weights = { markListing: 1 };

export const invariants = {
  "a team's listing is led by one of its agents": ({ rows }) =>
    rows.listings.filter(
      ({ teamId, agentId }) =>
        teamId && workingSeats(rows, { teamId, userId: agentId }).length === 0,
    ),
};
