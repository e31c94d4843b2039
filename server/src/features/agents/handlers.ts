import { AGENT_CODE_LENGTH } from '@open-house/contract/agents/agent-profile';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { claimUniqueCode } from '../../access/codes';
import { admin, agent, anyone } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { readAgentRegions, saveAgentRegions } from './regions';

const VERIFIED_FACTS = ['licenseNo', 'memberId', 'state'] as const;

export const agents = defineFeature(agentsApi, {
  access: { anyone, agent, admin },
  handlers: {
    regions: async (context) => ({ states: await readAgentRegions(context) }),
    saveRegions: (context) => saveAgentRegions(context, context.input.states),

    saveProfile: (request) =>
      atomically(request, async ({ db, now, caller, input }) => {
        await db
          .selectFrom('users')
          .select('id')
          .where('id', '=', caller.id)
          .forNoKeyUpdate()
          .execute();
        const saved = await db
          .selectFrom('agentProfiles')
          .selectAll()
          .where('userId', '=', caller.id)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!saved) {
          return claimUniqueCode(AGENT_CODE_LENGTH, (agentCode) =>
            db
              .insertInto('agentProfiles')
              .values({ ...input, userId: caller.id, agentCode, appliedAt: now })
              .onConflict((conflict) => conflict.column('agentCode').doNothing())
              .returningAll()
              .executeTakeFirst(),
          );
        }
        const appliesAgain =
          saved.status === 'rejected' || VERIFIED_FACTS.some((fact) => saved[fact] !== input[fact]);
        return db
          .updateTable('agentProfiles')
          .set({
            ...input,
            ...(appliesAgain && { status: 'pending', rejectionReason: null, appliedAt: now }),
          })
          .where('userId', '=', caller.id)
          .returningAll()
          .executeTakeFirstOrThrow();
      }),

    setStatus: (request) =>
      atomically(request, async (context) => {
        const { status, reason = null } = context.input;
        const profile = await context.db
          .updateTable('agentProfiles')
          .set({ status, rejectionReason: status === 'rejected' ? reason : null })
          .where('userId', '=', context.params.userId)
          .returning('userId')
          .executeTakeFirst();
        await announce(context, 'accounts', [profile?.userId ?? refuse(NOT_FOUND)]);
      }),
  },
});
