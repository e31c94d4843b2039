import { householdsApi } from '@open-house/contract/households/endpoints';
import {
  agentOf,
  column,
  consumers,
  householdOf,
  where,
  without,
} from '../../../test/simulation/facts';

const isAlone = (rows) => (id) => householdOf(rows, id).length === 1;

export const commands = {
  async join({ rows, pick, as }) {
    const joiner = pick(consumers(rows).filter(isAlone(rows)));
    const { code } = await as(pick(without(consumers(rows), [joiner])))(householdsApi.invite);
    await as(joiner)(householdsApi.join, { code, keepAgent: pick(['theirs', 'yours']) });
  },

  leave: ({ rows, pick, as }) =>
    as(pick(consumers(rows).filter((id) => !isAlone(rows)(id))))(householdsApi.leave),
};

export const invariants = {
  'a household has one agent': ({ rows }) =>
    column(where(rows.householdMembers, { leftAt: null }), 'userId').filter((id) =>
      householdOf(rows, id).some((mateId) => agentOf(rows, mateId) !== agentOf(rows, id)),
    ),
};
