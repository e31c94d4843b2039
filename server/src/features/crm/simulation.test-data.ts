import { crmApi } from '@open-house/contract/crm/endpoints';
import {
  agentOf,
  byId,
  changed,
  ownerOf,
  verifiedAgents,
  where,
} from '../../../test/simulation/facts';

export const commands = {
  connect: ({ rows, pick, as }) =>
    as(pick(verifiedAgents(rows)))(crmApi.connect, {
      kind: 'email',
      address: 'leads@crm.example.test',
    }),
  disconnect: ({ rows, pick, as }) =>
    as(pick(where(rows.crmConnections, { agentId: verifiedAgents(rows) })).agentId)(
      crmApi.disconnect,
    ),
};

export const weights = { connect: 3, disconnect: 1 };

const justSent = (town) => where(changed(town, 'deliveries'), { state: 'sent' });

export const invariants = {
  'nothing leaves the app about an anonymous or represented visitor': (town) =>
    justSent(town).filter(({ visitId }) => {
      const visit = byId(town.rows.visits, visitId);
      return (
        visit &&
        (visit.anonymous || visit.represented || agentOf(town.rows, ownerOf(town.rows, visit)))
      );
    }),

  'each lead and each follow-up goes once': (town) =>
    justSent(town).filter(
      ({ dedupeKey }) => where(town.rows.deliveries, { dedupeKey, state: 'sent' }).length > 1,
    ),
};
