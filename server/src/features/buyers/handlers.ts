import { buyersApi, UNKNOWN_AGENT_CODE } from '@open-house/contract/buyers/endpoints';
import { refuseField } from '@open-house/contract/core/errors';
import { consumer } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import type { Context } from '../../services';
import { ensureBuyerProfile } from './profiles';

async function agentIdFor({ db }: Context, agentCode: string): Promise<string> {
  const agent = await db
    .selectFrom('agentProfiles')
    .select('userId')
    .where('agentCode', '=', agentCode)
    .where('status', '=', 'verified')
    .executeTakeFirst();
  return agent?.userId ?? refuseField('agentCode', UNKNOWN_AGENT_CODE);
}

export const buyers = defineFeature(buyersApi, {
  access: { consumer },
  handlers: {
    async saveProfile(context) {
      const { agentCode, ...answers } = context.input;
      const userId = context.caller.id;
      const agentId = agentCode && (await agentIdFor(context, agentCode));
      await ensureBuyerProfile(context, userId);
      await context.db
        .updateTable('buyerProfiles')
        .set({ ...answers, agentId, userId })
        .where('userId', '=', userId)
        .execute();
      return ensureBuyerProfile(context, userId);
    },
  },
});
