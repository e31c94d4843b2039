import { leadsApi } from '@open-house/contract/leads/endpoints';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { teamAgent, teamLead } from '../teams/access';
import { memberLeft } from '../teams/domain-events';
import { asLead } from '../teams/members';
import { visitsRecorded } from '../visits/domain-events';
import { assignLeads } from './assign-leads';
import { keepLeadsInTeam, reassignLead } from './move-leads';
import { selectTeamLeads } from './read-leads';

/** Whose a visitor is to follow up. Their consent and their contact go where the lead goes. */
export const leads = defineFeature(leadsApi, {
  access: { teamAgent, teamLead },
  handlers: {
    ofTeam(context) {
      const { caller, input } = context;
      const agentId = caller.seat === 'lead' ? input.agentId : caller.id;
      const all = selectTeamLeads(context, context.teamId);
      return readPage(agentId ? all.where('agentId', '=', agentId) : all, {
        by: 'checkedInAt',
        id: 'visitor.id',
        direction: 'desc',
        cursor: input.cursor,
      });
    },

    reassign: (request) =>
      asLead(request, (context, team) =>
        reassignLead(context, team, context.params.visitId, context.input.agentId),
      ),
  },
  subscriptions: [
    on(visitsRecorded, (context, { visits }) => assignLeads(context, visits)),
    on(memberLeft, keepLeadsInTeam),
  ],
});
