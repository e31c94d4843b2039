import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { DAY } from '@open-house/contract/core/time';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { consumer } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { emit, on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { agentRetired } from '../agents/domain-events';
import { loadAgentByCode } from '../agents/find-agent';
import { releaseClients } from './agent-link';
import { chooseAgent } from './choose-agent';
import { agentChosen } from './domain-events';
import { ensureBuyerProfile, renewAnonCode, updateBuyerProfile } from './profiles';

// No code is ever handed out twice, so one account must not be able to use them all up.
const NEW_ANON_CODES: RateLimit = { name: 'anon-code', tries: 100, per: DAY };

export const buyers = defineFeature(buyersApi, {
  access: { consumer },
  handlers: {
    async saveProfile(request) {
      const { caller } = request;
      const { agentCode, outsideAgent, ...answers } = request.input;
      const agentId = agentCode && (await loadAgentByCode(request, agentCode)).id;
      const choice = { agentId, outsideAgent };
      return atomically(request, async (context) => {
        if (agentId !== undefined || outsideAgent !== undefined)
          await emit(context, agentChosen, { buyer: caller, choice });
        if (agentId) await lockOwnAccount(context);
        await ensureBuyerProfile(context, caller.id);
        await updateBuyerProfile(context, caller.id, answers);
        await chooseAgent(context, caller, choice);
        return ensureBuyerProfile(context, caller.id);
      });
    },

    async renewAnonCode(request) {
      const buyerId = request.caller.id;
      await rateLimit(request, NEW_ANON_CODES, buyerId);
      return atomically(request, async (context) => {
        await ensureBuyerProfile(context, buyerId);
        return { anonCode: await renewAnonCode(context, buyerId) };
      });
    },
  },
  subscriptions: [on(agentRetired, (context, { agent }) => releaseClients(context, agent))],
});
