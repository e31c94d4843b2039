import { monthsApi } from '@open-house/contract/months/endpoints';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { teamAgent } from '../teams/access';
import { countMonth } from './count-month';

export const months = defineFeature(monthsApi, {
  access: { verifiedAgent, teamAgent },
  handlers: {
    async mine(context) {
      const { total } = await countMonth(context, context.input.month, {
        agentId: context.caller.id,
      });
      return { total, agents: [] };
    },

    async ofTeam(context) {
      const { teamId, caller, input } = context;
      const { total, agents } = await countMonth(context, input.month, { teamId });
      return { total, agents: caller.seat === 'lead' ? agents : [] };
    },
  },
});
