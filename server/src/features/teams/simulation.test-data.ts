import { teamsApi } from '@open-house/contract/teams/endpoints';
import {
  byId,
  column,
  seats,
  verifiedAgents,
  where,
  without,
} from '../../../test/simulation/facts';

const soloAgents = (rows) => without(verifiedAgents(rows), column(seats(rows), 'userId'));
const leads = (rows) => seats(rows, { seat: 'lead', userId: verifiedAgents(rows) });

function leadAndMember({ rows, pick, as }, facts) {
  const { teamId, userId: leadId } = pick(leads(rows));
  const { userId } = pick(seats(rows, { teamId, seat: ['agent', 'assistant'], ...facts }));
  return [as(leadId), { teamId, userId }];
}

export const commands = {
  start: ({ rows, pick, as, newText }) =>
    as(pick(soloAgents(rows)))(teamsApi.start, { name: newText('Team') }),

  async join({ rows, pick, as }) {
    const [{ teamId, userId }, joiner] = [pick(leads(rows)), pick(soloAgents(rows))];
    const seat = pick(['agent', 'agent', 'assistant']);
    const { code } = await as(userId)(teamsApi.invite, { teamId, seat });
    await as(joiner)(teamsApi.join, { code });
  },

  promote(town) {
    const [lead, member] = leadAndMember(town, { userId: verifiedAgents(town.rows) });
    return lead(teamsApi.promote, { ...member, seat: town.pick(['lead', 'agent']) });
  },

  remove(town) {
    const [lead, member] = leadAndMember(town);
    return lead(teamsApi.remove, member);
  },

  leave({ rows, pick, as }) {
    const isFreeToGo = ({ seat, teamId }) =>
      seat !== 'lead' || seats(rows, { teamId }).length === 1;
    return as(pick(seats(rows).filter(isFreeToGo)).userId)(teamsApi.leave);
  },
};

export const weights = { start: 1, join: 4, remove: 1, leave: 1 };

export const invariants = {
  'every team with members has one lead': ({ rows }) =>
    seats(rows).filter(({ teamId }) => where(seats(rows), { teamId, seat: 'lead' }).length !== 1),

  'only an agent has a seat': ({ rows }) =>
    seats(rows).filter(({ userId }) => byId(rows.users, userId).role !== 'agent'),
};
